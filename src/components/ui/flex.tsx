import type { ReactElement } from 'react';
import { type FlexAlignType, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill = false, style, ...props }: FlexProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactElement {
  return <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
