import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/theme/use-theme';

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, card, border, text, primaryText } = colors;

    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card, border, text, primary: primaryText },
    };
  }, [scheme, colors]);
}
