import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { savePin } from '@/services/hand-over/pin';

import { flushUpdates, pressControls } from './render-app';
import type { TestContext } from './test-context';

export const TEST_PIN = '2468';

const TEST_STROKE = [
  { x: 40, y: 160 },
  { x: 90, y: 60 },
  { x: 140, y: 170 },
  { x: 260, y: 90 },
];

/** Stores `TEST_PIN`, so that hand-over starts without asking for one. */
export function insertTestPin(context: TestContext) {
  return savePin(context, TEST_PIN);
}

/** Draws one stroke on the signature pad. */
export async function drawSignature(points = TEST_STROKE) {
  await screen.findByLabelText('Signature pad');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      { state: State.BEGAN, ...points[0] },
      ...points.map((point) => ({ state: State.ACTIVE, ...point })),
      { state: State.END, ...points.at(-1) },
    ]),
  );
  await flushUpdates();
}

/** Types on the keypad. The digits do not count toward `getPressCount`. */
export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) fireEvent.press(await screen.findByLabelText(digit));
  await flushUpdates();
}

/** From the customer's review screen: signs, then unlocks. Takes two counted presses. */
export async function signAndUnlock() {
  await pressControls('Looks right — sign');
  await drawSignature();
  await pressControls('Done');
  await enterPin();
}
