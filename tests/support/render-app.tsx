import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app';
import { useServices } from '@/hooks/use-services';
import { navigationRef } from '@/navigation/navigation-ref';
import { createFakeCameraView } from '@dev/fakes/fake-camera-view';
import { FakeDateTimePicker } from '@dev/fakes/fake-date-time-picker';

import { createTestContext, type TestContext } from './test-context';

const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch|link)$/;
const FLUSH_ROUND_COUNT = 4;

let pressCount = 0;

/** Lets pending promises, zero-delay timers and the renders that they cause finish. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

/**
 * Launches the whole app on `context`'s device, or on an empty install.
 * `context.database` is replaced by the app's own handle, so that the test and the app share one mutex and clock.
 */
export async function renderApp(context?: TestContext) {
  const appContext = context ?? (await createTestContext());
  const platform = {
    ...appContext.platform,
    CameraView: createFakeCameraView(appContext.platform.camera),
    DateTimePicker: FakeDateTimePicker,
  };

  function DatabaseProbe() {
    Object.assign(appContext, { database: useServices().database });
    return null;
  }

  pressCount = 0;
  render(
    <App platform={platform}>
      <DatabaseProbe />
    </App>,
  );
  await flushUpdates();

  return appContext;
}

/** Ends the app without warning and launches it again on the same device. */
export async function restartApp(context: TestContext) {
  screen.unmount();
  await renderApp(context);
}

/** Opens a route directly, to skip steps that are not the subject of the test. */
export async function openRoute(name: string, params?: object) {
  act(() => navigationRef.navigate(name, params));
  await flushUpdates();
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

/** Presses each control in turn, by its accessible name, once it is enabled. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press(await screen.findByRole(CONTROL_ROLES, { name: label, disabled: false, busy: false }));
    pressCount += 1;
    await flushUpdates();
  }
}

/** Returns the number of presses since `renderApp`. */
export function getPressCount() {
  return pressCount;
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens a `DateTimeField` and picks `text`: `2027-01-07` for a date, `13:30` for a time. */
export async function pickDateTime(label: string, text: string) {
  await pressControls(label);
  await fillField(`${label} picker`, text);
}

/** Advances the device's clock and the timers together. */
export async function advanceTime({ platform }: TestContext, durationMs: number) {
  platform.clock.now += durationMs;
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}
