import { type ReactElement, useEffect, useState } from 'react';

import { App } from '@/app';

import { createDevEnvironment, type DevEnvironment, type InitialData } from './dev-environment';
import { eraseInstallation, prepareInstallation } from './installation';
import { DeveloperPanel } from './panel/developer-panel';

export function DevApp(): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);

  useEffect(() => {
    void createDevEnvironment().then(async (createdEnvironment) => {
      // After a failure, <App> still mounts and shows its own error screen.
      await prepareInstallation(createdEnvironment, createdEnvironment.initialData).catch(console.error);
      setEnvironment(createdEnvironment);
    });
  }, []);

  async function resetInstallation(currentEnvironment: DevEnvironment, data: InitialData): Promise<void> {
    setEnvironment(null);
    await eraseInstallation(currentEnvironment.platform);
    await prepareInstallation(currentEnvironment, data);
    setEnvironment(currentEnvironment);
  }

  if (!environment) return null;

  return (
    <App platform={environment.platform}>
      {environment.hasPanel && (
        <DeveloperPanel environment={environment} onReset={(data) => resetInstallation(environment, data)} />
      )}
    </App>
  );
}
