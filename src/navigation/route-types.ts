import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BackupParamList } from './routes/backup-routes';
import type { CaptureParamList } from './routes/capture-routes';
import type { CustomerParamList } from './routes/customer-routes';
import type { JobParamList } from './routes/job-routes';
import type { MoneyParamList } from './routes/money-routes';
import type { QuoteParamList } from './routes/quote-routes';
import type { ReminderParamList } from './routes/reminder-routes';
import type { ReportParamList } from './routes/report-routes';
import type { SettingsParamList } from './routes/settings-routes';
import type { SigningParamList } from './routes/signing-routes';

export type TabParamList = {
  Today: undefined;
  Week: undefined;
  Customers: undefined;
  Reminders: undefined;
  Money: undefined;
};

export type RootParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & BackupParamList &
  CaptureParamList &
  CustomerParamList &
  JobParamList &
  MoneyParamList &
  QuoteParamList &
  ReminderParamList &
  ReportParamList &
  SettingsParamList &
  SigningParamList;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;
