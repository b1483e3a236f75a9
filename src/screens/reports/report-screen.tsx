import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconShare from '@tabler/icons-react-native/IconShare';
import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/layouts/detail-layout';
import type { PhotoSelection } from '@/components/photos/photo-viewer';
import { AddendaCard } from '@/components/report/addenda-card';
import { AnglePhotosCard } from '@/components/report/angle-photos-card';
import { ChecklistCard } from '@/components/report/checklist-card';
import { MarkList } from '@/components/report/mark-list';
import { ReportSubjectCard } from '@/components/report/report-subject-card';
import { ReportVersionsCard } from '@/components/report/report-versions-card';
import { SignatureCard } from '@/components/report/signature-card';
import { VerificationCard } from '@/components/report/verification-card';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { NO_MARKS_TEXT } from '@/constants/report-text';
import { useSendReport } from '@/hooks/use-send-report';
import { useSignedReportQuery, useVerificationQuery } from '@/hooks/use-signed-report';
import type { RootScreenProps } from '@/navigation/route-types';
import { listReportPhases, type SignedReport } from '@/services/evidence/signed-report';
import { formatDateAtOffset } from '@/utils/format-signed-time';
import { joinDetails } from '@/utils/format-text';

function getSubtitle({ checkIn }: SignedReport): string {
  return joinDetails([formatDateAtOffset(checkIn.signedAt, checkIn.utcOffsetMinutes), checkIn.customer.name]);
}

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>): ReactElement {
  const reference = route.params;
  const reportQuery = useSignedReportQuery(reference);
  const verificationQuery = useVerificationQuery(reference);
  const sendReport = useSendReport();
  const failures = verificationQuery.data ?? [];

  function openPhoto(selection: PhotoSelection): void {
    navigation.navigate('PhotoViewer', selection);
  }

  return (
    <DetailLayout
      title="Condition report"
      subtitle={reportQuery.data && getSubtitle(reportQuery.data)}
      headerStatus={reportQuery.data && <Badge label="Locked" tone="success" />}
      query={reportQuery}
      renderFooter={({ reportId }) => (
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            icon={IconPlus}
            label="Add addendum"
            onPress={() => navigation.navigate('AddAddendum', { reportId })}
          />
          <Button fill icon={IconShare} label="Share PDF" onPress={() => sendReport(reference)} />
        </Row>
      )}
    >
      {(report) => (
        <>
          <ReportVersionsCard
            report={report}
            onSelect={(snapshotId) => navigation.setParams({ snapshotId })}
          />
          <VerificationCard report={report} query={verificationQuery} />
          <AnglePhotosCard isCollapsible report={report} failures={failures} onOpenPhoto={openPhoto} />
          <AddendaCard addenda={report.addenda} />
          <SectionCard icon={IconAlertTriangle} title="Marks">
            {report.checkIn.marks.length > 0 ? (
              <MarkList checkIn={report.checkIn} failures={failures} onOpenPhoto={openPhoto} />
            ) : (
              <Text color="secondaryText">{NO_MARKS_TEXT}</Text>
            )}
          </SectionCard>
          <ChecklistCard checklist={report.checkIn.checklist} />
          <ReportSubjectCard
            checkIn={report.checkIn}
            onOpenJob={() => navigation.navigate('Job', { jobId: report.checkIn.jobId }, { pop: true })}
          />
          {listReportPhases(report).map((content) => (
            <SignatureCard key={content.phase} content={content} failures={failures} />
          ))}
        </>
      )}
    </DetailLayout>
  );
}
