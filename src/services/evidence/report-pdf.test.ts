import { DEFAULT_WAIVER_TEXT, NOT_LEGAL_ADVICE_TEXT } from '@/constants/legal-text';
import { updateRecord } from '@/db/records';
import { updateSettings } from '@/db/repositories/settings-repository';
import { customers } from '@/db/schema/customer-tables';
import { getLogoPath } from '@/domain/file-paths';
import { formatVerificationCode } from '@/domain/verification-code';
import { addMark } from '@/services/capture/marks';
import { saveChecklist } from '@/services/capture/save-checklist';
import { encodeFakeImage } from '@dev/fakes/fake-images';
import { insertTestCustomer, insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { getSignedFileUri, insertTestSignedReport, signTestReport } from '@tests/support/evidence-builders';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';
import { setTimeZone } from '@tests/support/time-zone';

import { addAddendum } from './add-addendum';
import { createReportMessage } from './report-message';

let context;

async function printHtml(reportId) {
  const { file } = await createReportMessage(context, { reportId });

  return (await context.platform.files.readText(file.uri)).replace(/\s+/g, ' ');
}

function listEmbeddedPhotos(html) {
  return [...html.matchAll(/data:image\/jpeg;base64,([^"]+)/g)].map(([, base64]) => JSON.parse(atob(base64)));
}

describe('a completed report', () => {
  let report;
  let html;

  beforeAll(async () => {
    context = await createTestContext();
    await updateSettings(context.database, { businessName: 'Bluebonnet Mobile Detailing' });
    report = await insertTestSignedReport(context, { markCount: 1 });
    context.platform.clock.now = new Date(2027, 0, 28, 16, 15).getTime();
    await addAddendum(context.database, report.id, 'Customer called');
    html = await printHtml(report.id);
  });

  test.each([
    ['the business', 'Bluebonnet Mobile Detailing'],
    ['the vehicle', '2021 Ford F-150'],
    ['the odometer', '48,210 mi'],
    ['the checklist note', 'Sunglasses in the console'],
    ['the numbered diagram', '>1</text>'],
    ['the mark', 'Scratch on the left front door'],
    ['the mark’s note', 'Note for mark 1'],
    ['the waiver', DEFAULT_WAIVER_TEXT],
    ['the addendum', 'Customer called'],
    ['the addendum’s date', 'Jan 28, 2027, 4:15 PM'],
    ['the legal statement', NOT_LEGAL_ADVICE_TEXT],
  ])('prints %s', (_description, expectedText) => {
    expect(html).toContain(expectedText);
  });

  test.each(['checkIn', 'handBack'])('prints the code of the %s', (phase) => {
    expect(html).toContain(formatVerificationCode(report[phase].code));
  });

  test('embeds both signatures', () => {
    expect(html.match(/data:image\/svg\+xml;base64,/g)).toHaveLength(2);
  });

  test('embeds the close-up, then each before photo beside its after photo', () => {
    const captureNumbers = listEmbeddedPhotos(html).map(({ content }) =>
      Number(content.replace('photo ', '')),
    );

    expect(captureNumbers).toEqual([9, 1, 10, 2, 11, 3, 12, 4, 13, 5, 14, 6, 15, 7, 16, 8, 17]);
  });

  test('resizes the photos', () => {
    expect(listEmbeddedPhotos(html)[0]).toMatchObject({ width: 750, height: 1000 });
  });

  test('refers to no local file', () => {
    expect(html).not.toContain('file://');
  });

  test('leaves no resized copy in the cache', () => {
    const { files } = context.platform;

    expect(files.listFileUris(files.getCacheUri('library'))).toEqual([]);
  });
});

describe('any report', () => {
  beforeEach(async () => {
    context = await createTestContext();
  });

  test('escapes every text that a user typed', async () => {
    const { database } = context;
    const text = '<u>';
    await grantPaidTier(context);
    await updateSettings(database, { businessName: text, businessAddress: text, customWaiverText: text });
    const customer = await insertTestCustomer(database, { name: text, phone: text, email: text });
    const vehicle = await insertTestVehicle(database, {
      customerId: customer.id,
      make: text,
      color: text,
      plate: text,
      vin: text,
    });
    const job = await insertTestJob(database, { vehicleId: vehicle.id, address: text });
    const { id: reportId } = await insertTestDraft(context, { jobId: job.id });
    await saveChecklist(database, reportId, {
      personalItemsNote: text,
      hasWarningLights: true,
      warningLightsNote: text,
    });
    await addMark(database, { reportId, x: 0.5, y: 0.5, type: 'dent', note: text });
    await signTestReport(context, reportId, 'checkIn', { signer: { role: 'customer', name: text } });
    await addAddendum(database, reportId, text);

    expect(await printHtml(reportId)).not.toContain(text);
  });

  test('prints a blank odometer as not recorded, and an empty tank as 0%', async () => {
    const draft = await insertTestDraft(context);
    await saveChecklist(context.database, draft.id, { odometerMiles: null, fuelPercent: 0 });
    await signTestReport(context, draft.id, 'checkIn');

    expect(await printHtml(draft.id)).toMatch(/Odometer.*>Not recorded<.*Fuel or battery.*>0%</);
  });

  test('says that the customer was absent when the detailer signed', async () => {
    const draft = await insertTestDraft(context);
    await signTestReport(context, draft.id, 'checkIn', { signer: { role: 'detailer', name: 'Alex Moreno' } });

    expect(await printHtml(draft.id)).toContain('The customer was not present. Signed by the detailer.');
  });

  test('prints the same in another time zone', async () => {
    setTimeZone('America/Chicago');
    const report = await insertTestSignedReport(context, { markCount: 1 });
    const htmlAtSigning = await printHtml(report.id);

    setTimeZone('Pacific/Auckland');

    expect(await printHtml(report.id)).toBe(htmlAtSigning);
  });

  test('prints the same after the document directory moves', async () => {
    const report = await insertTestSignedReport(context);
    const htmlAtSigning = await printHtml(report.id);

    context.platform.files.relocateContainer('file:///container-after-update');

    expect(await printHtml(report.id)).toBe(htmlAtSigning);
  });

  test.each(['Check-in photo (Rear)', 'Close-up of mark 1', 'Check-in signature'])(
    'leaves out an altered file: %s',
    async (label) => {
      const report = await insertTestSignedReport(context, { state: 'checkedIn', markCount: 1 });
      await context.platform.files.writeBytes(
        getSignedFileUri(context, report.checkIn, label),
        Uint8Array.of(1),
      );

      expect((await printHtml(report.id)).match(/<img/g)).toHaveLength(9);
    },
  );

  test('names a missing photo', async () => {
    const report = await insertTestSignedReport(context);
    await context.platform.files.deleteFile(
      getSignedFileUri(context, report.handBack, 'Hand-back photo (Front)'),
    );

    expect(await printHtml(report.id)).toContain('Hand-back photo (Front) is missing');
  });

  test('shrinks a photo that exceeds its share of the size limit', async () => {
    const { camera } = context.platform;
    const detailedPhoto = new TextEncoder().encode(
      JSON.stringify({ width: 2000, height: 1500, content: 'x'.repeat(500_000) }),
    );
    const detailedPhotoUri = await camera.takePhoto(detailedPhoto);
    jest.spyOn(camera, 'takePhoto').mockResolvedValueOnce(detailedPhotoUri);
    const report = await insertTestSignedReport(context, { state: 'checkedIn' });

    const widths = listEmbeddedPhotos(await printHtml(report.id)).map(({ width }) => width);

    expect(widths.slice(0, 2)).toEqual([480, 750]);
  });

  test.each([
    ['checkedIn', 'Check-in report - Jan 7, 2027 - Dana Reyes.pdf'],
    ['completed', 'Condition report - Jan 7, 2027 - Dana Reyes.pdf'],
  ])('in state %s has the file name %s', async (state, expectedFileName) => {
    const report = await insertTestSignedReport(context, { state });

    expect((await createReportMessage(context, { reportId: report.id })).file.fileName).toBe(
      expectedFileName,
    );
  });

  test('is addressed to a phone number that was corrected after signing', async () => {
    const job = await insertTestJob(context.database);
    const report = await insertTestSignedReport(context, { jobId: job.id });
    await updateRecord(context.database, customers, job.customerId, { phone: '(512) 555-0199' });

    expect((await createReportMessage(context, { reportId: report.id })).recipient.phone).toBe(
      '(512) 555-0199',
    );
  });
});

test('embeds the logo, 16 photos and both signatures of a branded report as data URIs', async () => {
  context = await createTestContext();
  const { files } = context.platform;
  const logoFileId = context.database.createId();
  const logoBytes = encodeFakeImage({ width: 600, height: 200, content: 'logo' });
  await files.writeBytes(files.getDocumentUri(getLogoPath(logoFileId)), logoBytes);
  await updateSettings(context.database, { logoFileId });
  await grantPaidTier(context);
  const report = await insertTestSignedReport(context);

  const html = await printHtml(report.id);

  const imageSchemes = [...html.matchAll(/ src="(\w+):/g)].map(([, scheme]) => scheme);
  expect(imageSchemes).toEqual(Array(19).fill('data'));
});
