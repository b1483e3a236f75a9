import { act, screen } from '@testing-library/react-native';

import { exportTestBackup } from '@tests/support/archive-helpers';
import { insertTestCustomer } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { fillField, flushUpdates, openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';

const DAY_MS = 86_400_000;

function listSavedFileNames({ platform }) {
  return [...platform.directories.contentsByReference.values()].flatMap((contents) => [...contents.keys()]);
}

describe('export', () => {
  /** Starts an export that waits, before its first write, until the returned function is called. */
  async function startPausedExport() {
    const context = await renderApp();
    const { files } = context.platform;
    const openWriter = files.openWriter.bind(files);
    let resolvePause;
    files.openWriter = (uri) =>
      new Promise((resolve) => (resolvePause = resolve)).then(() => openWriter(uri));

    await openRoute('Backup');
    await pressControls('Save to folder');

    async function resumeExport() {
      await act(async () => resolvePause());
      await flushUpdates();
    }
    return { context, resumeExport };
  }

  test('saves a dated zip to a picked directory', async () => {
    const context = await renderApp();
    await openRoute('Backup');

    await pressControls('Save to folder');

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
    expect(listSavedFileNames(context)).toEqual(['Curbshine backup 2027-01-07 09-00-00.zip']);
  });

  test.each([
    ['Yes, it saved', 'Last backup: Today, 9:00 AM'],
    ['No', 'No backup yet'],
  ])('after sharing and answering "%s", Settings shows "%s"', async (answer, expectedText) => {
    await renderApp();

    await pressControls('Settings', 'Back up', 'Share file', answer, 'Back');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['short', 'short', 'Use at least 8 characters'],
    ['correct horse', 'correct house', 'The two passwords don’t match'],
  ])('refuses the passwords "%s" and "%s"', async (password, confirmation, expectedError) => {
    const context = await renderApp();
    await openRoute('Backup');
    await pressControls('Protect with a password');
    await fillField('Password', password);
    await fillField('Repeat password', confirmation);

    await pressControls('Save to folder');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(listSavedFileNames(context)).toEqual([]);
  });

  test('deletes the file of an unsaved attempt before the next one', async () => {
    const { files } = (await renderApp()).platform;
    await openRoute('Backup');

    await pressControls('Share file', 'No', 'Share file', 'No');

    expect(files.listFileUris(files.getCacheUri('outgoing'))).toHaveLength(1);
  });

  test('shows progress and keeps the screen awake until it ends', async () => {
    const { context, resumeExport } = await startPausedExport();
    expect(screen.getByRole('progressbar', { name: 'Copying records and photos' })).toBeOnTheScreen();
    expect(context.platform.lifecycle.wakeLockCount).toBe(1);

    await resumeExport();

    expect(context.platform.lifecycle.wakeLockCount).toBe(0);
  });

  test.each([[['Stop']], [['Back', 'Stop and leave']]])('saves nothing after pressing %j', async (labels) => {
    const { context, resumeExport } = await startPausedExport();

    await pressControls(...labels);
    await resumeExport();

    expect(screen.queryByRole('progressbar', { name: 'Copying records and photos' })).toBeNull();
    expect(listSavedFileNames(context)).toEqual([]);
  });

  test('is suggested on Today until week-old work is backed up', async () => {
    const context = await createTestContext();
    await insertTestCustomer(context.database);
    context.platform.clock.now += 8 * DAY_MS;
    await renderApp(context);

    await pressControls('Time to back up', 'Save to folder', 'Done');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(screen.queryByText('Time to back up')).toBeNull();
  });
});

describe('import', () => {
  async function pickFile(bytes: Uint8Array) {
    const context = await renderApp();
    context.platform.pickers.nextFile = { name: 'backup.zip', bytes };
    await openRoute('RestoreBackup');
    await pressControls('Choose file');

    return context;
  }

  test('shows what the file holds before restoring it', async () => {
    const source = await createTestContext();
    await insertTestSignedReport(source);

    await pickFile(await exportTestBackup(source));

    expect(await screen.findByLabelText('Signed reports, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos, 16')).toBeOnTheScreen();
  });

  test('says why a file is refused', async () => {
    await pickFile(new TextEncoder().encode('name,phone'));

    expect(await screen.findByText(/This isn’t a Curbshine backup/)).toBeOnTheScreen();
  });

  test('deletes its copy of the file when the screen closes', async () => {
    const { platform } = await pickFile(await exportTestBackup(await createTestContext()));

    await pressControls('Back');

    expect(platform.files.listFileUris(platform.files.getCacheUri('library'))).toEqual([]);
  });

  test('deletes the files of an interrupted import at the next launch', async () => {
    const context = await createTestContext();
    const { files } = context.platform;
    await files.writeBytes(files.getCacheUri('temporary/staging/photo.jpg'), Uint8Array.of(1));

    await renderApp(context);

    expect(files.listFileUris(files.getCacheUri('temporary'))).toEqual([]);
  });
});
