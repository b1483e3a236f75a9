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

// Headings start large and grow less, as the system's own text styles do.
const MAX_FONT_SCALES: Record<TextSize, number> = { xs: 2, sm: 2, md: 2, lg: 1.8, xl: 1.5, xxl: 1.3 };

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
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
