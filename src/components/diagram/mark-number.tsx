import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { DAMAGE_TYPE_COLORS, MARK_STYLE } from '@/constants/diagram-style';
import type { DamageType } from '@/domain/report';
import { RADIUS } from '@/theme/tokens';

interface MarkNumberProps {
  /** Starts at 1. */
  number: number;
  type: DamageType;
}

/** A mark's numbered circle, in the color that it has on the diagram. */
export function MarkNumber({ number, type }: MarkNumberProps): ReactElement {
  return (
    <View style={[styles.circle, { backgroundColor: DAMAGE_TYPE_COLORS[type] }]}>
      <Text size="sm" weight="bold" color="onFill" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: MARK_STYLE.borderWidth,
    borderColor: MARK_STYLE.textColor,
    borderRadius: RADIUS.full,
  },
});
