import IconShield from '@tabler/icons-react-native/IconShield';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import IconShieldX from '@tabler/icons-react-native/IconShieldX';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QueryState } from '@/components/layouts/query-content';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/flex';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text, type TextColor } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { CODE_LABELS, REPORT_PHASE_LABELS } from '@/constants/report-text';
import { formatVerificationCode } from '@/domain/verification-code';
import { listReportPhases, type SignedReport } from '@/services/evidence/signed-report';
import { describeFailure, type VerificationFailure } from '@/services/evidence/verify-report';

interface VerificationCardProps {
  report: SignedReport;
  query: QueryState<VerificationFailure[]>;
}

function getStatus({ data, error }: QueryState<VerificationFailure[]>): {
  text: string;
  icon: IconComponent;
  color: TextColor;
} {
  if (error) return { text: 'Couldn’t check this report', icon: IconShield, color: 'warningText' };
  if (!data) return { text: 'Checking photos and signatures…', icon: IconShield, color: 'secondaryText' };
  if (data.length > 0)
    return { text: 'Doesn’t match what was signed', icon: IconShieldX, color: 'destructiveText' };

  return { text: 'Unchanged since it was signed', icon: IconShieldCheck, color: 'primaryText' };
}

export function VerificationCard({ report, query }: VerificationCardProps): ReactElement {
  const { phase, code } = report.handBack ?? report.checkIn;
  const status = getStatus(query);
  const failures = query.data ?? [];
  const absentPhaseLabels = listReportPhases(report)
    .filter(({ signer }) => signer.role === 'detailer')
    .map((signedPhase) => REPORT_PHASE_LABELS[signedPhase.phase].toLowerCase());

  return (
    <Card>
      <Row gap="md">
        <Icon icon={status.icon} size={40} color={status.color} />
        <Column fill>
          <Text size="sm" color="secondaryText">
            {CODE_LABELS[phase]}
          </Text>
          <Text selectable size="xl" weight="bold" style={styles.code}>
            {formatVerificationCode(code)}
          </Text>
          <Text size="sm" weight="semibold" color={status.color} aria-live="polite">
            {status.text}
          </Text>
        </Column>
      </Row>
      {query.error ? <Button variant="outline" label="Check again" onPress={() => query.refetch()} /> : null}
      {failures.map((failure) => (
        <Notice key={failure.label} tone="danger" message={describeFailure(failure)} />
      ))}
      {failures.some(({ fileId }) => fileId !== null) && (
        <Notice message="Restore a backup to bring the signed files back." />
      )}
      {absentPhaseLabels.length > 0 && (
        <Notice
          tone="warning"
          message={`The customer was not present at ${absentPhaseLabels.join(' or ')}.`}
        />
      )}
      <Divider />
      {report.handBack ? (
        <ValueRow label={CODE_LABELS.checkIn} value={formatVerificationCode(report.checkIn.code)} />
      ) : (
        <ValueRow label="Hand-back" value="Not signed yet" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1.5 } });
