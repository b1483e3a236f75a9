import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/root-stack';
import { TextAllScreen } from '@/screens/reminders/text-all-screen';

export type ReminderParamList = {
  TextAll: undefined;
};

export function renderReminderRoutes(): ReactElement {
  return <RootStack.Screen name="TextAll" component={TextAllScreen} />;
}
