import { Children, type ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILY, type FontWeight, TEXT_SIZE, type TextSize } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { LiveAnnouncement } from './live-announcement';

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
  children,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isLive = props['aria-live'] === 'polite';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike `View`, React Native's `Text` ignores `aria-live`.
      accessibilityLiveRegion={isLive && Platform.OS === 'android' ? 'polite' : undefined}
      {...props}
      style={[
        TEXT_SIZE[size],
        { fontFamily: FONT_FAMILY[weight], color: colors[color], textAlign: align },
        style,
      ]}
    >
      {children}
      {isLive && (
        <LiveAnnouncement message={Children.toArray(children).join('')} isAlert={props.role === 'alert'} />
      )}
    </NativeText>
  );
}
