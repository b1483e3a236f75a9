import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Column } from './flex';
import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

/** The whole row is the touch target, because the native switch alone is too small for gloves. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Column fill>
        <Text>{label}</Text>
        {description ? (
          <Text size="sm" color="secondaryText">
            {description}
          </Text>
        ) : null}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={{ true: colors.primary, false: colors.controlBorder }}
          ios_backgroundColor={colors.controlBorder}
          thumbColor={colors.onFill}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  indicator: { pointerEvents: 'none' },
});
