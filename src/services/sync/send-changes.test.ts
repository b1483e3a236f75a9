import { createTestTask, importTestArchive, readAllData } from '@tests/support/archive-helpers';
import { insertTestCustomer, insertTestVehicle } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { createTestContext } from '@tests/support/test-context';

import { exportChanges, recordChangesSent } from './send-changes';

async function sendChanges(context, { scope = 'unsent', isConfirmed = true } = {}) {
  const archive = await exportChanges(context, scope, createTestTask(context));
  if (isConfirmed) await recordChangesSent(context.database, archive);

  return { ...archive.contents, bytes: await context.platform.files.readBytes(archive.file.uri) };
}

async function createDevices() {
  const [phone, tablet] = [await createTestContext(), await createTestContext()];

  return { phone, tablet, customer: await insertTestCustomer(phone.database) };
}

test('brings two devices to the same data', async () => {
  const { phone, tablet } = await createDevices();
  await insertTestSignedReport(tablet, { state: 'checkedIn' });

  await importTestArchive(tablet, (await sendChanges(phone)).bytes);
  await importTestArchive(phone, (await sendChanges(tablet)).bytes);

  expect(await readAllData(phone)).toEqual(await readAllData(tablet));
});

test.each([
  ['only the new changes after a confirmed send', { isConfirmed: true }, 'unsent', 1],
  ['the earlier changes too after an unconfirmed send', { isConfirmed: false }, 'unsent', 2],
  ['every record on request', { isConfirmed: true }, 'everything', 2],
])('exports %s', async (_description, firstSend, scope, expectedCount) => {
  const { phone } = await createDevices();
  await sendChanges(phone, firstSend);
  await insertTestCustomer(phone.database);

  expect((await sendChanges(phone, { scope })).customerCount).toBe(expectedCount);
});

test('does not send back what it received', async () => {
  const { phone, tablet } = await createDevices();
  await importTestArchive(tablet, (await sendChanges(phone)).bytes);

  expect((await sendChanges(tablet)).customerCount).toBe(0);
});

test.each([
  [true, false],
  [false, true],
])(
  'when importing the previous file was %s, isPredecessorMissing is %s',
  async (isImported, expectedIsMissing) => {
    const { phone, tablet } = await createDevices();
    const first = await sendChanges(phone);
    if (isImported) await importTestArchive(tablet, first.bytes);

    const { preview } = await importTestArchive(tablet, (await sendChanges(phone)).bytes);

    expect(preview.isPredecessorMissing).toBe(expectedIsMissing);
  },
);

test('refuses a file that needs a record from a skipped one', async () => {
  const { phone, tablet, customer } = await createDevices();
  await sendChanges(phone);
  await insertTestVehicle(phone.database, { customerId: customer.id });

  const { bytes } = await sendChanges(phone);

  await expect(importTestArchive(tablet, bytes)).rejects.toMatchObject({ code: 'missingParent' });
});
