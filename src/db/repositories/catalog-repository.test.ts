import { insertTestInvoice } from '@tests/support/invoice-builders';
import { insertTestQuote } from '@tests/support/quote-builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';

import { deleteAddOn, deletePackage, getCatalog, saveAddOn, savePackage } from './catalog-repository';
import { getJobSummary } from './job-summary-repository';
import { getQuoteSummary } from './quote-repository';

async function editItems(database, servicePackage, addOn) {
  const priceCentsBySize = { ...servicePackage.priceCentsBySize, truck: 99_900 };

  await savePackage(database, {
    id: servicePackage.id,
    name: 'Renamed',
    description: '',
    durationMinutes: 30,
    priceCentsBySize,
  });
  await saveAddOn(database, { id: addOn.id, name: 'Renamed', priceCents: 99_900 });
}

async function deleteItems(database, servicePackage, addOn) {
  await deletePackage(database, servicePackage.id);
  await deleteAddOn(database, addOn.id);
}

test.each([
  ['editing', editItems],
  ['deleting', deleteItems],
])('%s catalog items changes no quote or invoiced job', async (_name, changeItems) => {
  const database = await createTestDatabase();
  const { packages, addOns } = await getCatalog(database);
  const lines = [
    { kind: 'package', label: packages[0].name, cents: 9500, catalogItemId: packages[0].id },
    { kind: 'addOn', label: addOns[0].name, cents: 2000, catalogItemId: addOns[0].id },
  ];
  const quote = await insertTestQuote(database, { status: 'booked', lines });
  await insertTestInvoice(database, { jobId: quote.jobId });
  const job = await getJobSummary(database, quote.jobId);

  await changeItems(database, packages[0], addOns[0]);

  expect(await getQuoteSummary(database, quote.id)).toEqual(quote);
  expect(await getJobSummary(database, job.id)).toEqual(job);
});

test('lists a new add-on last', async () => {
  const database = await createTestDatabase();

  await saveAddOn(database, { name: 'Clay bar', priceCents: 3500 });

  expect((await getCatalog(database)).addOns.at(-1)).toMatchObject({ name: 'Clay bar', priceCents: 3500 });
});

test('a deleted starter package stays deleted after a restart', async () => {
  const { database, platform } = await createTestContext();
  await deletePackage(database, (await getCatalog(database)).packages[0].id);

  const { packages } = await getCatalog((await createTestContext(platform)).database);

  expect(packages.map(({ name }) => name)).toEqual(['Interior detail', 'Full detail']);
});
