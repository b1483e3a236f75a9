import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BackgroundTasks } from '@/components/app/background-tasks';
import { ErrorBoundary } from '@/components/app/error-boundary';
import { ErrorScreen } from '@/components/app/error-screen';
import { DialogHost } from '@/components/ui/dialog-host';
import { Column } from '@/components/ui/flex';
import { ToastHost } from '@/components/ui/toast-host';
import { getUserMessage } from '@/domain/errors';
import { createQueryClient } from '@/hooks/query-client';
import { useAppStartup } from '@/hooks/use-app-startup';
import { AppServicesContext } from '@/hooks/use-services';
import { openPaywall } from '@/navigation/navigation-ref';
import { RootNavigator } from '@/navigation/root-navigator';
import type { Platform } from '@/platform/platform';
import { useDialogStore } from '@/stores/dialog-store';
import { THEME_COLORS } from '@/theme/colors';
import { FONT_ASSETS } from '@/theme/fonts';
import { ColorSchemeContext } from '@/theme/use-theme';

interface AppProps {
  platform: Platform;
  /** Rendered above the screens, inside the app's providers. */
  children?: ReactNode;
}

function AppContent({ platform, children }: AppProps): ReactElement | null {
  const [queryClient] = useState(() => createQueryClient(openPaywall));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useAppStartup(platform);
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  const isLoading = startup.status === 'pending' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;

  if (startup.status === 'failed') {
    return (
      <ErrorScreen
        title="Couldn’t open your data"
        message={getUserMessage(
          startup.error,
          'Nothing was changed or erased. Free up some storage, then try again. Don’t delete the app: your records are inside it.',
        )}
        onRetry={startup.retry}
      />
    );
  }

  return (
    <AppServicesContext value={startup.services}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary>
          <BackgroundTasks />
          <Column fill aria-hidden={isDialogOpen} collapsable={false}>
            <RootNavigator />
          </Column>
          {children}
          <DialogHost />
          <PortalHost />
        </ErrorBoundary>
        <ToastHost />
      </QueryClientProvider>
    </AppServicesContext>
  );
}

export function App(props: AppProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: THEME_COLORS[scheme].background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ColorSchemeContext value={scheme}>
            <AppContent {...props} />
          </ColorSchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
