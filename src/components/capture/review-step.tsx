import IconCamera from '@tabler/icons-react-native/IconCamera';
import IconCar from '@tabler/icons-react-native/IconCar';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { VehicleDiagram } from '@/components/diagram/vehicle-diagram';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { Checklist, WizardStep } from '@/domain/report';
import type { OpenCheckIn } from '@/services/capture/load-check-in';
import { SPACING } from '@/theme/tokens';
import { describeChecklist } from '@/utils/describe-checklist';
import { describeDraftMark } from '@/utils/describe-mark';
import { formatCount } from '@/utils/format-text';

import { SigningButtons } from './signing-buttons';
import { StepLayout } from './step-layout';

interface ReviewStepProps {
  checkIn: OpenCheckIn;
  onOpenStep(step: WizardStep): unknown;
}

function summarizeChecklist(checklist: Checklist): string {
  return describeChecklist(checklist)
    .map(({ label, value, note }) => `${label}: ${note || value}`)
    .join('\n');
}

function summarizeMarks({ body, draft }: OpenCheckIn): string {
  if (draft.marks.length === 0) return 'None marked';

  return draft.marks.map((mark, index) => `${index + 1}. ${describeDraftMark(body, mark)}`).join('\n');
}

/** The detailer's last look before the check-in is signed. */
export function ReviewStep({ checkIn, onOpenStep }: ReviewStepProps): ReactElement {
  const { body, customerName, draft } = checkIn;

  function openDiagram(): unknown {
    return onOpenStep('diagram');
  }

  return (
    <StepLayout title="Ready to sign" subtitle={customerName} step="review" onBack={openDiagram}>
      <ScrollBody
        footer={
          <SigningButtons jobId={draft.jobId} reportId={draft.id} phase="checkIn" onBack={openDiagram} />
        }
      >
        <Notice message="Signing locks the checklist, photos and marks. Tap one to change it first." />
        <Card variant="row">
          <ListRow
            icon={IconListCheck}
            title="Checklist"
            subtitle={summarizeChecklist(draft.checklist)}
            size="large"
            onPress={() => onOpenStep('checklist')}
          />
        </Card>
        <Card variant="row">
          <ListRow
            icon={IconCamera}
            title="Photos"
            subtitle={`${formatCount(draft.photos.in.length, 'angle')} saved`}
            size="large"
            onPress={() => onOpenStep('angles')}
          />
        </Card>
        <Card variant="row" style={styles.damageCard}>
          <ListRow
            icon={IconCar}
            title="Damage"
            subtitle={summarizeMarks(checkIn)}
            size="large"
            onPress={openDiagram}
          />
          <VehicleDiagram body={body} marks={draft.marks} />
        </Card>
      </ScrollBody>
    </StepLayout>
  );
}

const styles = StyleSheet.create({ damageCard: { gap: SPACING.sm, paddingBottom: SPACING.lg } });
