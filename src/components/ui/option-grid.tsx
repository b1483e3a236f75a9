import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ControlSize, MAX_CONTROL_FONT_SCALE, SPACING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';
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
  const isLargeText = useIsLargeText();
  const rows = splitIntoChunks(values, isLargeText ? Math.min(columnCount, 2) : columnCount);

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
              <Text
                size={columnCount > 2 ? 'sm' : 'md'}
                weight="semibold"
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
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
