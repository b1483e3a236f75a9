import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import type { ReactElement } from 'react';

import { QueryContent } from '@/components/layouts/query-content';
import type { PhotoSelection } from '@/components/photos/photo-viewer';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { ReportPhase } from '@/domain/report';
import { useReviewContentQuery } from '@/hooks/use-signed-report';
import type { ReportContent } from '@/services/evidence/unsigned-report';
import { formatCount, formatVehicleName, getFirstName } from '@/utils/format-text';

import { AnglePhotosCard } from './angle-photos-card';
import { ChecklistCard } from './checklist-card';
import { MarkList } from './mark-list';

interface ReportReviewProps {
  reportId: string;
  phase: ReportPhase;
  onOpenPhoto(selection: PhotoSelection): void;
}

function getHeading({ checkIn, handBack }: ReportContent): { title: string; message: string } {
  const vehicleName = formatVehicleName(checkIn.vehicle);
  const firstName = getFirstName(checkIn.customer.name);
  const markCountText = formatCount(checkIn.marks.length, 'mark');

  if (handBack) {
    return {
      title: `${firstName}, we’re all done`,
      message: `Here is your ${vehicleName} before and after.`,
    };
  }
  if (checkIn.marks.length === 0) {
    return {
      title: `${firstName}, we marked no damage`,
      message: `Here is your ${vehicleName} before work began.`,
    };
  }

  return {
    title: `${firstName}, we found ${markCountText}`,
    message: `${checkIn.marks.length === 1 ? 'This was' : 'These were'} on your ${vehicleName} before work began.`,
  };
}

/** Everything that the signature of `phase` covers, as cards for a scrolling column. */
export function ReportReview({ reportId, phase, onOpenPhoto }: ReportReviewProps): ReactElement {
  const reviewQuery = useReviewContentQuery(reportId, phase);

  function renderReview(report: ReportContent): ReactElement {
    const { checkIn, handBack } = report;
    const { title, message } = getHeading(report);
    const markList = checkIn.marks.length > 0 && <MarkList checkIn={checkIn} onOpenPhoto={onOpenPhoto} />;

    return (
      <Column gap="md">
        <Column gap="xs">
          <Text role="heading" size="xl" weight="bold">
            {title}
          </Text>
          <Text color="secondaryText">{message} Tap a photo to look closer.</Text>
        </Column>
        {handBack ? (
          <>
            <AnglePhotosCard report={report} onOpenPhoto={onOpenPhoto} />
            {markList && (
              <SectionCard icon={IconAlertTriangle} title="Already there at check-in">
                {markList}
              </SectionCard>
            )}
          </>
        ) : (
          <>
            {markList && <Card>{markList}</Card>}
            <AnglePhotosCard report={report} onOpenPhoto={onOpenPhoto} />
            <ChecklistCard checklist={checkIn.checklist} />
          </>
        )}
        <SectionCard icon={IconFileText} title={handBack ? 'What you confirm' : 'Waiver'}>
          <Text>{handBack ? handBack.statementText : checkIn.waiverText}</Text>
        </SectionCard>
      </Column>
    );
  }

  return <QueryContent query={reviewQuery}>{renderReview}</QueryContent>;
}
