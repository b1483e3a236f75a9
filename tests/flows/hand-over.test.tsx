import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { listSnapshots } from '@/db/repositories/evidence-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { navigationRef, openPaywall } from '@/navigation/navigation-ref';
import { startHandOver } from '@/services/hand-over/hand-over-session';
import { confirmAction } from '@/stores/dialog-store';
import { showErrorToast, showToast } from '@/stores/toast';
import { insertTestVehicle } from '@tests/support/builders';
import { drawSignature, enterPin, insertTestPin, signAndUnlock } from '@tests/support/hand-over-steps';
import {
  advanceTime,
  fillField,
  flushUpdates,
  getCurrentRouteName,
  getPressCount,
  openRoute,
  pressControls,
  renderApp,
  restartApp,
} from '@tests/support/render-app';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

const WRONG_PIN = '0000';

async function pressSignHere(context) {
  const vehicle = await insertTestVehicle(context.database);

  await openRoute('Quote', { vehicleId: vehicle.id });
  await pressControls('Full detail', 'Sign here');
}

async function handOverQuote() {
  const context = await renderApp();
  await insertTestPin(context);

  await pressSignHere(context);
  return context;
}

async function launchDuringCheckInHandOver() {
  const context = await createTestContext();
  const { id: reportId, jobId } = await insertTestDraft(context, { markCount: 1 });
  await insertTestPin(context);
  await startHandOver(context.database, { kind: 'report', jobId, reportId, phase: 'checkIn' });

  return { ...(await renderApp(context)), reportId };
}

async function getSigners(database, reportId) {
  return (await listSnapshots(database, reportId)).map((snapshot) => JSON.parse(snapshot.content).signer);
}

function getStackRouteNames() {
  return navigationRef.getRootState().routes.map((route) => route.name);
}

describe('the lock', () => {
  test('ignores navigation to the detailer’s screens', async () => {
    await handOverQuote();

    await openRoute('Tabs');
    act(() => openPaywall('unlimitedJobs'));

    expect(getStackRouteNames()).toEqual(['HandOverReview']);
  });

  test('hides the detailer’s toasts and dialogs', async () => {
    await handOverQuote();

    act(() => {
      showToast('Private');
      showErrorToast('Private');
      void confirmAction({ title: 'Private', confirmLabel: 'OK' });
    });
    await flushUpdates();

    expect(screen.queryByText('Private')).toBeNull();
  });

  test('survives a restart', async () => {
    const context = await handOverQuote();

    await restartApp(context);

    expect(await screen.findByText('Dana, your quote is $160.00')).toBeOnTheScreen();
  });

  test('offers only the PIN after a signature and a restart', async () => {
    const context = await launchDuringCheckInHandOver();
    await pressControls('Looks right — sign');
    await drawSignature();
    await pressControls('Done');

    await restartApp(context);

    expect(navigationRef.getRootState().routeNames).toEqual(['HandOverUnlock']);
  });

  test('restores the detailer’s stack when it is opened without a signature', async () => {
    const context = await renderApp();
    await insertTestPin(context);
    await openRoute('Packages');
    await pressSignHere(context);

    await pressControls('Unlock');
    await enterPin();

    expect(await screen.findByLabelText('Total, $160.00')).toBeOnTheScreen();
    expect(getStackRouteNames()).toEqual(['Tabs', 'Packages', 'Quote']);
  });

  if (Platform.OS === 'android') {
    test('consumes the back button', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await handOverQuote();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(exitApp).not.toHaveBeenCalled();
    });
  }
});

