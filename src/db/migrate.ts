import { UserFacingError } from '@/domain/errors';
import type { SqlConnection } from '@/platform/sql';

import { runSqlTransaction } from './database';
import generated from './migrations/migrations';

const MIGRATION_SCRIPTS: readonly string[] = Object.values(generated.migrations);

/** Applies the pending `scripts` in one transaction, so that a failure leaves the database unchanged. */
export async function applyMigrations(
  connection: SqlConnection,
  scripts: readonly string[] = MIGRATION_SCRIPTS,
): Promise<void> {
  const [versionRow] = await connection.executeQuery('PRAGMA user_version', []);
  const version = Number(versionRow?.[0]);

  if (version === scripts.length) return;
  if (version > scripts.length) {
    throw new UserFacingError(
      `user_version ${version} exceeds the latest known version ${scripts.length}`,
      'Your data was saved by a newer version of Curbshine. Update the app to open it.',
    );
  }

  await runSqlTransaction(connection, async () => {
    for (const script of scripts.slice(version)) await connection.executeScript(script);
    await connection.executeScript(`PRAGMA user_version = ${scripts.length}`);
  });
}
