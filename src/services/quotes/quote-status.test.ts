import { getQuoteSummary } from '@/db/repositories/quote-repository';
import { getSignaturePath } from '@/domain/file-paths';
import { insertTestVehicle } from '@tests/support/builders';
import { TEST_SIGNATURE_SVG } from '@tests/support/evidence-builders';
import { insertTestQuote } from '@tests/support/quote-builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';

import { changeQuoteStatus, deleteQuote, markQuoteSent } from './quote-status';
import { saveQuote } from './save-quote';
import { signQuote } from './sign-quote';

const SURCHARGE = { kind: 'surcharge', label: 'Mud', cents: 3000, catalogItemId: null };

function editQuote(database, quote, changes = {}) {
  return saveQuote(database, { ...quote, quoteId: quote.id, ...changes });
}

describe('saveQuote', () => {
  test('returns a sent quote to draft', async () => {
    const database = await createTestDatabase();
    const quote = await insertTestQuote(database, { status: 'sent' });

    await editQuote(database, quote, { lines: [SURCHARGE] });

    expect(await getQuoteSummary(database, quote.id)).toMatchObject({ status: 'draft', lines: [SURCHARGE] });
  });

  test('writes nothing when a sent quote is unchanged', async () => {
    const database = await createTestDatabase();
    const quote = await insertTestQuote(database, { status: 'sent' });

    await editQuote(database, quote);

    expect(await getQuoteSummary(database, quote.id)).toEqual(quote);
  });

  test('leaves the row of an unchanged line alone', async () => {
    const database = await createTestDatabase();
    const quote = await insertTestQuote(database);

    await editQuote(database, quote, { lines: [...quote.lines, SURCHARGE] });

    expect((await getQuoteSummary(database, quote.id)).lines).toMatchObject([quote.lines[0], SURCHARGE]);
  });

  test('moves the quote to the owner of its new vehicle', async () => {
    const database = await createTestDatabase();
    const quote = await insertTestQuote(database);
    const vehicle = await insertTestVehicle(database);

    await editQuote(database, quote, { vehicleId: vehicle.id });

    expect(await getQuoteSummary(database, quote.id)).toMatchObject({ customerId: vehicle.customerId });
  });

  test.each(['approved', 'booked', 'declined'])('refuses a quote that is %s', async (status) => {
    const database = await createTestDatabase();
    const quote = await insertTestQuote(database, { status });

    await expect(editQuote(database, quote)).rejects.toMatchObject({
      userMessage: `This quote is already ${status}.`,
    });
  });
});

describe('signQuote', () => {
  test('approves the quote and stores the signature', async () => {
    const context = await createTestContext();
    const { files, clock } = context.platform;
    const { id } = await insertTestQuote(context.database);

    await signQuote(context, id, TEST_SIGNATURE_SVG);

    const quote = await getQuoteSummary(context.database, id);
    const signatureUri = files.getDocumentUri(getSignaturePath(quote.approvalSignatureFileId));
    expect(quote).toMatchObject({ status: 'approved', approvedAt: clock.now });
    expect(await files.readText(signatureUri)).toBe(TEST_SIGNATURE_SVG);
  });

  test('changes nothing when storage is full', async () => {
    const context = await createTestContext();
    const quote = await insertTestQuote(context.database);
    context.platform.files.isStorageFull = true;

    await expect(signQuote(context, quote.id, TEST_SIGNATURE_SVG)).rejects.toThrow('failed to write');

    expect(await getQuoteSummary(context.database, quote.id)).toEqual(quote);
  });
});

test.each(['draft', 'declined'])('changing a signed quote to %s removes its signature', async (status) => {
  const context = await createTestContext();
  const { id } = await insertTestQuote(context.database);
  await signQuote(context, id, TEST_SIGNATURE_SVG);

  await changeQuoteStatus(context.database, id, status);

  expect(await getQuoteSummary(context.database, id)).toMatchObject({
    status,
    approvedAt: null,
    approvalSignatureFileId: null,
  });
});

test.each(['approved', 'declined'])('sending a copy keeps the status %s', async (status) => {
  const database = await createTestDatabase();
  const { id } = await insertTestQuote(database, { status });

  await markQuoteSent(database, id);

  expect(await getQuoteSummary(database, id)).toMatchObject({ status });
});

test.each([
  ['returned to draft', (database, quoteId) => changeQuoteStatus(database, quoteId, 'draft')],
  ['deleted', deleteQuote],
])('a booked quote cannot be %s', async (_name, changeQuote) => {
  const database = await createTestDatabase();
  const { id } = await insertTestQuote(database, { status: 'booked' });

  await expect(changeQuote(database, id)).rejects.toThrow('cannot be changed in status booked');
});

test('a deleted quote cannot be approved', async () => {
  const database = await createTestDatabase();
  const { id } = await insertTestQuote(database);
  await deleteQuote(database, id);

  await expect(changeQuoteStatus(database, id, 'approved')).rejects.toThrow('has no record');
});
