import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppServicesContext } from '@/hooks/use-services';
import { FakeHaptics } from '@dev/fakes/fake-haptics';

import { SignatureForm } from './signature-form';

function renderForm() {
  const onRender = jest.fn();
  const onSubmit = jest.fn();

  render(
    <AppServicesContext value={{ platform: { haptics: new FakeHaptics() } }}>
      <QueryClientProvider client={new QueryClient()}>
        <Profiler id="form" onRender={onRender}>
          <SignatureForm signerName="Dana Reyes" onSubmit={onSubmit} />
        </Profiler>
      </QueryClientProvider>
    </AppServicesContext>,
  );

  return { onRender, onSubmit };
}

/** Sends one event. `fireGestureHandler` always completes the gesture, so it cannot stop within a stroke. */
function sendGestureEvent(event) {
  const { handlerTag } = getByGestureTestId('signature-pad');
  const eventName = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';

  return act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
}

async function startStroke(pointCount) {
  await sendGestureEvent({ oldState: State.UNDETERMINED, state: State.BEGAN, x: 20, y: 20 });
  for (let index = 1; index <= pointCount; index += 1)
    await sendGestureEvent({ state: State.ACTIVE, x: 20 + index * 5, y: 20 + index * 8 });
}

function pressDone() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
}

test('does not render while a stroke is drawn', async () => {
  const { onRender } = renderForm();
  onRender.mockClear();

  await startStroke(50);

  expect(onRender).not.toHaveBeenCalled();
});

test('submits the same signature after the device is rotated', async () => {
  const { onSubmit } = renderForm();
  await startStroke(50);
  await sendGestureEvent({ oldState: State.ACTIVE, state: State.END });
  await pressDone();

  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 520, height: 200 } },
  });
  await pressDone();

  const [portraitSvg, landscapeSvg] = onSubmit.mock.calls.map(([, signatureSvg]) => signatureSvg);
  expect(portraitSvg).toContain('270.0 84.0');
  expect(landscapeSvg).toBe(portraitSvg);
});
