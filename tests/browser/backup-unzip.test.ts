import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeZip } from '@/services/archive/zip-writer';
import { createNodePlatform } from '@dev/node/create-node-platform';
import { exportTestBackup } from '@tests/support/archive-helpers';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { createTestContext } from '@tests/support/test-context';

/** Returns the verdict of Info-ZIP's `unzip -t`, which checks the structure and every CRC-32. */
function runUnzipTest(bytes: Uint8Array) {
  const directory = mkdtempSync(join(tmpdir(), 'curbshine-unzip-'));

  try {
    writeFileSync(join(directory, 'backup.zip'), bytes);
    return execFileSync('unzip', ['-tq', 'backup.zip'], { cwd: directory, encoding: 'utf8' });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test('unzip accepts an unencrypted backup', async () => {
  const context = await createTestContext();
  await insertTestSignedReport(context, { markCount: 2 });

  expect(runUnzipTest(await exportTestBackup(context))).toContain('No errors detected');
});

test('unzip accepts a ZIP64 archive', async () => {
  const parts = [];
  await writeZip(
    createNodePlatform(),
    async (bytes) => void parts.push(bytes),
    async (addEntry) => {
      for (let index = 0; index < 66_000; index += 1)
        await addEntry({ name: `${index}`, bytes: new Uint8Array(), crc32: 0 });
    },
  );

  expect(runUnzipTest(Buffer.concat(parts))).toContain('No errors detected');
});
