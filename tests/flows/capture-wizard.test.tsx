import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { insertTestJob } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import {
  fillField,
  flushUpdates,
  getCurrentRouteName,
  getPressCount,
  openRoute,
  pressControls,
  renderApp,
} from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';
import {
  pressSystemBack,
  pressVolumeButton,
  readDraft,
  restartAndResumeCheckIn,
  startCheckInFromToday,
  takePhotos,
} from '@tests/support/wizard-actions';

async function openCamera() {
  const context = await startCheckInFromToday();
  await pressControls('Take photos');

  return context;
}

async function openPaywallFromFourthCheckIn() {
  const context = await createTestContext();
  for (let count = 0; count < 3; count += 1) await insertTestSignedReport(context, { state: 'checkedIn' });
  const job = await insertTestJob(context.database);
  await renderApp(context);
  await openRoute('Job', { jobId: job.id });
  await pressControls('Start check-in');

  return context;
}

describe('checklist', () => {
  test('resumes with every answer after a restart before the step was finished', async () => {
    const context = await startCheckInFromToday();
    fireEvent.press(within(screen.getByLabelText('Warning lights on?')).getByLabelText('Yes'));
    await fillField('Which lights?', 'Check engine');
    await fillField('Odometer (miles)', '48,210');

    await restartAndResumeCheckIn(context);

    expect(screen.getByLabelText('Which lights?')).toHaveDisplayValue('Check engine');
    expect(screen.getByLabelText('Odometer (miles)')).toHaveDisplayValue('48210');
  });

  test('stays on the step with an error beside an invalid reading', async () => {
    await startCheckInFromToday();
    await fillField('Fuel or battery (%)', '150');

    await pressControls('Take photos');

    expect(screen.getByText('Enter a whole number from 0 to 100')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('resumes at the next angle after a restart', async () => {
    const context = await openCamera();
    await takePhotos(3);

    await restartAndResumeCheckIn(context);

    expect(screen.getByText('Move to the rear corner on the driver’s side')).toBeOnTheScreen();
  });

  test('stays on the angle with a message when storage is full', async () => {
    const { platform } = await openCamera();
    platform.files.isStorageFull = true;

    await takePhotos(1);

    expect(screen.getByText('Storage full — photo not saved')).toBeOnTheScreen();
    expect(screen.getByText('Check-in · 1 of 8')).toBeOnTheScreen();
  });

  test('takes one photo for a shutter press and a volume press at the same time', async () => {
    const context = await openCamera();

    fireEvent.press(screen.getByLabelText('Take photo'));
    await pressVolumeButton(context);

    expect(context.platform.camera.captureCount).toBe(1);
  });

  test('vibrates differently for a saved and a failed photo', async () => {
    const { platform } = await openCamera();

    await takePhotos(1);
    platform.files.isStorageFull = true;
    await takePhotos(1);

    expect(platform.haptics.playedKinds).toEqual(['success', 'error']);
  });

  test('keeps the torch on for the next angle', async () => {
    await openCamera();

    await pressControls('Light', 'Take photo');

    expect(screen.getByTestId('camera-view')).toBeSelected();
  });

  test('holds the wake lock and the volume buttons only until the wizard closes', async () => {
    const { lifecycle, volumeButton } = (await openCamera()).platform;
    expect([lifecycle.wakeLockCount, volumeButton.isSubscribed]).toEqual([1, true]);

    await pressControls('Close');

    expect([lifecycle.wakeLockCount, volumeButton.isSubscribed]).toEqual([0, false]);
  });

  test('starts after permission is granted in Settings', async () => {
    const { platform } = await startCheckInFromToday();
    platform.camera.isPermissionGranted = false;
    platform.linking.openAppSettings = async () => {
      platform.camera.isPermissionGranted = true;
    };

    await pressControls('Take photos', 'Open Settings');
    await act(async () => platform.lifecycle.enterForeground());
    await flushUpdates();

    expect(screen.getByLabelText('Take photo')).toBeEnabled();
  });

  test('starts on a retry after a mount error', async () => {
    const { platform } = await startCheckInFromToday();
    platform.camera.mountError = new Error('camera in use');
    await pressControls('Take photos');
    platform.camera.mountError = null;

    await pressControls('Try again');

    expect(screen.getByLabelText('Take photo')).toBeEnabled();
  });

  test('retakes exactly the selected angles', async () => {
    const context = await openCamera();
    await takePhotos(8);
    const originalIds = (await readDraft(context)).photos.in.map((photo) => photo.id);

    await pressControls('Rear right', 'Front left', 'Retake 2 photos');
    await takePhotos(2);

    const newPhotos = (await readDraft(context)).photos.in.filter((photo) => !originalIds.includes(photo.id));
    expect(newPhotos.map((photo) => photo.angle)).toEqual([2, 6]);
  });

  test('continues at the first missing angle after retaking the last photo', async () => {
    await openCamera();
    await takePhotos(2);

    await pressControls('Retake', 'Retake 1 photo', 'Take photo');

    expect(screen.getByText('Check-in · 3 of 8')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('goes back one step for the system back button', async () => {
    await openCamera();

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Checklist' })).toBeOnTheScreen();
  });

  test('reaches the hand-over in 13 presses from Today', async () => {
    await openCamera();
    await takePhotos(8);

    await pressControls('Next', 'No damage', 'Hand to customer');

    expect([getCurrentRouteName(), getPressCount()]).toEqual(['PinEditor', 13]);
  });

  test('resumes at the last step, where the detailer can sign for an absent customer', async () => {
    const context = await openCamera();
    await takePhotos(8);
    await pressControls('Next', 'No damage');
    await restartAndResumeCheckIn(context);

    await pressControls('Customer isn’t here');

    expect(getCurrentRouteName()).toBe('AbsentSignature');
  });

  test('continues into the wizard when the paywall closes after a purchase', async () => {
    const { platform } = await openPaywallFromFourthCheckIn();
    await act(async () => platform.billing.setState('pro'));

    await pressControls('Done');

    expect(getCurrentRouteName()).toBe('CheckIn');
  });

  test('returns to the job when the paywall closes without a purchase', async () => {
    await openPaywallFromFourthCheckIn();

    await pressSystemBack();

    expect(getCurrentRouteName()).toBe('Job');
  });
});
