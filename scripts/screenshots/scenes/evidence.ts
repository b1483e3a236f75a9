import type { Page } from 'playwright-core';

import { ANGLES } from '@/domain/report';
import { getDemoId } from '@dev/demo/demo-ids';

import { fillField, openRoute, pressControls } from '../../support/preview-page';
import type { Scene } from '../scene';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

/** Deletes the completed report's first photo and overwrites its first close-up. */
function damagePhotos(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { files } = window.curbshine.fakes;
    const uris = files.listFileUris(files.getDocumentUri('photos'));

    await files.deleteFile(uris[0] ?? '');
    await files.writeBytes(uris[8] ?? '', await files.readBytes(uris[1] ?? ''));
  });
}

export const scenes: Scene[] = [
  {
    name: 'evidence',
    data: 'demo',
    async run({ page, captureScreen }) {
      const reportId = getDemoId('report', 'dana-past');

      await openRoute(page, 'Report', { reportId });
      await captureScreen('report');
      await scrollToHeading(page, 'Marks');
      await captureScreen('marks');
      await scrollToHeading(page, 'Customer and vehicle');
      await captureScreen('signatures');
      await pressControls(page, 'Show all 16');
      await scrollToHeading(page, 'Before and after');
      await captureScreen('photos');

      await pressControls(page, 'Left side · Before');
      await captureScreen('viewer');
      await pressControls(page, 'Zoom in');
      await captureScreen('viewer-zoomed');
      await pressControls(page, 'Close photo', 'Share PDF');
      await captureScreen('send');
      await pressControls(page, 'Not now', 'Add addendum');
      await captureScreen('addendum');
      await pressControls(page, 'Back', 'Back');

      await openRoute(page, 'Report', { reportId: getDemoId('report', 'shah-today') });
      await captureScreen('checked-in');
      await pressControls(page, 'Back');

      await damagePhotos(page);
      await openRoute(page, 'Report', { reportId });
      await captureScreen('altered');

      await openRoute(page, 'FindReport');
      await fillField(page, 'Code', 'k7q2m xd4ta');
      await pressControls(page, 'Find report');
      await captureScreen('find');
    },
  },
  {
    name: 'evidence-review',
    data: 'demo',
    async run({ page, captureScreen }) {
      await openRoute(page, 'HandBack', { jobId: getDemoId('job', 'shah-today') });
      for (const angle of ANGLES) {
        await page.getByText(`· ${angle} of 8`).waitFor();
        await pressControls(page, 'Take photo');
      }

      await pressControls(page, 'Hand to customer');
      await captureScreen('hand-back');
      await scrollToHeading(page, 'What you confirm');
      await captureScreen('statement');
      await pressControls(page, 'Left side · After');
      await captureScreen('photo');
    },
  },
];
