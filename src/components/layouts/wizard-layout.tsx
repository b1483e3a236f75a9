import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { StepIndicator, type StepIndicatorProps } from '@/components/ui/step-indicator';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useWakeLock } from '@/hooks/use-wake-lock';

import { Screen } from './screen';
import type { ScreenHeaderProps } from './screen-header';

interface WizardLayoutProps extends Pick<ScreenHeaderProps, 'title' | 'subtitle' | 'headerActions'> {
  steps?: StepIndicatorProps;
  onClose(): unknown;
  /** Fills the screen below the header: a `ScrollBody`, or fixed content above an `ActionFooter`. */
  children: ReactNode;
}

/** A full-screen step with 72 pt controls, during which the screen stays on. */
export function WizardLayout({ steps, onClose, children, ...headerProps }: WizardLayoutProps): ReactElement {
  useWakeLock(useIsScreenFocused());

  return (
    <Screen
      {...headerProps}
      headerLeading={<IconButton icon={IconX} label="Close" size="large" onPress={onClose} />}
      headerStatus={steps && <StepIndicator {...steps} />}
    >
      {children}
    </Screen>
  );
}
