import { updateSettings } from '@/db/repositories/settings-repository';
import { getLogoPath } from '@/domain/file-paths';
import { storeEntitlement } from '@/services/tier/entitlement';
import { encodeFakeImage } from '@dev/fakes/fake-images';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

import { getPdfBranding } from './pdf-branding';
import { renderPdfDocument } from './pdf-document';

const LOGO_FILE_ID = '00000000-0000-4000-8000-000000000001';
const BRAND_COLOR = '#7c3aed';

let context;
let logoUri;

beforeEach(async () => {
  context = await createTestContext();
  logoUri = context.platform.files.getDocumentUri(getLogoPath(LOGO_FILE_ID));

  await grantPaidTier(context);
  await context.platform.files.writeBytes(
    logoUri,
    encodeFakeImage({ width: 600, height: 200, content: 'logo' }),
  );
  await updateSettings(context.database, {
    businessName: 'Wash & Go',
    brandColor: BRAND_COLOR,
    logoFileId: LOGO_FILE_ID,
  });
});

async function renderPage() {
  return renderPdfDocument({
    branding: await getPdfBranding(context),
    title: 'Quote',
    details: [],
    body: null,
  });
}

function expirePaidTier() {
  return storeEntitlement(context.database, { tier: 'pro', expiresAt: context.database.getNow() });
}

describe('on the paid tier', () => {
  test('embeds the logo', async () => {
    expect(await renderPage()).toContain('src="data:image/png;base64,');
  });

  test('uses the brand color', async () => {
    expect(await renderPage()).toContain('--accent: #7c3aed; --accent-text: #7c3aed');
  });

  test('darkens a light brand color for text', async () => {
    await updateSettings(context.database, { brandColor: '#ffff00' });

    expect(await renderPage()).toContain('--accent: #ffff00; --accent-text: #777700');
  });

  test('omits the made-with line', async () => {
    expect(await renderPage()).not.toContain('Made with Curbshine');
  });

  test('prints without a logo whose file is missing', async () => {
    await context.platform.files.deleteFile(logoUri);

    expect(await renderPage()).not.toContain('<img');
  });
});

describe('after the paid tier expires', () => {
  beforeEach(expirePaidTier);

  test.each(['<img', BRAND_COLOR])('omits %s', async (markup) => {
    expect(await renderPage()).not.toContain(markup);
  });

  test.each(['Made with Curbshine', 'Wash &amp; Go'])('prints %s', async (text) => {
    expect(await renderPage()).toContain(text);
  });

  test('restores the logo and color on renewal', async () => {
    await grantPaidTier(context);

    expect(await getPdfBranding(context)).toMatchObject({
      accentColor: BRAND_COLOR,
      logoDataUri: expect.any(String),
    });
  });
});
