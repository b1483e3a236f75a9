import type { ReactElement } from 'react';

export type ReminderParamList = {
  TextAll: undefined;
};

export function renderReminderRoutes(): ReactElement {
  return <></>;
}
