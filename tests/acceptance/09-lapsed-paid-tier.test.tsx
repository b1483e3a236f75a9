import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '@/db/repositories/settings-repository';
import { pickLogo } from '@/services/settings/logo';
import { encodeFakeImage } from '@dev/fakes/fake-images';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestInvoice } from '@tests/support/invoice-builders';
import { openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

const BRAND_COLOR = '#7c1fa2';

async function shareInvoice(billingState) {
  const context = await createTestContext();
  const { platform } = context;
  await grantPaidTier(context);
  await updateSettings(context.database, { brandColor: BRAND_COLOR });
  platform.pickers.nextFile = {
    name: 'logo.png',
    bytes: encodeFakeImage({ width: 90, height: 90, content: 'logo' }),
  };
  await pickLogo(context);
  const invoice = await insertTestInvoice(context.database);

  await renderApp(context);
  await act(async () => platform.billing.setState(billingState));
  await openRoute('Invoice', { invoiceId: invoice.id });
  await pressControls('Share PDF', 'Share or save');

  const html = await platform.files.readText(platform.sharing.sharedFiles[0].uri);
  return {
    hasColor: html.includes(BRAND_COLOR),
    hasLogo: html.includes('data:image/png'),
    hasMadeWithLine: html.includes('Made with Curbshine'),
  };
}

test('shares a branded invoice on the paid tier', async () => {
  expect(await shareInvoice('pro')).toEqual({ hasColor: true, hasLogo: true, hasMadeWithLine: false });
});

test('shares an invoice in the default style with the made-with line after a lapse', async () => {
  expect(await shareInvoice('expired')).toEqual({ hasColor: false, hasLogo: false, hasMadeWithLine: true });
});

test('opens a signed report after a lapse', async () => {
  const context = await createTestContext();
  const report = await insertTestSignedReport(context, { state: 'completed' });
  context.platform.billing.setState('expired');
  await renderApp(context);

  await openRoute('Report', { reportId: report.id });

  expect(await screen.findByText('Unchanged since it was signed')).toBeOnTheScreen();
});
