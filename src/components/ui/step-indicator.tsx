import IconCheck from '@tabler/icons-react-native/IconCheck';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { createStylesHook } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';

export type StepState = 'done' | 'current' | 'upcoming';

export interface StepIndicatorProps {
  /** Starts at 1. */
  currentStep: number;
  stepCount: number;
}

export function StepCircle({ stepNumber, state }: { stepNumber: number; state: StepState }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.circle, state !== 'upcoming' && styles.filledCircle]}>
      {state === 'done' ? (
        <Icon icon={IconCheck} size={16} color="onFill" />
      ) : (
        <Text
          size="sm"
          weight="semibold"
          color={state === 'current' ? 'onFill' : 'secondaryText'}
          allowFontScaling={false}
        >
          {stepNumber}
        </Text>
      )}
    </View>
  );
}

function getStepState(stepNumber: number, currentStep: number): StepState {
  if (stepNumber === currentStep) return 'current';

  return stepNumber < currentStep ? 'done' : 'upcoming';
}

export function StepIndicator({ currentStep, stepCount }: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  const allStepNumbers = Array.from({ length: stepCount }, (_, index) => index + 1);
  const stepNumbers = useIsLargeText() ? [currentStep] : allStepNumbers;

  return (
    <View accessible accessibilityLabel={`Step ${currentStep} of ${stepCount}`} style={styles.row}>
      {stepNumbers.map((stepNumber, index) => (
        <Fragment key={stepNumber}>
          {index > 0 && <View style={styles.connector} />}
          <StepCircle stepNumber={stepNumber} state={getStepState(stepNumber, currentStep)} />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  connector: { width: 6, height: 2, backgroundColor: colors.border },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.muted,
  },
  filledCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
