import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '@/components/layouts/use-bottom-inset';
import { Column, Row } from '@/components/ui/flex';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useInlineAction } from '@/hooks/use-inline-action';
import { useIsLandscapePhone } from '@/hooks/use-is-landscape-phone';
import { useServices } from '@/hooks/use-services';
import type { ServiceContext } from '@/services/service-context';
import { RADIUS, SPACING, TEXT_SIZE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { Keypad } from './keypad';

export interface DigitEntryHeading {
  icon: IconComponent;
  title: string;
  message: string;
}

interface DigitEntryProps extends DigitEntryHeading {
  digitCount: number;
  /** Called on the last digit. A rejection is shown above the keypad. */
  onComplete(context: ServiceContext, digits: string): unknown;
  /** A rejection is shown above the keypad. */
  cornerAction?: { label: string; onPress(context: ServiceContext): unknown };
  /** While set, the digit keys are disabled and this says why. */
  blockedMessage?: string;
}

const DOT_SIZE = 18;

/** Takes a PIN or a recovery code on a keypad that works in gloves. */
export function DigitEntry({
  icon,
  title,
  message,
  digitCount,
  onComplete,
  cornerAction,
  blockedMessage,
}: DigitEntryProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices().platform;
  const bottomInset = useBottomInset();
  const isLandscapePhone = useIsLandscapePhone();
  const action = useInlineAction('That didn’t work. Check your free storage and try again.');
  const [digits, setDigits] = useState('');

  async function appendDigit(digit: string): Promise<void> {
    if (digits.length === digitCount) return;

    const nextDigits = digits + digit;
    haptics.playFeedback('selection');
    action.clearError();
    setDigits(nextDigits);
    if (nextDigits.length < digitCount) return;

    await action.run((context) => onComplete(context, nextDigits));
    setDigits('');
  }

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[
        styles.content,
        isLandscapePhone && styles.landscapeContent,
        { paddingBottom: SPACING.lg + bottomInset },
      ]}
    >
      <Column gap="sm" align="center" justify="center" style={[styles.panel, styles.heading]}>
        <Icon icon={icon} size={40} color="primaryText" />
        <Text role="heading" size="xl" weight="bold" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
        <Row
          accessible
          accessibilityLabel={`${digits.length} of ${digitCount} digits entered`}
          gap="lg"
          style={styles.dots}
        >
          {Array.from({ length: digitCount }, (_, index) => (
            <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
          ))}
        </Row>
        <Text aria-live="polite" weight="medium" color="destructiveText" align="center" style={styles.error}>
          {blockedMessage ?? action.errorMessage}
        </Text>
      </Column>
      <View style={styles.panel}>
        <Keypad
          disabled={blockedMessage !== undefined}
          onDigit={(digit) => void appendDigit(digit)}
          onDelete={() => setDigits(digits.slice(0, -1))}
          cornerAction={
            cornerAction && { label: cornerAction.label, onPress: () => action.run(cornerAction.onPress) }
          }
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  landscapeContent: { flexDirection: 'row', gap: SPACING.xl },
  panel: { flexShrink: 1, width: '100%', maxWidth: 400 },
  heading: { flexGrow: 1 },
  dots: { paddingTop: SPACING.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS.full,
  },
  filledDot: { backgroundColor: colors.text },
  error: { minHeight: TEXT_SIZE.md.lineHeight },
}));
