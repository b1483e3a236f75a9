import type { Page } from 'playwright-core';

import { fillField, openRoute, pressControls } from '../../support/preview-page';
import type { Scene } from '../scene';

const PASSWORD = 'correct horse';
const TASK_TIMEOUT_MS = 120_000;

function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).last().waitFor({ timeout: TASK_TIMEOUT_MS });
}

/** Makes the file picker return the first `byteCount` bytes of the backup that was shared. */
function offerSharedBackup(page: Page, byteCount?: number): Promise<void> {
  return page.evaluate(async (length) => {
    const { files, pickers, sharing } = window.curbshine.fakes;
    const [backup] = sharing.sharedFiles;
    if (!backup) throw new Error('sharedFiles is empty');

    pickers.nextFile = {
      name: backup.fileName,
      bytes: (await files.readBytes(backup.uri)).subarray(0, length),
    };
  }, byteCount);
}

export const scenes: Scene[] = [
  {
    name: 'backup',
    data: 'demo',
    async run({ page, captureScreen }) {
      await openRoute(page, 'Backup');
      await captureScreen('export');
      await pressControls(page, 'Protect with a password');
      await fillField(page, 'Password', PASSWORD);
      await fillField(page, 'Repeat password', 'correct');
      await pressControls(page, 'Share file');
      await captureScreen('export-password');

      await fillField(page, 'Repeat password', PASSWORD);
      await pressControls(page, 'Share file');
      await captureScreen('export-progress');
      await waitForText(page, 'Did the backup save?');
      await pressControls(page, 'Yes, it saved');
      await waitForText(page, 'Backup saved');
      await captureScreen('export-saved');
      await pressControls(page, 'Done');

      await openRoute(page, 'RestoreBackup');
      await offerSharedBackup(page, 5000);
      await pressControls(page, 'Choose file');
      await waitForText(page, 'Locked backup');
      await fillField(page, 'Password', 'wrong horse');
      await pressControls(page, 'Unlock');
      await waitForText(page, /doesn’t open/);
      await captureScreen('restore-wrong-password');

      await offerSharedBackup(page, 20);
      await pressControls(page, 'Change file');
      await waitForText(page, /incomplete/);
      await captureScreen('restore-error');

      await offerSharedBackup(page);
      await pressControls(page, 'Choose file');
      await fillField(page, 'Password', PASSWORD);
      await pressControls(page, 'Unlock');
      await waitForText(page, 'In this file');
      await captureScreen('restore-preview');
      await pressControls(page, 'Restore');
      await waitForText(page, 'Backup restored');
      await captureScreen('restore-done');
    },
  },
  {
    name: 'backup-sync',
    data: 'empty',
    async run({ page, captureScreen }) {
      await openRoute(page, 'Sync');
      await captureScreen('off');
      await pressControls(page, 'Choose folder');
      await waitForText(page, /^Today, /);
      await captureScreen('on');

      await page.evaluate(() => {
        window.curbshine.fakes.directories.hasAccess = false;
      });
      await pressControls(page, 'Sync now');
      await waitForText(page, /Can’t open the folder/);
      await captureScreen('problem');

      await pressControls(page, 'Receive changes');
      await captureScreen('receive');
    },
  },
];
