import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { FILL_COLORS } from '@/theme/colors';
import { type ControlSize, MAX_CONTROL_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { createStylesHook, useTheme } from '@/theme/use-theme';

import { Icon, type IconComponent } from './icon';
import { Text, type TextColor } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'outline' | 'destructive' | 'link' | 'destructiveLink';

/** A labelled action, as layouts and empty states take it. */
export interface Action {
  label: string;
  icon?: IconComponent;
  onPress(): unknown;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: ControlSize;
  /** Shares a row's width equally with its siblings. */
  fill?: boolean;
  /** Truncates `label`, which otherwise wraps. For a label that contains a name. */
  isSingleLine?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onFill',
  outline: 'text',
  destructive: 'onFill',
  link: 'primaryText',
  destructiveLink: 'destructiveText',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  fill = false,
  isSingleLine = false,
  accessibilityLabel = label,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      {...props}
      accessibilityLabel={accessibilityLabel}
      size={size}
      style={[styles.button, styles[variant], fill && styles.fill, style]}
    >
      {(isRunning) => (
        <>
          {isRunning && <ActivityIndicator color={colors[color]} />}
          {icon && !isRunning && !isLargeText && (
            <Icon icon={icon} color={color} size={size === 'large' ? 24 : 20} />
          )}
          <Text
            size={size === 'large' && !isLargeText ? 'lg' : 'md'}
            weight="semibold"
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            numberOfLines={isSingleLine ? 1 : undefined}
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  fill: { flex: 1, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.controlBorder },
  destructive: { backgroundColor: FILL_COLORS.danger },
  link: { paddingHorizontal: 0 },
  destructiveLink: { paddingHorizontal: 0 },
}));
