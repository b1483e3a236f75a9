import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CustomersScreen } from '@/screens/customers/customers-screen';
import { TodayScreen } from '@/screens/jobs/today-screen';
import { MoneyScreen } from '@/screens/money/money-screen';
import { RemindersScreen } from '@/screens/reminders/reminders-screen';
import { WeekScreen } from '@/screens/week/week-screen';

import type { TabParamList } from './route-types';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Week" component={WeekScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Money" component={MoneyScreen} />
    </Tab.Navigator>
  );
}
