import { takePhotos, tapDiagram } from '../../scripts/support/capture-steps';
import { launchChromium } from '../../scripts/support/chromium';
import { enterPin, signAndUnlock } from '../../scripts/support/hand-over-steps';
import { fillField, getControl, openPreview, pressControls } from '../../scripts/support/preview-page';
import { buildPreview, servePreview } from '../../scripts/support/preview-server';

const CODE_PATTERN = /^[A-Z2-7]{5}-[A-Z2-7]{5}$/;

let browser;
let server;
let page;
let reportHtml;
let invoiceHtml;

function getVisibleText(text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().textContent();
}

async function bookQuotedJob() {
  await pressControls(page, 'Customers', 'Add customer');
  await fillField(page, 'Name', 'Dana Reyes');
  await fillField(page, 'Phone', '512 555 0110');
  await fillField(page, 'Address', '418 Alder Street, Austin');
  await pressControls(page, 'Save', 'Add vehicle');
  await fillField(page, 'Make', 'Ford');
  await fillField(page, 'Model', 'F-150');
  await pressControls(page, 'Truck', 'Save', 'New quote', 'Full detail', 'Pet hair removal');
  await fillField(page, 'Travel fee', '15');
  await pressControls(page, 'Mark approved', 'Book', 'Date');
  await fillField(page, 'Date picker', '2027-01-07');
  await pressControls(page, 'Time');
  await fillField(page, 'Time picker', '13:30');
  await pressControls(page, 'Book');
}

async function checkInVehicle() {
  await pressControls(page, 'On my way', 'Start check-in');
  await fillField(page, 'Odometer (miles)', '48,210');
  await pressControls(page, 'Take photos');
  await takePhotos(page, 1, 8);
  await pressControls(page, 'Next');
  await tapDiagram(page, 0.15, 0.38);
  await pressControls(page, 'Scratch', 'Close-up', 'Take photo', 'Done', 'Next', 'Hand to customer');
  await enterPin(page);
  await enterPin(page);
  await signAndUnlock(page);
}

async function handBackVehicle() {
  await pressControls(page, 'Start hand-back');
  await takePhotos(page, 1, 8);
  await pressControls(page, 'Hand to customer');
  await signAndUnlock(page);
  await pressControls(page, 'Send PDF', 'Share or save');
}

async function collectPayment() {
  await pressControls(page, 'Collect payment', 'Record payment', 'Cash');
  await fillField(page, 'Amount', '100');
  await pressControls(page, 'Save payment', 'Record payment', 'Zelle', 'Save payment');
  await pressControls(page, 'Share PDF', 'Share or save');
}

beforeAll(async () => {
  buildPreview();
  server = await servePreview();
  browser = await launchChromium();
  page = await openPreview(browser, server.url, { data: 'empty' });

  await bookQuotedJob();
  await checkInVehicle();
  await handBackVehicle();
  await page.waitForFunction('curbshine.fakes.sharing.sharedFiles.length === 1');
  await collectPayment();
  await page.waitForFunction('curbshine.fakes.sharing.sharedFiles.length === 2');
  [reportHtml, invoiceHtml] = await page.evaluate('curbshine.fakes.printing.printedHtml');
});

beforeEach(() => page.reload());

afterAll(async () => {
  await browser?.close();
  server?.close();
});

test('lists the job as paid on Today after a restart', async () => {
  await getControl(page, 'Expected today, $195.00').waitFor();

  expect(await getVisibleText('Paid')).toBe('Paid');
});

test('verifies the report after a restart, with the code of the shared PDF', async () => {
  await pressControls(page, '1:30 PM · Dana Reyes', 'Handed back');
  await getVisibleText('Unchanged since it was signed');

  expect(reportHtml).toContain(await getVisibleText(CODE_PATTERN));
});

test('shares a report with 16 angle photos, a close-up and two signatures', () => {
  expect(reportHtml.match(/data:image\/jpeg/g)).toHaveLength(17);
  expect(reportHtml.match(/data:image\/svg/g)).toHaveLength(2);
});

test('shares a receipt with both payments', () => {
  expect(invoiceHtml).toMatch(/Receipt.*Cash.*\$100\.00.*Zelle.*\$95\.00/s);
});
