import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { createStylesHook, useTheme } from '@/theme/use-theme';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** The background, status bar and header that every layout shares. */
export function Screen({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, { marginLeft: insets.left, marginRight: insets.right }]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
