import type { ReactElement } from 'react';

export type ReportParamList = {
  Report: { reportId: string };
  FindReport: undefined;
  PhotoViewer: { photos: { id: string; caption: string }[]; initialIndex: number };
};

export function renderReportRoutes(): ReactElement {
  return <></>;
}
