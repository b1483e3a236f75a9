import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState } from 'react-native';

import { nativeLifecycle } from './native-lifecycle';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

const activeTags = new Set();
const stateListeners = new Set();

function emitAppState(state) {
  stateListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  activeTags.clear();
  stateListeners.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    await Promise.resolve();
    activeTags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  AppState.addEventListener.mockImplementation((_type, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('on the state %s, calls the foreground listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  nativeLifecycle.subscribeToForeground(listener);

  emitAppState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('does not call a listener that unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = nativeLifecycle.subscribeToForeground(listener);

  unsubscribe();
  emitAppState('active');

  expect(listener).not.toHaveBeenCalled();
});

test('releases a wake lock whose activation is still pending', async () => {
  const releaseWakeLock = nativeLifecycle.acquireWakeLock();

  releaseWakeLock();
  await flushPromises();

  expect(activeTags.size).toBe(0);
});

test('keeps the screen on while another wake lock is held', async () => {
  const releaseFirstWakeLock = nativeLifecycle.acquireWakeLock();
  nativeLifecycle.acquireWakeLock();

  releaseFirstWakeLock();
  await flushPromises();

  expect(activeTags.size).toBe(1);
});
