import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { useOptionStyles } from '@/components/ui/option-styles';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface CameraButtonProps {
  label: string;
  icon: IconComponent;
  /** Makes the button a switch. */
  isOn?: boolean;
  onPress(): unknown;
}

/** A button beside the shutter. */
export function CameraButton({ label, icon, isOn, onPress }: CameraButtonProps): ReactElement {
  const optionStyles = useOptionStyles();

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      accessibilityLabel={label}
      aria-checked={isOn}
      size="large"
      onPress={onPress}
      style={[styles.button, optionStyles.option, isOn && optionStyles.selected]}
    >
      <Icon icon={icon} size={24} color={isOn ? 'primaryText' : 'text'} />
      <Text weight="semibold" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 104, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
