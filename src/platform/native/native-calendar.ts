import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';

import type { Calendar } from '@/platform/calendar';

export const nativeCalendar: Calendar = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  requestPermission: async () => (await requestCalendarPermissions()).granted,
};
