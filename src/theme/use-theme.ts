import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from './colors';

/** `<App>` provides the device's scheme. Camera and photo screens provide `dark` for their subtree. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = useContext(ColorSchemeContext);

  return { scheme, colors: THEME_COLORS[scheme] };
}

/** Returns a hook that selects the style sheet of the current color scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(buildStyles(THEME_COLORS.dark)),
  };

  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
