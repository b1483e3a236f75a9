import { updateSettings } from '@/db/repositories/settings-repository';
import { renderSignatureSvg } from '@/domain/signature';
import { createQuoteMessage } from '@/services/quotes/quote-pdf';
import { signQuote } from '@/services/quotes/sign-quote';
import { printWithChromium } from '@tests/support/print-with-chromium';
import { insertTestQuote } from '@tests/support/quote-builders';
import { createTestContext } from '@tests/support/test-context';

const LINES = [
  { kind: 'package', label: 'Full detail', cents: 16_000, catalogItemId: null },
  { kind: 'addOn', label: 'Pet hair removal', cents: 2000, catalogItemId: null },
  { kind: 'surcharge', label: 'Heavy mud', cents: 1000, catalogItemId: null },
  { kind: 'travel', label: 'Travel fee', cents: 1500, catalogItemId: null },
  { kind: 'discount', label: 'First visit', cents: -1000, catalogItemId: null },
];
const STROKE = Array.from({ length: 40 }, (_, index) => ({
  x: 40 + 7 * index + 20 * Math.sin(index),
  y: 300 + (50 - index) * Math.cos(index),
}));

test('a signed quote prints on one page', async () => {
  const context = await createTestContext();
  await updateSettings(context.database, {
    businessName: 'Bluebonnet Detailing',
    businessPhone: '(512) 555-0100',
  });
  const { id } = await insertTestQuote(context.database, { lines: LINES, taxRateMilliPercent: 8250 });
  await signQuote(context, id, renderSignatureSvg([STROKE]));
  const { file } = await createQuoteMessage(context, id);

  const { pages } = await printWithChromium(await context.platform.files.readText(file.uri));

  expect(pages.map((page) => page.text)).toEqual([
    expect.stringMatching(/Bluebonnet Detailing.*Total\s+\$211\.09.*Approved by.*Dana Reyes/s),
  ]);
});
