import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FILL_COLORS, type Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Text } from './text';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: FILL_COLORS[tone] }]}>
      <Text size="xs" weight="semibold" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
});
