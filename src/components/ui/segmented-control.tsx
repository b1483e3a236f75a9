import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { createStylesHook } from '@/theme/use-theme';

import type { OptionGroupProps } from './option-grid';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_EQUAL_SEGMENT_COUNT = 3;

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
  const isSizedByLabel = useIsLargeText() || values.length > MAX_EQUAL_SEGMENT_COUNT;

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
            style={isSizedByLabel ? styles.labelSizedTarget : styles.equalTarget}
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
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.muted,
  },
  equalTarget: { flex: 1, padding: 3 },
  labelSizedTarget: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.primary },
}));
