import { runSync } from '@/services/sync/run-sync';
import { getSyncStatus, setSyncDirectory } from '@/services/sync/sync-status';

import { createTestContext, type TestContext } from './test-context';

/** Turns sync on with a directory whose files are `contents`, by name. */
export async function connectDirectory(
  { database, platform }: TestContext,
  contents: Map<string, Uint8Array>,
) {
  const { directories } = platform;
  directories.contentsByReference.set(directories.nextDirectory.reference, contents);

  await setSyncDirectory(database, await directories.pickDirectory());
}

export async function createSyncedDevice(contents: Map<string, Uint8Array>) {
  const context = await createTestContext();
  await connectDirectory(context, contents);

  return context;
}

/** Returns two empty installs that share a directory and have not synced yet. */
export async function createDevicePair() {
  const directory = new Map<string, Uint8Array>();

  return {
    directory,
    phone: await createSyncedDevice(directory),
    tablet: await createSyncedDevice(directory),
  };
}

/** Runs an automatic sync on each device in turn. */
export async function syncDevices(...devices: TestContext[]) {
  for (const device of devices) await runSync(device);
}

export async function getSyncProblem({ database }: TestContext) {
  return (await getSyncStatus(database)).problem;
}
