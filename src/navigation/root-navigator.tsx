import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHandOverStore } from '@/stores/hand-over-store';

import { HandOverNavigator } from './hand-over-navigator';
import { navigationRef } from './navigation-ref';
import { createRootRouter } from './root-router';
import { RootStack } from './root-stack';
import { renderBackupRoutes } from './routes/backup-routes';
import { renderCaptureRoutes } from './routes/capture-routes';
import { renderCustomerRoutes } from './routes/customer-routes';
import { renderJobRoutes } from './routes/job-routes';
import { renderMoneyRoutes } from './routes/money-routes';
import { renderQuoteRoutes } from './routes/quote-routes';
import { renderReminderRoutes } from './routes/reminder-routes';
import { renderReportRoutes } from './routes/report-routes';
import { renderSettingsRoutes } from './routes/settings-routes';
import { renderSigningRoutes } from './routes/signing-routes';
import { TabNavigator } from './tab-navigator';
import { useNavigationTheme } from './use-navigation-theme';

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const session = useHandOverStore((state) => state.session);
  const returnRoutes = useHandOverStore((state) => state.returnRoutes);

  // The detailer's routes are not registered during hand-over, so an action that names one is ignored.
  if (session) {
    return (
      <NavigationContainer
        key="customer"
        ref={navigationRef}
        theme={theme}
        onUnhandledAction={() => undefined}
      >
        <HandOverNavigator session={session} />
      </NavigationContainer>
    );
  }

  return (
    <NavigationContainer
      key="detailer"
      ref={navigationRef}
      theme={theme}
      initialState={returnRoutes ? { routes: returnRoutes } : undefined}
      onReady={() => useHandOverStore.setState({ returnRoutes: null })}
    >
      <RootStack.Navigator UNSTABLE_router={createRootRouter} screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {renderBackupRoutes()}
        {renderCaptureRoutes()}
        {renderCustomerRoutes()}
        {renderJobRoutes()}
        {renderMoneyRoutes()}
        {renderQuoteRoutes()}
        {renderReminderRoutes()}
        {renderReportRoutes()}
        {renderSettingsRoutes()}
        {renderSigningRoutes()}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
