import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { navigationRef } from './navigation-ref';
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
  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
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
