import { createServiceContext } from '@/services/service-context';
import { storeEntitlement } from '@/services/tier/entitlement';
import { createNodePlatform, type NodePlatform } from '@dev/node/create-node-platform';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Opens an empty install over real SQLite, or opens `platform`'s existing data again, as a restart does. */
export async function createTestContext(platform: NodePlatform = createNodePlatform()) {
  const { database } = await createServiceContext(platform);

  return { database, platform };
}

export async function createTestDatabase() {
  return (await createTestContext()).database;
}

export async function grantPaidTier({ database, platform }: TestContext) {
  platform.billing.setState('pro');
  await storeEntitlement(database, { tier: 'pro' });
}
