import type { Database } from '@/db/database';
import { isNotDeleted, upsertRecord } from '@/db/records';
import { settings } from '@/db/schema/settings-tables';
import { type Settings, settingsSchema } from '@/schemas/settings';

export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database.orm.select().from(settings).where(isNotDeleted(settings));

  return settingsSchema.parse(Object.fromEntries(rows.map((row) => [row.id, JSON.parse(row.value)])));
}

/** Writes only the values that differ, so that an untouched default never outranks a backup's value. */
export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const currentSettings: Record<string, unknown> = await getSettings(transaction);
    const nextSettings = settingsSchema.parse({ ...currentSettings, ...changes });

    for (const [name, value] of Object.entries(nextSettings)) {
      if (value === currentSettings[name]) continue;
      await upsertRecord(transaction, settings, { id: name, value: JSON.stringify(value) });
    }
  });
}
