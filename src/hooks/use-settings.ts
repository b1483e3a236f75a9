import type { UseQueryResult } from '@tanstack/react-query';

import { getSettings } from '@/db/repositories/settings-repository';
import type { Settings } from '@/schemas/settings';
import { getInvoicingSettings, type InvoicingSettings } from '@/services/settings/invoicing-settings';
import { pickLogo, removeLogo } from '@/services/settings/logo';
import { saveSettings } from '@/services/settings/save-settings';
import { dismissSetup, getSetupProgress, type SetupProgress } from '@/services/settings/setup-progress';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useServiceQuery(['settings'], ({ database }) => getSettings(database));
}

export function useInvoicingSettingsQuery(): UseQueryResult<InvoicingSettings> {
  return useServiceQuery(['invoicingSettings'], ({ database }) => getInvoicingSettings(database));
}

export function useUpdateSettings(): ServiceMutation<Partial<Settings>> {
  return useServiceMutation(({ database }, changes: Partial<Settings>) => saveSettings(database, changes));
}

export function usePickLogo(): ServiceMutation {
  return useServiceMutation(pickLogo);
}

export function useRemoveLogo(): ServiceMutation {
  return useServiceMutation(({ database }) => removeLogo(database));
}

export function useSetupProgressQuery(): UseQueryResult<SetupProgress | null> {
  return useServiceQuery(['setupProgress'], ({ database }) => getSetupProgress(database));
}

export function useDismissSetup(): ServiceMutation {
  return useServiceMutation(({ database }) => dismissSetup(database));
}
