import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface CardProps extends ViewProps {
  /** `row` has less vertical padding, for a card that holds one `ListRow`. */
  variant?: 'regular' | 'row';
}

export function Card({ variant = 'regular', style, ...props }: CardProps): ReactElement {
  const styles = useStyles();

  return <View {...props} style={[styles.card, variant === 'row' && styles.row, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  row: { gap: 0, paddingVertical: SPACING.sm },
}));
