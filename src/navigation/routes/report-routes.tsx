import type { ReactElement } from 'react';

import type { PhotoSelection } from '@/components/photos/photo-viewer';
import { RootStack } from '@/navigation/root-stack';
import { AddAddendumScreen } from '@/screens/reports/add-addendum-screen';
import { FindReportScreen } from '@/screens/reports/find-report-screen';
import { PhotoViewerScreen } from '@/screens/reports/photo-viewer-screen';
import { ReportScreen } from '@/screens/reports/report-screen';
import type { ReportReference } from '@/services/evidence/signed-report';

export type ReportParamList = {
  Report: ReportReference;
  AddAddendum: { reportId: string };
  FindReport: undefined;
  PhotoViewer: PhotoSelection;
};

export function renderReportRoutes(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Report" component={ReportScreen} />
      <RootStack.Screen name="AddAddendum" component={AddAddendumScreen} />
      <RootStack.Screen name="FindReport" component={FindReportScreen} />
      {/* From iOS 26, swipe-back starts anywhere and would capture a drag on the photo. */}
      <RootStack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
    </>
  );
}
