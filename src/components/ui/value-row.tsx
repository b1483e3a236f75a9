import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/theme/use-is-large-text';

import { Row } from './flex';
import { Text } from './text';

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** A label with its value at the end of the line, such as a price or an odometer reading. */
export function ValueRow({ label, value, isEmphasized = false }: ValueRowProps): ReactElement {
  const styles = useIsLargeText() ? wrappingStyles : columnStyles;
  const weight = isEmphasized ? 'semibold' : 'regular';

  return (
    <Row accessible accessibilityLabel={`${label}, ${value}`} align="flex-start" gap="lg" style={styles.row}>
      <Text weight={weight} style={styles.label}>
        {label}
      </Text>
      <Text weight={weight} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const columnStyles = StyleSheet.create({ row: {}, label: { flex: 1 }, value: { maxWidth: '60%' } });

const wrappingStyles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
