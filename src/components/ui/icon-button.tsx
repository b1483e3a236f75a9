import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ControlSize } from '@/theme/tokens';

import { Icon, type IconComponent } from './icon';
import type { TextColor } from './text';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress(): unknown;
  size?: ControlSize;
  color?: TextColor;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} accessibilityLabel={label} style={styles.button}>
      <Icon icon={icon} color={color} size={props.size === 'large' ? 28 : 24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
