import { mkdirSync, writeFileSync } from 'node:fs';

import { NOT_LEGAL_ADVICE_TEXT } from '@/constants/legal-text';
import { updateSettings } from '@/db/repositories/settings-repository';
import { formatVerificationCode } from '@/domain/verification-code';
import { addAddendum } from '@/services/evidence/add-addendum';
import { renderReportHtml } from '@/services/evidence/report-pdf';
import { getSignedReport } from '@/services/evidence/signed-report';
import { listSnapshotFiles } from '@/services/evidence/snapshot-validation';
import { insertTestCustomer, insertTestJob } from '@tests/support/builders';
import { createChromiumImages, renderNoisyPhoto } from '@tests/support/chromium-images';
import { insertConflictingSnapshot, insertTestSignedReport } from '@tests/support/evidence-builders';
import { printWithChromium } from '@tests/support/print-with-chromium';
import { createTestContext } from '@tests/support/test-context';

import { launchChromium } from '../../scripts/support/chromium';

const OUTPUT_DIRECTORY = 'screenshots/pdf';
const CUSTOMER_NAME = '<b>Nguyễn</b> & 测试';
const LONG_TEXT =
  `Тест اختبار ${'The customer called about the left door. '.repeat(50)}`.slice(0, 1996) + ' END';
const LANDSCAPE_PHOTO = { width: 800, height: 600, noiseOpacity: 0.02 };
const PORTRAIT_PHOTO = { width: 600, height: 800, noiseOpacity: 0.02 };
const DETAILED_PHOTO = { width: 2048, height: 1536, noiseOpacity: 0.5 };

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

afterAll(() => browser.close());

/** Signs a report whose photos are real JPEG files. */
async function createReport({ photoOptions, ...reportOptions }) {
  const context = await createTestContext();
  const { database, platform } = context;
  let photoCount = 0;

  platform.images = createChromiumImages(page, platform.files);
  platform.camera.takePhoto = async () => {
    const photoName = `before-${(photoCount % 8) + 1}`;
    photoCount += 1;
    return platform.files.writeCacheFile(
      'jpg',
      await renderNoisyPhoto(page, photoName, { ...photoOptions, seed: photoCount }),
    );
  };

  await updateSettings(database, {
    businessName: 'Bluebonnet Mobile Detailing',
    businessPhone: '(512) 555-0100',
  });
  const customer = await insertTestCustomer(database, { name: CUSTOMER_NAME });
  const job = await insertTestJob(database, { customerId: customer.id });

  return { context, report: await insertTestSignedReport(context, { ...reportOptions, jobId: job.id }) };
}

/** Also saves the PDF as `fileName`, for inspection. */
async function printReport(context, reportId, fileName) {
  const printed = await printWithChromium(
    await renderReportHtml(context, await getSignedReport(context, { reportId })),
    { dotsPerInch: 24 },
  );

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, printed.pdf);
  return printed;
}

/** A photo that is split by a page break is drawn on both pages, and so is counted twice. */
function countDrawnPhotos({ pages }) {
  return pages.reduce((total, { imageCount }) => total + imageCount, 0);
}

