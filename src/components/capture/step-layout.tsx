import type { ReactElement, ReactNode } from 'react';

import { WizardLayout } from '@/components/layouts/wizard-layout';
import { WIZARD_STEPS, type WizardStep } from '@/domain/report';
import { useBackOverride } from '@/hooks/use-back-override';
import { useRootNavigation } from '@/navigation/use-root-navigation';

interface StepLayoutProps {
  title: string;
  subtitle?: string;
  /** Shows the step indicator. */
  step?: WizardStep;
  headerActions?: ReactNode;
  /** Called for Android's back button. */
  onBack(): unknown;
  /** Defaults to leaving the wizard, which needs no confirmation because every edit is already saved. */
  onClose?(): unknown;
  children: ReactNode;
}

export function StepLayout({ step, onBack, onClose, ...props }: StepLayoutProps): ReactElement {
  const navigation = useRootNavigation();
  useBackOverride(onBack);

  return (
    <WizardLayout
      {...props}
      steps={step && { currentStep: WIZARD_STEPS.indexOf(step) + 1, stepCount: WIZARD_STEPS.length }}
      onClose={onClose ?? (() => navigation.pop())}
    />
  );
}
