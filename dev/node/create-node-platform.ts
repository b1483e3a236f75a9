import type { Crypto } from '@/platform/crypto';
import { createFakeServices, type FakeServices } from '@dev/fakes/create-fake-services';
import { FakeClock } from '@dev/fakes/fake-clock';
import type { FakeFiles } from '@dev/fakes/fake-files';

import { MemorySql } from './memory-sql';
import { nodeCrypto } from './node-crypto';

export interface NodePlatform extends FakeServices {
  clock: FakeClock;
  crypto: Crypto;
  sql: MemorySql;
}

/** Returns one simulated device with an empty install, for tests and benchmarks. */
export function createNodePlatform(files?: FakeFiles): NodePlatform {
  const clock = new FakeClock();

  return { ...createFakeServices(clock, files), clock, crypto: { ...nodeCrypto }, sql: new MemorySql() };
}
