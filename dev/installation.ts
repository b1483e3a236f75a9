import { z } from 'zod';

import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import { getEffectiveTier } from '@/domain/tier';
import type { Platform } from '@/platform/platform';
import { savePin } from '@/services/hand-over/pin';
import { createServiceContext } from '@/services/service-context';
import { getStoredEntitlement } from '@/services/tier/entitlement';

import { DEMO_PIN } from './demo/demo-ids';
import { insertDemoData } from './demo/insert-demo-data';
import type { DevEnvironment, InitialData } from './dev-environment';

const IS_PREPARED: LocalValue<boolean> = {
  key: 'devInstallationPrepared',
  schema: z.boolean(),
  defaultValue: false,
};
const FILE_DIRECTORIES = ['photos', 'thumbnails', 'signatures', 'logos'];

/** Loads the demo data on first launch, and starts the fake store in the tier that the app last saw. */
export async function prepareInstallation(
  { platform, billing }: DevEnvironment,
  data: InitialData,
): Promise<void> {
  const context = await createServiceContext(platform);

  if (!(await readLocalValue(context.database, IS_PREPARED))) {
    await writeLocalValue(context.database, IS_PREPARED, true);
    if (data === 'demo') {
      await insertDemoData(context);
      await savePin(context, DEMO_PIN);
    }
  }

  billing.setState(getEffectiveTier(await getStoredEntitlement(context.database), platform.clock.getNow()));
}

export async function eraseInstallation({ sql, files }: Platform): Promise<void> {
  const connection = await sql.openConnection();
  const rows = await connection.executeQuery(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  const dropStatements = rows.map(([tableName]) => `DROP TABLE "${String(tableName)}";`).join('');

  await connection.executeScript(`PRAGMA foreign_keys = OFF; ${dropStatements} PRAGMA user_version = 0`);
  for (const directory of FILE_DIRECTORIES) await files.deleteDirectory(files.getDocumentUri(directory));
}
