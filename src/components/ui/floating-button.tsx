import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { type Action, Button } from './button';

const BUTTON_HEIGHT = 56;

/** The padding that scrolling content needs at its end to clear the button. */
export const FLOATING_BUTTON_CLEARANCE: number = BUTTON_HEIGHT + 2 * SPACING.lg;

export function FloatingButton({ icon = IconPlus, ...action }: Action): ReactElement {
  return <Button {...action} icon={icon} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.full,
    boxShadow: SHADOW.floating,
  },
});
