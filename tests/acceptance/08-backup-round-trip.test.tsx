import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/db/repositories/settings-repository';
import { getLogoPath } from '@/domain/file-paths';
import { addAddendum } from '@/services/evidence/add-addendum';
import { verifyReport } from '@/services/evidence/verify-report';
import { storeFiles } from '@/services/files/file-store';
import { readAllData } from '@tests/support/archive-helpers';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { fillField, pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';

const PASSWORD = 'correct horse';

async function createBusiness() {
  const context = await createTestContext();
  const { database } = context;

  const report = await insertTestSignedReport(context, { markCount: 2 });
  await addAddendum(database, report.id, 'Customer called about the door.');
  await insertTestPayment(database, (await insertTestInvoice(database, { jobId: report.jobId })).id, 10_000);

  const logoFileId = database.createId();
  const logo = {
    id: logoFileId,
    path: getLogoPath(logoFileId),
    bytes: Uint8Array.of(0x50, 0x4b, 7, 8, 0, 255),
  };
  await storeFiles(context, [logo], (transaction) => updateSettings(transaction, { logoFileId }));

  return { context, reportId: report.id };
}

/** Exports with a password, then picks that file on an empty install. */
async function exportAndWipe() {
  const { context, reportId } = await createBusiness();
  await renderApp(context);
  await pressControls('Settings', 'Back up', 'Protect with a password');
  await fillField('Password', PASSWORD);
  await fillField('Repeat password', PASSWORD);
  await pressControls('Share file', 'Yes, it saved');

  const [{ uri, fileName }] = context.platform.sharing.sharedFiles;
  const originalData = await readAllData(context);
  screen.unmount();

  const emptyInstall = await renderApp();
  emptyInstall.platform.pickers.nextFile = {
    name: fileName,
    bytes: await context.platform.files.readBytes(uri),
  };
  await pressControls('Settings', 'Restore a backup', 'Choose file');

  return { emptyInstall, originalData, reportId };
}

async function enterPassword(password: string) {
  await fillField('Password', password);
  await pressControls('Unlock');
}

test('shows an error and changes nothing with a wrong password', async () => {
  const { emptyInstall } = await exportAndWipe();

  await enterPassword('wrong horse');

  expect(await screen.findByText('That password doesn’t open this backup.')).toBeOnTheScreen();
  expect(await readAllData(emptyInstall)).toEqual(await readAllData(await createTestContext()));
});

test('restores every record and file, with valid verification codes, once the password is correct', async () => {
  const { emptyInstall, originalData, reportId } = await exportAndWipe();
  await enterPassword('wrong horse');

  await enterPassword(PASSWORD);
  await pressControls('Restore');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  // 18 photos with their thumbnails, 2 signatures and the logo.
  expect(Object.keys(originalData.files)).toHaveLength(39);
  expect(await readAllData(emptyInstall)).toEqual(originalData);
  expect(await verifyReport(emptyInstall, { reportId })).toEqual([]);
});