describe('signing', () => {
  test('approves a quote with its signature', async () => {
    await handOverQuote();

    await signAndUnlock();

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Customer’s signature')).toBeOnTheScreen();
  });

  test('signs a report in the customer’s name with two presses', async () => {
    const { database, reportId } = await launchDuringCheckInHandOver();

    await signAndUnlock();

    expect(await getSigners(database, reportId)).toEqual([{ role: 'customer', name: 'Dana Reyes' }]);
    expect(getPressCount()).toBe(2);
  });

  test('ends on the job and offers to send the report', async () => {
    const { platform } = await launchDuringCheckInHandOver();
    await signAndUnlock();

    await pressControls('Send PDF', 'Send by text');

    expect(getStackRouteNames()).toEqual(['Tabs', 'Job']);
    expect(platform.messaging.texts).toMatchObject([{ attachment: { mimeType: 'application/pdf' } }]);
  });

  test('lets the customer open a photo without leaving hand-over', async () => {
    await launchDuringCheckInHandOver();

    await pressControls(/Scratch on the left front door/);

    expect(getStackRouteNames()).toEqual(['HandOverReview', 'HandOverPhotos']);
  });

  test('refuses a dot', async () => {
    await handOverQuote();
    await pressControls('Looks right — sign');
    await drawSignature([{ x: 100, y: 100 }]);

    await pressControls('Done');

    expect(screen.getByText('Please sign your name first.')).toBeOnTheScreen();
  });

  test('refuses a cleared pad', async () => {
    await handOverQuote();
    await pressControls('Looks right — sign');
    await drawSignature();

    await pressControls('Clear', 'Done');

    expect(screen.getByText('Please sign your name first.')).toBeOnTheScreen();
  });

  test('keeps the drawing after a failed save', async () => {
    const { platform } = await handOverQuote();
    await pressControls('Looks right — sign');
    await drawSignature();
    platform.files.isStorageFull = true;
    await pressControls('Done');
    expect(screen.getByText(/Couldn’t save the signature/)).toBeOnTheScreen();

    platform.files.isStorageFull = false;
    await pressControls('Done');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });
});

describe('signing for an absent customer', () => {
  async function signAsDetailer(ownerName) {
    const context = await renderApp();
    const { id: reportId, jobId } = await insertTestDraft(context);
    await updateSettings(context.database, { ownerName });

    await openRoute('AbsentSignature', { jobId, reportId, phase: 'checkIn' });
    await drawSignature();
    await pressControls('Done');
    return { ...context, reportId };
  }

  test('records the detailer as the signer and ends on the job', async () => {
    const { database, reportId } = await signAsDetailer('Alex Moreno');

    expect(await getSigners(database, reportId)).toEqual([{ role: 'detailer', name: 'Alex Moreno' }]);
    expect(getStackRouteNames()).toEqual(['Tabs', 'Job']);
  });

  test('asks for a name when the business profile has none', async () => {
    const { database, reportId } = await signAsDetailer('');
    expect(screen.getByText('Enter your name')).toBeOnTheScreen();

    await fillField('Your name', 'Sam Lee');
    await pressControls('Done');

    expect(await getSigners(database, reportId)).toEqual([{ role: 'detailer', name: 'Sam Lee' }]);
  });
});

describe('the PIN', () => {
  test('is created before the first hand-over', async () => {
    await pressSignHere(await renderApp());

    await enterPin();
    await enterPin();
    await signAndUnlock();

    expect(getStackRouteNames()).toEqual(['Tabs', 'Quote']);
  });

  test('is asked for again when its confirmation differs', async () => {
    await pressSignHere(await renderApp());

    await enterPin('1111');
    await enterPin('2222');

    expect(screen.getByText('Those didn’t match. Start again.')).toBeOnTheScreen();
  });

  test('is delayed after five failures, across a restart', async () => {
    const context = await handOverQuote();
    await pressControls('Unlock');
    for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(WRONG_PIN);
    await restartApp(context);
    await pressControls('Unlock');
    expect(screen.getByText('Too many tries. Wait 30 seconds.')).toBeOnTheScreen();

    await advanceTime(context, 30_000);
    await enterPin();

    expect(getCurrentRouteName()).toBe('Quote');
  });

  test('is replaced at the next hand-over after recovery by device authentication', async () => {
    await handOverQuote();

    await pressControls('Unlock', 'Forgot PIN', 'Sign here');

    expect(await screen.findByText('Choose a 4-digit PIN')).toBeOnTheScreen();
  });

  test('is recovered with the code shown on a device without a passcode', async () => {
    const context = await renderApp();
    context.platform.deviceAuthentication.hasPasscode = false;
    await pressSignHere(context);
    await enterPin();
    await enterPin();
    const recoveryCode = screen.getByText(/^\d{4} \d{4}$/).props.accessibilityLabel.replaceAll(' ', '');

    await pressControls('I wrote it down', 'Unlock', 'Forgot PIN');
    await enterPin(recoveryCode);

    expect(getCurrentRouteName()).toBe('Quote');
  });
});
