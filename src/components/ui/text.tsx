import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILY, type FontWeight, TEXT_SIZE, type TextSize } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export type TextColor =
  'text' | 'secondaryText' | 'primaryText' | 'destructiveText' | 'warningText' | 'onFill';

interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

const MAX_FONT_SCALE = 2;

export function Text({
  size = 'md',
  weight = 'regular',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_SIZE[size],
        { fontFamily: FONT_FAMILY[weight], color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
