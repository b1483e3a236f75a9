import { createTestContext } from '@tests/support/test-context';

import { printPdf } from './print-pdf';

test('keeps an earlier PDF when another with the same title is printed', async () => {
  const context = await createTestContext();
  const firstFile = await printPdf(context, { title: 'Quote', html: 'first' });

  await printPdf(context, { title: 'Quote', html: 'second' });

  expect(await context.platform.files.readText(firstFile.uri)).toBe('first');
});

test('removes path separators from the file name', async () => {
  const file = await printPdf(await createTestContext(), { title: 'Quote ../../A/B', html: 'content' });

  expect(file.fileName).toBe('Quote A B.pdf');
});