describe.each([
  ['landscape', LANDSCAPE_PHOTO],
  ['portrait', PORTRAIT_PHOTO],
])('a report with 16 %s photos, 12 marks and a 2,000-character addendum', (orientation, photoOptions) => {
  let printed;
  let report;

  beforeAll(async () => {
    const fixture = await createReport({ photoOptions, markCount: 12 });
    report = fixture.report;
    await addAddendum(fixture.context.database, report.id, LONG_TEXT);
    printed = await printReport(fixture.context, report.id, `report-${orientation}.pdf`);
  });

  test('draws each of the 28 photos on exactly one page', () => {
    expect(countDrawnPhotos(printed)).toBe(28);
  });

  test('keeps each before photo on the page of its after photo', () => {
    const countPerPage = (pattern) => printed.pages.map(({ text }) => text.match(pattern)?.length ?? 0);

    expect(countPerPage(/· Before/g)).toEqual(countPerPage(/· After/g));
  });

  test('has no blank page', () => {
    const blankPages = printed.pages.filter(
      ({ text }) => text.replace('Made with Curbshine', '').trim() === '',
    );

    expect(blankPages).toEqual([]);
  });

  test('keeps both signatures whole on the page of the waiver', () => {
    const { text } = printed.pages.find((candidate) => candidate.text.includes('Waiver and signatures'));

    expect(text).toMatch(/Check-in signature\s+Hand-back signature\s+Dana Reyes\s+Dana Reyes/);
  });

  test('prints the markup in the customer name as text', () => {
    expect(printed.pages[0].text.replace(/ +/g, ' ')).toContain(CUSTOMER_NAME);
  });

  test('has a glyph for each Cyrillic and Arabic character', () => {
    expect([...printed.text.normalize('NFKC')]).toEqual(expect.arrayContaining([...'Тестاختبار']));
  });

  test('prints both codes on the first page', () => {
    expect(printed.pages[0].text).toContain(formatVerificationCode(report.checkIn.code));
    expect(printed.pages[0].text).toContain(formatVerificationCode(report.handBack.code));
  });

  test('ends with the whole addendum and the legal statement', () => {
    expect(printed.pages.at(-1).text.replace(/\s+/g, ' ')).toContain(`END ${NOT_LEGAL_ADVICE_TEXT}`);
  });
});

test('is at most 3 MB with 22 photos of camera-like detail', async () => {
  const { context, report } = await createReport({ photoOptions: DETAILED_PHOTO, markCount: 6 });
  const { files } = context.platform;
  const [storedPhoto] = listSnapshotFiles(report.checkIn);

  const printed = await printReport(context, report.id, 'report-detailed.pdf');

  expect(await files.getByteSize(files.getDocumentUri(storedPhoto.path))).toBeGreaterThan(600_000);
  expect(countDrawnPhotos(printed)).toBe(22);
  expect(printed.pdf.length).toBeLessThanOrEqual(3_000_000);
});

test('ends a report without addenda on the page of its signatures', async () => {
  const { context, report } = await createReport({ photoOptions: LANDSCAPE_PHOTO, markCount: 3 });

  const printed = await printReport(context, report.id, 'report-typical.pdf');

  expect(printed.pages.at(-1).text).toContain('Hand-back signature');
});

test('splits no photo when the notes and the waiver are very long', async () => {
  const { context, report } = await createReport({
    photoOptions: PORTRAIT_PHOTO,
    state: 'checkedIn',
    markCount: 3,
  });
  await insertConflictingSnapshot(context, report.checkIn, {
    signedAt: report.checkIn.signedAt - 1,
    waiverText: LONG_TEXT.repeat(4),
    marks: JSON.parse(report.checkIn.content).marks.map((mark) => ({ ...mark, note: LONG_TEXT })),
  });

  const printed = await printReport(context, report.id, 'report-long-text.pdf');

  expect(printed.text.match(/END/g)).toHaveLength(7);
  expect(countDrawnPhotos(printed)).toBe(11);
});

test('leaves a replaced photo out of a check-in report', async () => {
  const { context, report } = await createReport({ photoOptions: LANDSCAPE_PHOTO, state: 'checkedIn' });
  const { files } = context.platform;
  const [frontUri, otherUri] = listSnapshotFiles(report.checkIn).map(({ path }) =>
    files.getDocumentUri(path),
  );
  await files.writeBytes(frontUri, await files.readBytes(otherUri));

  const printed = await printReport(context, report.id, 'report-altered.pdf');

  expect(countDrawnPhotos(printed)).toBe(7);
  expect(printed.pages[0].text).toContain('Check-in photo (Front) was altered');
});
