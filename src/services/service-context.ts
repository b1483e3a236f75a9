import type { Database } from '@/db/database';
import { openDatabase } from '@/db/open-database';
import { insertStarterCatalog } from '@/db/starter-catalog';
import type { PlatformServices } from '@/platform/platform';

/** The first argument of a use case that needs the device. One that needs only the database takes `Database`. */
export interface ServiceContext {
  database: Database;
  platform: PlatformServices;
}

export async function createServiceContext(platform: PlatformServices): Promise<ServiceContext> {
  const database = await openDatabase(platform);
  await insertStarterCatalog(database);

  return { database, platform };
}
