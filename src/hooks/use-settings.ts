import type { UseQueryResult } from '@tanstack/react-query';

import { getSettings, updateSettings } from '@/db/repositories/settings-repository';
import type { Settings } from '@/schemas/settings';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useServiceQuery(['settings'], ({ database }) => getSettings(database));
}

export function useUpdateSettings(): ServiceMutation<Partial<Settings>> {
  return useServiceMutation(({ database }, changes: Partial<Settings>) => updateSettings(database, changes));
}
