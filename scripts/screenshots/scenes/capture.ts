import { getDemoId } from '@dev/demo/demo-ids';

import { movePointerTo, takePhotos, tapDiagram } from '../../support/capture-steps';
import { fillField, getControl, openRoute, pressControls } from '../../support/preview-page';
import type { Scene, SceneContext } from '../scene';

const MIN_TABLET_WIDTH = 700;

/** Captures the screen, and on a tablet its landscape layout too. */
async function captureOrientations({ page, captureScreen }: SceneContext, name: string): Promise<void> {
  await captureScreen(name);

  const size = page.viewportSize();
  if (!size || size.width < MIN_TABLET_WIDTH) return;

  await page.setViewportSize({ width: size.height, height: size.width });
  await captureScreen(`${name}-landscape`);
  await page.setViewportSize(size);
}

async function markDamage(context: SceneContext): Promise<void> {
  const { page, captureScreen } = context;

  await captureScreen('07-diagram-empty');
  await tapDiagram(page, 0.15, 0.38);
  await captureOrientations(context, '08-damage-type');
  await pressControls(page, 'Scratch');
  await captureScreen('09-mark-new');
  await pressControls(page, 'Close-up', 'Zoom');
  await captureScreen('10-closeup');
  await pressControls(page, 'Take photo', 'Dictate');
  await captureScreen('11-mark-dictating');
  await pressControls(page, 'Stop dictating', 'Done');

  await tapDiagram(page, 0.54, 0.14);
  await pressControls(page, 'Curb rash', 'Done');
  await movePointerTo(page, 0.54, 0.14);
  await page.mouse.down();
  await movePointerTo(page, 0.92, 0.77);
  await page.mouse.up();
  await page.getByText('Curb rash on the right rear wheel').waitFor();
  await captureOrientations(context, '12-diagram');
}

export const scenes: Scene[] = [
  {
    name: 'capture-check-in',
    data: 'demo',
    async run(context) {
      const { page, captureScreen } = context;

      await openRoute(page, 'Job', { jobId: getDemoId('job', 'dana-today') });
      await pressControls(page, 'Start check-in');
      await getControl(page, 'Take photos').waitFor();
      await captureScreen('01-checklist');
      await pressControls(page, 'Yes');
      await fillField(page, 'Which lights?', 'Tire pressure');
      await fillField(page, 'Odometer (miles)', '48,210');
      await fillField(page, 'Fuel or battery (%)', '175');
      await pressControls(page, 'Take photos');
      await captureScreen('02-checklist-error');
      await fillField(page, 'Fuel or battery (%)', '75');
      await pressControls(page, 'Take photos');

      await captureScreen('03-camera-first');
      await takePhotos(page, 1, 3);
      await captureOrientations(context, '04-camera');
      await pressControls(page, 'Retake');
      await captureScreen('05-retake');
      await pressControls(page, 'Retake 1 photo');
      await takePhotos(page, 3, 8);
      await captureOrientations(context, '06-photos');
      await pressControls(page, 'Next');

      await markDamage(context);
      await pressControls(page, 'Next');
      await captureScreen('13-review');
      await pressControls(page, 'Hand to customer');
      await getControl(page, 'Unlock').waitFor();
      await captureScreen('14-customer-review');
      await pressControls(page, 'Looks right — sign');
      await captureScreen('15-signature');
    },
  },
  {
    name: 'capture-hand-back',
    data: 'demo',
    async run(context) {
      const { page, captureScreen } = context;

      await openRoute(page, 'HandBack', { jobId: getDemoId('job', 'shah-today') });
      await takePhotos(page, 1, 2);
      await captureOrientations(context, '1-camera');
      await takePhotos(page, 3, 8);
      await captureScreen('2-photos');

      await page.evaluate(() => {
        window.curbshine.fakes.camera.isPermissionGranted = false;
      });
      await pressControls(page, 'Front', 'Retake 1 photo');
      await captureScreen('3-permission');
    },
  },
];
