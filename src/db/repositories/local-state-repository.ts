import { eq } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { Database } from '@/db/database';
import { localState } from '@/db/schema/settings-tables';

/** Describes one device-local value. The module that owns the value declares it. */
export interface LocalValue<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

export async function readLocalValue<Value>(
  database: Pick<Database, 'orm'>,
  { key, schema, defaultValue }: LocalValue<Value>,
): Promise<Value> {
  const [row] = await database.orm.select().from(localState).where(eq(localState.key, key));

  return row ? schema.parse(JSON.parse(row.value)) : defaultValue;
}

export async function writeLocalValue<Value>(
  database: Pick<Database, 'orm'>,
  { key }: LocalValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  const row = { key, value: JSON.stringify(value) };

  await database.orm.insert(localState).values(row).onConflictDoUpdate({ target: localState.key, set: row });
}
