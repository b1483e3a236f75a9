import { useEffect, useState } from 'react';

import type { Platform } from '@/platform/platform';
import { deleteOutgoingFiles } from '@/services/files/outgoing-files';
import { createServiceContext } from '@/services/service-context';
import { dismissDialog } from '@/stores/dialog-store';
import { loadEntitlementStore } from '@/stores/entitlement-store';
import { loadHandOverStore } from '@/stores/hand-over-store';

import type { AppServices } from './use-services';

type Startup =
  | { status: 'pending' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'ready'; services: AppServices };

async function startServices(platform: Platform): Promise<AppServices> {
  // First, because it frees space that opening the database may need. A failure only leaves cache files.
  await deleteOutgoingFiles(platform).catch(() => undefined);

  const { database } = await createServiceContext(platform);
  await loadHandOverStore(database);
  await loadEntitlementStore(database);
  dismissDialog();

  return { database, platform };
}

export function useAppStartup(platform: Platform): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'pending' });

  useEffect(() => {
    function runStartup(): void {
      startServices(platform).then(
        (services) => setStartup({ status: 'ready', services }),
        (error: unknown) => setStartup({ status: 'failed', error, retry: retryStartup }),
      );
    }

    function retryStartup(): void {
      setStartup({ status: 'pending' });
      runStartup();
    }

    runStartup();
  }, [platform]);

  return startup;
}
