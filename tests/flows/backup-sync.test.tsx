import { act, screen } from '@testing-library/react-native';

import { SYNC_DELAY_MS } from '@/hooks/use-auto-sync';
import { navigationRef } from '@/navigation/navigation-ref';
import { startHandOver } from '@/services/hand-over/hand-over-session';
import { readAllRecords } from '@tests/support/archive-helpers';
import { insertTestCustomer, insertTestJob } from '@tests/support/builders';
import { insertTestPin } from '@tests/support/hand-over-steps';
import { insertTestInvoice } from '@tests/support/invoice-builders';
import { advanceTime, flushUpdates, openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { insertTestDraft } from '@tests/support/report-builders';
import { createDevicePair, syncDevices } from '@tests/support/sync-helpers';
import { createTestContext } from '@tests/support/test-context';

const DAY_MS = 86_400_000;

async function sendCustomerFrom(device) {
  await insertTestCustomer(device.database, { name: 'Sam Ortiz' });
  await syncDevices(device);
}

async function listCustomerNames(device) {
  return (await readAllRecords(device)).customers.map((customer) => customer.name);
}

async function enterForeground({ platform }) {
  await act(async () => platform.lifecycle.enterForeground());
  await flushUpdates();
}

test('syncs once the switch has picked a directory, and shows the time in Settings', async () => {
  await renderApp();

  await pressControls('Settings', 'Sync', 'Sync automatically', 'Back');

  expect(await screen.findByText('Last synced: Today, 9:00 AM')).toBeOnTheScreen();
});

test('stays off when the picker is cancelled', async () => {
  const { platform } = await renderApp();
  platform.directories.nextDirectory = null;
  await openRoute('Sync');

  await pressControls('Sync automatically');

  expect(screen.getByRole('switch', { name: 'Sync automatically' })).not.toBeChecked();
});

test('syncs at launch', async () => {
  const { phone, tablet } = await createDevicePair();
  await sendCustomerFrom(tablet);

  await renderApp(phone);

  expect(await listCustomerNames(phone)).toEqual(['Sam Ortiz']);
});

test('shows merged records on the open screen after returning to the foreground', async () => {
  const { phone, tablet } = await createDevicePair();
  await renderApp(phone);
  await pressControls('Customers');
  await sendCustomerFrom(tablet);

  await enterForeground(phone);

  expect(await screen.findByText('Sam Ortiz')).toBeOnTheScreen();
});

test('syncs shortly after a change', async () => {
  const { phone, tablet } = await createDevicePair();
  await renderApp(phone);
  await insertTestCustomer(phone.database);

  await advanceTime(phone, SYNC_DELAY_MS);

  await syncDevices(tablet);
  expect(await listCustomerNames(tablet)).toEqual(['Dana Reyes']);
});

test('syncs on "Sync now"', async () => {
  const { phone, tablet } = await createDevicePair();
  await renderApp(phone);
  await openRoute('Sync');
  await sendCustomerFrom(tablet);

  await pressControls('Sync now');

  expect(await listCustomerNames(phone)).toEqual(['Sam Ortiz']);
});

test('does not sync once it is turned off', async () => {
  const { phone, tablet } = await createDevicePair();
  await renderApp(phone);
  await openRoute('Sync');
  await pressControls('Sync automatically');
  await sendCustomerFrom(tablet);

  await enterForeground(phone);

  expect(await listCustomerNames(phone)).toEqual([]);
});

test('postpones a sync until the check-in wizard closes', async () => {
  const { phone, tablet } = await createDevicePair();
  const job = await insertTestJob(phone.database);
  await renderApp(phone);
  await openRoute('CheckIn', { jobId: job.id });
  await sendCustomerFrom(tablet);

  await enterForeground(phone);
  await advanceTime(phone, SYNC_DELAY_MS);
  expect(await listCustomerNames(phone)).not.toContain('Sam Ortiz');

  act(() => navigationRef.goBack());
  await advanceTime(phone, SYNC_DELAY_MS);
  expect(await listCustomerNames(phone)).toContain('Sam Ortiz');
});

test('does not sync during hand-over', async () => {
  const { phone, tablet } = await createDevicePair();
  const { id: reportId, jobId } = await insertTestDraft(phone);
  await insertTestPin(phone);
  await startHandOver(phone.database, { kind: 'report', jobId, reportId, phase: 'checkIn' });
  await sendCustomerFrom(tablet);

  await renderApp(phone);
  await advanceTime(phone, SYNC_DELAY_MS);

  expect(await listCustomerNames(phone)).not.toContain('Sam Ortiz');
});

test('asks for the directory again when access has ended, and then writes nothing twice', async () => {
  const { phone, directory } = await createDevicePair();
  await sendCustomerFrom(phone);
  phone.platform.directories.hasAccess = false;
  await renderApp(phone);
  await pressControls('Settings');
  expect(await screen.findByText('Can’t open the folder')).toBeOnTheScreen();

  await pressControls('Sync', 'Choose folder again');

  expect(screen.queryByText(/Can’t open the folder/)).toBeNull();
  expect(directory.size).toBe(1);
});

test('names the clock of a device that is a day ahead', async () => {
  const { phone, tablet } = await createDevicePair();
  tablet.platform.clock.now += DAY_MS;
  await sendCustomerFrom(tablet);

  await renderApp(phone);
  await openRoute('Sync');

  expect(await screen.findByText(/clock is about 1 day ahead/)).toBeOnTheScreen();
});

test('reports an invoice number that both devices issued before they met', async () => {
  const { phone, tablet } = await createDevicePair();
  for (const { database } of [phone, tablet]) await insertTestInvoice(database);
  await syncDevices(tablet);

  await renderApp(phone);
  await openRoute('Sync');

  expect(await screen.findByText('1001')).toBeOnTheScreen();
});

test('carries changes to another device through the share sheet', async () => {
  const phone = await createTestContext();
  await insertTestCustomer(phone.database);
  await renderApp(phone);
  await openRoute('Sync');
  await pressControls('Send changes', 'Only what’s new', 'Yes, it sent');
  const [{ uri, fileName }] = phone.platform.sharing.sharedFiles;
  screen.unmount();

  const tablet = await renderApp();
  tablet.platform.pickers.nextFile = { name: fileName, bytes: await phone.platform.files.readBytes(uri) };
  await openRoute('Sync');
  await pressControls('Receive changes', 'Choose file', 'Add changes');

  expect(await listCustomerNames(tablet)).toEqual(['Dana Reyes']);
});
