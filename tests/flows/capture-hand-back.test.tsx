import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { listJobReports } from '@/db/repositories/report-summary-repository';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestPin, signAndUnlock } from '@tests/support/hand-over-steps';
import { openRoute, pressControls, renderApp, restartApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';
import { takePhotos } from '@tests/support/wizard-actions';

const PHOTO_SIZES = { portrait: { width: 3024, height: 4032 }, landscape: { width: 4032, height: 3024 } };
const WINDOW_SIZES = { portrait: { width: 360, height: 640 }, landscape: { width: 1200, height: 600 } };

async function openHandBack(photoOrientation = 'portrait', windowOrientation = 'portrait') {
  Dimensions.set({ window: { ...WINDOW_SIZES[windowOrientation], scale: 2, fontScale: 1 } });
  const context = await createTestContext();
  context.platform.camera.photoSize = PHOTO_SIZES[photoOrientation];
  const { jobId } = await insertTestSignedReport(context, { state: 'checkedIn' });
  await renderApp(context);
  await openRoute('HandBack', { jobId });

  return { context, jobId };
}

// The viewfinder is 360 x 480 in the portrait window and 800 x 600 in the landscape one.
test.each([
  ['portrait', 'portrait', { width: 360, height: 480, left: 0, top: 0 }, '0deg'],
  ['landscape', 'portrait', { width: 480, height: 360, left: -60, top: 60 }, '90deg'],
  ['landscape', 'landscape', { width: 800, height: 600, left: 0, top: 0 }, '0deg'],
  ['portrait', 'landscape', { width: 600, height: 800, left: 100, top: -100 }, '90deg'],
])(
  'covers exactly the viewfinder with a %s photo in a %s window',
  async (photoOrientation, windowOrientation, frame, rotate) => {
    await openHandBack(photoOrientation, windowOrientation);

    expect(screen.getByLabelText('Front at check-in')).toHaveStyle({ ...frame, transform: [{ rotate }] });
  },
);

test('flips a sideways overlay for a phone turned the other way', async () => {
  await openHandBack('landscape');

  await pressControls('Flip check-in photo');

  expect(screen.getByLabelText('Front at check-in')).toHaveStyle({ transform: [{ rotate: '-90deg' }] });
});

test('hides the overlay on request', async () => {
  await openHandBack();

  await pressControls('Hide check-in photo');

  expect(screen.queryByLabelText('Front at check-in')).toBeNull();
});

test('resumes at the next angle after a restart', async () => {
  const { context, jobId } = await openHandBack();
  await takePhotos(2);

  await restartApp(context);
  await openRoute('HandBack', { jobId });

  expect(screen.getByText('Hand-back · 3 of 8')).toBeOnTheScreen();
});

test('completes the report when the customer signs after the eighth photo', async () => {
  const { context, jobId } = await openHandBack();
  await insertTestPin(context);
  await takePhotos(8);

  await pressControls('Hand to customer');
  await signAndUnlock();

  expect(await listJobReports(context.database, [jobId])).toMatchObject([{ state: 'completed' }]);
});
