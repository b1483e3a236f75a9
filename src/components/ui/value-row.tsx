import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { Text } from './text';

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** A label with its value at the end of the line, such as a price or an odometer reading. */
export function ValueRow({ label, value, isEmphasized = false }: ValueRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const weight = isEmphasized ? 'semibold' : 'regular';

  return (
    <View
      accessible
      accessibilityLabel={`${label}, ${value}`}
      style={[styles.row, isLargeText && styles.wrappingRow]}
    >
      <Text weight={weight} style={isLargeText ? styles.wrappingText : styles.label}>
        {label}
      </Text>
      <Text weight={weight} align="right" style={isLargeText ? styles.wrappingText : styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', columnGap: SPACING.lg },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
  wrappingRow: { flexWrap: 'wrap' },
  wrappingText: { flexGrow: 1, flexShrink: 1 },
});
