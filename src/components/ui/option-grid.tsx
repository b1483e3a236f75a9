import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type ControlSize, SPACING } from '@/theme/tokens';
import { splitIntoChunks } from '@/utils/collections';

import { Column, Row } from './flex';
import { useOptionStyles } from './option-styles';
import { Text } from './text';
import { Touchable } from './touchable';

export interface OptionGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  values: readonly Value[];
  getLabel(value: Value): string;
  selectedValue: Value | null;
  onSelect(value: Value): unknown;
  size?: ControlSize;
}

const LARGE_FONT_SCALE = 1.3;

/** A single choice among equally sized buttons. */
export function OptionGrid<Value>({
  label,
  values,
  getLabel,
  selectedValue,
  onSelect,
  size,
  columnCount,
}: OptionGroupProps<Value> & { columnCount: number }): ReactElement {
  const optionStyles = useOptionStyles();
  const { fontScale } = useWindowDimensions();
  const rows = splitIntoChunks(values, fontScale > LARGE_FONT_SCALE ? Math.min(columnCount, 2) : columnCount);

  return (
    <Column role="radiogroup" accessibilityLabel={label} gap="sm">
      {rows.map((rowValues, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {rowValues.map((value) => (
            <Touchable
              key={getLabel(value)}
              role="radio"
              accessibilityLabel={getLabel(value)}
              aria-checked={value === selectedValue}
              size={size}
              onPress={() => onSelect(value)}
              style={[styles.cell, optionStyles.option, value === selectedValue && optionStyles.selected]}
            >
              <Text size={columnCount > 2 ? 'sm' : 'md'} weight="semibold" align="center">
                {getLabel(value)}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xs },
});
