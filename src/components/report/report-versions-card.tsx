import IconCopy from '@tabler/icons-react-native/IconCopy';
import type { ReactElement } from 'react';

import { OptionRow } from '@/components/ui/option-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { REPORT_PHASE_LABELS } from '@/constants/report-text';
import { formatVerificationCode } from '@/domain/verification-code';
import type { SignedReport } from '@/services/evidence/signed-report';
import { formatDateTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

interface ReportVersionsCardProps {
  report: SignedReport;
  onSelect(snapshotId: string): void;
}

export function ReportVersionsCard({ report, onSelect }: ReportVersionsCardProps): ReactElement | null {
  if (report.versions.length === 1) return null;

  return (
    <SectionCard icon={IconCopy} title={`${report.versions.length} signed versions`}>
      <Text size="sm" color="secondaryText">
        This report was signed on more than one device. Pick the code that is on the customer’s copy.
      </Text>
      {report.versions.map(({ id, checkIn, handBack }) => {
        const { phase, code, signedAt } = handBack ?? checkIn;

        return (
          <OptionRow
            key={id}
            role="radio"
            title={formatVerificationCode(code)}
            subtitle={joinDetails([REPORT_PHASE_LABELS[phase], formatDateTime(signedAt)])}
            isSelected={id === report.versionId}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </SectionCard>
  );
}
