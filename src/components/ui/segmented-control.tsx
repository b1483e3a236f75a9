import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import type { OptionGroupProps } from './option-grid';
import { Text } from './text';
import { Touchable } from './touchable';

/** Switches between a few views of the same content. */
export function SegmentedControl<Value>({
  label,
  values,
  getLabel,
  selectedValue,
  onSelect,
  size,
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" accessibilityLabel={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;

        return (
          <Touchable
            key={getLabel(value)}
            role="tab"
            accessibilityLabel={getLabel(value)}
            aria-selected={isSelected}
            size={size}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                size="sm"
                weight="semibold"
                color={isSelected ? 'onFill' : 'text'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {getLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.muted,
  },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.primary },
}));
