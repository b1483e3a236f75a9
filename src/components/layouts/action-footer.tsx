import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { useBottomInset } from './use-bottom-inset';

interface ActionFooterProps {
  children: ReactNode;
  onLayout?: ViewProps['onLayout'];
}

/** Holds a screen's primary action at the bottom edge, above the home bar. */
export function ActionFooter({ children, onLayout }: ActionFooterProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>
      <View style={styles.content} onLayout={onLayout}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  content: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
