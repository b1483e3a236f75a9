import IconSignature from '@tabler/icons-react-native/IconSignature';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { ReportPhase } from '@/domain/report';
import { useStartAbsentSignature, useStartHandOver } from '@/hooks/use-start-hand-over';

import { StepButtons } from './step-buttons';

interface SigningButtonsProps {
  jobId: string;
  reportId: string;
  phase: ReportPhase;
  onBack(): unknown;
}

/** The two ways of signing a phase. */
export function SigningButtons({ onBack, ...subject }: SigningButtonsProps): ReactElement {
  const startHandOver = useStartHandOver();
  const startAbsentSignature = useStartAbsentSignature();

  return (
    <>
      <StepButtons
        label="Customer isn’t here"
        variant="outline"
        onPress={() => startAbsentSignature(subject)}
        onBack={onBack}
      />
      <Button
        label="Hand to customer"
        icon={IconSignature}
        size="large"
        onPress={() => startHandOver({ kind: 'report', ...subject })}
      />
    </>
  );
}
