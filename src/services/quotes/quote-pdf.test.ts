import { updateSettings } from '@/db/repositories/settings-repository';
import { insertTestCustomer } from '@tests/support/builders';
import { TEST_SIGNATURE_SVG } from '@tests/support/evidence-builders';
import { insertTestQuote } from '@tests/support/quote-builders';
import { createTestContext } from '@tests/support/test-context';

import { createQuoteMessage } from './quote-pdf';
import { signQuote } from './sign-quote';

async function printQuote(context, { name = 'Dana Reyes', ...quoteFields } = {}) {
  const customer = await insertTestCustomer(context.database, { name });
  const quote = await insertTestQuote(context.database, { customerId: customer.id, ...quoteFields });

  return createQuoteMessage(context, quote.id);
}

/** The fake printer stores the HTML as the PDF's content. */
function readHtml({ platform }, { file }) {
  return platform.files.readText(file.uri);
}

test('the text holds the sender, the total and a reply prompt', async () => {
  const context = await createTestContext();
  await updateSettings(context.database, { businessName: 'Bluebonnet Detailing' });

  const { body } = await printQuote(context, { taxRateMilliPercent: 8250 });

  expect(body).toBe(
    'Hi Dana, here’s your quote from Bluebonnet Detailing for the 2021 Ford F-150: $211.09. ' +
      'Reply YES to approve and I’ll get you booked.',
  );
});

test('the text of an approved quote asks for no reply', async () => {
  const { body } = await printQuote(await createTestContext(), { status: 'approved' });

  expect(body).toBe('Hi Dana, here’s your quote for the 2021 Ford F-150: $195.00.');
});

test('the PDF shows the tax and the total of the screen', async () => {
  const context = await createTestContext();

  const message = await printQuote(context, { taxRateMilliPercent: 8250 });

  expect(await readHtml(context, message)).toMatch(/Sales tax \(8\.25%\).*\$16\.09.*Total.*\$211\.09/s);
});

test('two drafts printed in a row are distinct files, each with only its own customer and total', async () => {
  const context = await createTestContext();

  const firstMessage = await printQuote(context, { name: 'Sam Ortiz', totalCents: 12_000 });
  const secondMessage = await printQuote(context, { name: 'Lee Novak', totalCents: 16_000 });

  const firstHtml = await readHtml(context, firstMessage);
  const secondHtml = await readHtml(context, secondMessage);
  expect(firstHtml).toMatch(/Sam Ortiz.*\$120\.00/s);
  expect(firstHtml).not.toMatch(/Lee Novak|\$160\.00/);
  expect(secondHtml).toMatch(/Lee Novak.*\$160\.00/s);
  expect(secondHtml).not.toMatch(/Sam Ortiz|\$120\.00/);
});

test('markup in a name or a label stays text', async () => {
  const context = await createTestContext();
  const lines = [{ kind: 'surcharge', label: '<b>Mud</b>', cents: 100, catalogItemId: null }];

  const html = await readHtml(context, await printQuote(context, { name: '<b>Nguyễn</b>', lines }));

  expect(html).toMatch(/&lt;b&gt;Nguyễn.*&lt;b&gt;Mud/s);
  expect(html).not.toContain('<b>');
});

test('the PDF of a signed quote embeds the signature', async () => {
  const context = await createTestContext();
  const { id } = await insertTestQuote(context.database);
  await signQuote(context, id, TEST_SIGNATURE_SVG);

  const message = await createQuoteMessage(context, id);

  expect(await readHtml(context, message)).toContain(`data:image/svg+xml;base64,${btoa(TEST_SIGNATURE_SVG)}`);
});
