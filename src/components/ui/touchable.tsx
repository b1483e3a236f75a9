import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useSingleFlight } from '@/hooks/use-single-flight';
import { type ControlSize, TARGET_SIZE } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  accessibilityLabel: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  size?: ControlSize;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((isRunning: boolean) => ReactNode);
}

/** The base of every control: minimum target size, pressed state, accessible name and double-tap guard. */
export function Touchable({
  onPress,
  size = 'regular',
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const { runAction, isRunning } = useSingleFlight(onPress);

  return (
    <Pressable
      role="button"
      aria-busy={isRunning}
      {...props}
      onPress={runAction}
      style={({ pressed }) => [
        styles[size],
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    >
      {typeof children === 'function' ? children(isRunning) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  regular: { minWidth: TARGET_SIZE.regular, minHeight: TARGET_SIZE.regular },
  large: { minWidth: TARGET_SIZE.large, minHeight: TARGET_SIZE.large },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
