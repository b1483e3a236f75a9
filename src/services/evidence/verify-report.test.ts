import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';

import { reportSnapshots } from '@/db/schema/evidence-tables';
import { getSignedFileUri, insertTestSignedReport } from '@tests/support/evidence-builders';
import { createTestContext } from '@tests/support/test-context';

import { createReportMessage } from './report-message';
import { getSignedReport } from './signed-report';
import { buildSnapshotFields } from './snapshot-validation';
import { describeFailure, verifyReport } from './verify-report';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 3 };

let context;
let report;

beforeEach(async () => {
  context = await createTestContext();
  report = await insertTestSignedReport(context, { markCount: 2 });
  // Simulates an edit of the database file by another program.
  await context.database.orm.run(sql`DROP TRIGGER report_snapshots_refuse_update`);
});

async function listFailureTexts() {
  return (await verifyReport(context, { reportId: report.id })).map(describeFailure);
}

async function overwriteSnapshot(snapshot, columns) {
  await context.database.orm.update(reportSnapshots).set(columns).where(eq(reportSnapshots.id, snapshot.id));
}

function listLeafPaths(value) {
  if (value === null || typeof value !== 'object') return [[]];

  return Object.keys(value).flatMap((key) => listLeafPaths(value[key]).map((path) => [key, ...path]));
}

/** Keeps the type and format of `value`, so that the digest detects the change rather than the schema. */
function changeValue(value, offset) {
  if (typeof value === 'boolean') return !value;
  if (typeof value === 'number') return Number.isInteger(value) ? value + offset : value + offset / 1e6;

  const index = offset % Math.max(1, value.length);
  return value.slice(0, index) + (value[index] === '1' ? '2' : '1') + value.slice(index + 1);
}

function changeField(json, path, offset) {
  const content = JSON.parse(json);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], content);
  parent[path.at(-1)] = changeValue(parent[path.at(-1)], offset);

  return JSON.stringify(content);
}

test('passes an unchanged report', async () => {
  expect(await listFailureTexts()).toEqual([]);
});

test('passes after the document directory moves', async () => {
  context.platform.files.relocateContainer('file:///container-after-update');

  expect(await listFailureTexts()).toEqual([]);
});

test.each([
  ['checkIn', 'Check-in record was altered', 102],
  ['handBack', 'Hand-back record was altered', 60],
])('fails when any one field of the %s changes', async (phase, expectedText, expectedFieldCount) => {
  const snapshot = report[phase];
  const paths = listLeafPaths(JSON.parse(snapshot.content));
  expect(paths).toHaveLength(expectedFieldCount);

  for (const path of paths) {
    const property = fc.asyncProperty(fc.integer({ min: 1, max: 64 }), async (offset) => {
      await overwriteSnapshot(snapshot, { content: changeField(snapshot.content, path, offset) });

      expect(await listFailureTexts()).toEqual([expectedText]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  }
});

test('fails when one bit of any photo or signature changes', async () => {
  const { files } = context.platform;
  const uris = ['photos', 'signatures'].flatMap((directory) =>
    files.listFileUris(files.getDocumentUri(directory)),
  );
  expect(uris).toHaveLength(20);

  for (const uri of uris) {
    const signedBytes = await files.readBytes(uri);
    const property = fc.asyncProperty(
      fc.nat(signedBytes.length - 1),
      fc.nat(7),
      async (byteIndex, bitIndex) => {
        await files.writeBytes(uri, signedBytes.with(byteIndex, signedBytes[byteIndex] ^ (1 << bitIndex)));

        expect(await listFailureTexts()).toEqual([expect.stringMatching(/was altered$/)]);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
    await files.writeBytes(uri, signedBytes);
  }
});

test.each([
  ['checkIn', 'Check-in photo (Left side)'],
  ['checkIn', 'Close-up of mark 2'],
  ['handBack', 'Hand-back photo (Rear)'],
  ['handBack', 'Hand-back signature'],
])('names the missing file of the %s: %s', async (phase, label) => {
  await context.platform.files.deleteFile(getSignedFileUri(context, report[phase], label));

  expect(await listFailureTexts()).toEqual([`${label} is missing`]);
});

test('fails when the check-in is rewritten together with its digest', async () => {
  const content = { ...JSON.parse(report.checkIn.content), marks: [] };

  await overwriteSnapshot(report.checkIn, await buildSnapshotFields(context.platform.crypto, content));

  expect(await listFailureTexts()).toEqual(['Original check-in record is missing']);
});

describe('a report whose content was altered', () => {
  beforeEach(() =>
    overwriteSnapshot(report.checkIn, { content: report.checkIn.content.replace('scratch', 'dent') }),
  );

  test('does not show the signed code', async () => {
    const { checkIn } = await getSignedReport(context, { reportId: report.id });

    expect(checkIn.code).not.toBe(report.checkIn.code);
  });

  test('cannot be printed', async () => {
    await expect(createReportMessage(context, { reportId: report.id })).rejects.toThrow('failed validation');
  });
});
