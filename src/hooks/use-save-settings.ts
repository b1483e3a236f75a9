import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { Settings } from '@/schemas/settings';

import { useUpdateSettings } from './use-settings';

/** Returns a function that saves a settings form and then closes its screen. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<void> {
  const navigation = useRootNavigation();
  const updateSettings = useUpdateSettings();

  return async function saveAndClose(changes) {
    const { isSuccess } = await updateSettings.run(changes);
    if (isSuccess) navigation.goBack();
  };
}
