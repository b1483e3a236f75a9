import { AppState, Platform } from 'react-native';

import { createVolumeButton } from './native-volume-button';

const IS_ANDROID = Platform.OS === 'android';
const STEP_COUNT = IS_ANDROID ? 15 : 16;
const MIDDLE_VOLUME = 7 / STEP_COUNT;

/** Behaves as react-native-volume-manager 2.2 does on the platform under test. */
class MockVolumeManager {
  isIndicatorEnabled = true;
  listeners = new Set();

  constructor(volume) {
    this.volume = volume;
  }

  enable = jest.fn(async () => undefined);
  getVolume = jest.fn(async () => ({ volume: this.volume }));

  async showNativeVolumeUI({ enabled }) {
    this.isIndicatorEnabled = enabled;
  }

  async setVolume(volume) {
    if (IS_ANDROID) {
      this.volume = Math.trunc(volume * STEP_COUNT) / STEP_COUNT;
      setTimeout(() => this.emitEvent({ volume: this.volume, type: 'music' }), 20);
    } else {
      this.isIndicatorEnabled = false;
      setTimeout(() => this.changeVolume(volume), 20);
    }
  }

  addVolumeListener(listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.clear() };
  }

  emitEvent(event) {
    this.listeners.forEach((listener) => listener(event));
  }

  changeVolume(volume) {
    const limitedVolume = Math.min(1, Math.max(0, volume));
    if (limitedVolume === this.volume) return;

    this.volume = limitedVolume;
    this.emitEvent({ volume: limitedVolume, type: IS_ANDROID ? 'music' : undefined });
  }

  /** `direction` is 1 for up and -1 for down. Android changes the volume on key up too. */
  async pressButton(direction = 1, repeatCount = 0) {
    const changeCount = (IS_ANDROID ? 2 : 1) + repeatCount;

    for (let count = 0; count < changeCount; count += 1) {
      this.changeVolume(this.volume + direction / STEP_COUNT);
      await jest.advanceTimersByTimeAsync(120);
    }
  }
}

function waitUntilIdle() {
  return jest.advanceTimersByTimeAsync(2000);
}

async function changeAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
  await waitUntilIdle();
}

async function subscribeWithLibrary(library = new MockVolumeManager(MIDDLE_VOLUME)) {
  AppState.currentState = 'active';
  const onPress = jest.fn(async () => undefined);
  const volumeButton = createVolumeButton(async () => library);
  const unsubscribe = volumeButton.subscribeToPresses(onPress);
  await waitUntilIdle();

  return { library, onPress, unsubscribe, volumeButton };
}

test('does not load the library before the first subscription', () => {
  const loadLibrary = jest.fn();

  createVolumeButton(loadLibrary);

  expect(loadLibrary).not.toHaveBeenCalled();
});

test.each([
  ['up from the middle', MIDDLE_VOLUME, 1],
  ['up at the maximum', 1, 1],
  ['down at the minimum', 0, -1],
])('reports eight presses of %s exactly eight times', async (_name, volume, direction) => {
  const { library, onPress } = await subscribeWithLibrary(new MockVolumeManager(volume));

  for (let count = 0; count < 8; count += 1) {
    await library.pressButton(direction);
    await waitUntilIdle();
  }

  expect(onPress).toHaveBeenCalledTimes(8);
});

test('reports a held button once', async () => {
  const { library, onPress } = await subscribeWithLibrary();

  await library.pressButton(1, 30);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a press while the previous photo is being saved', async () => {
  const { library, onPress } = await subscribeWithLibrary();
  onPress.mockReturnValue(new Promise(() => undefined));

  await library.pressButton();
  await waitUntilIdle();
  await library.pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a change of another stream', async () => {
  const { library, onPress } = await subscribeWithLibrary();

  library.emitEvent({ volume: 1, type: 'ring' });

  expect(onPress).not.toHaveBeenCalled();
});

test.each([0, MIDDLE_VOLUME, 1])('restores a volume of %d and the indicator', async (volume) => {
  const { library, unsubscribe } = await subscribeWithLibrary(new MockVolumeManager(volume));
  await library.pressButton();

  unsubscribe();
  await waitUntilIdle();

  expect(library).toMatchObject({ volume, isIndicatorEnabled: true });
});

test('restores the volume after a button that is still held is released', async () => {
  const { library, onPress, unsubscribe } = await subscribeWithLibrary();
  onPress.mockImplementation(async () => unsubscribe());

  await library.pressButton(1, 10);
  await waitUntilIdle();

  expect(library.volume).toBe(MIDDLE_VOLUME);
});

test('reports no press when one subscription directly follows another', async () => {
  const { onPress, unsubscribe, volumeButton } = await subscribeWithLibrary(new MockVolumeManager(1));

  unsubscribe();
  volumeButton.subscribeToPresses(onPress);
  await waitUntilIdle();

  expect(onPress).not.toHaveBeenCalled();
});

test('ignores a press while the app is in the background', async () => {
  const { library, onPress } = await subscribeWithLibrary();
  await changeAppState('background');

  await library.pressButton();

  expect(onPress).not.toHaveBeenCalled();
});

test('listens again in the foreground after the volume was set to the maximum', async () => {
  const { library, onPress } = await subscribeWithLibrary();
  await changeAppState('background');
  library.changeVolume(1);
  await changeAppState('active');

  await library.pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('only logs a warning when the library cannot be loaded', async () => {
  const error = new Error('not linked');
  const warnSpy = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  AppState.currentState = 'active';

  createVolumeButton(() => Promise.reject(error)).subscribeToPresses(jest.fn());
  await waitUntilIdle();

  expect(warnSpy).toHaveBeenCalledWith(error);
});

if (!IS_ANDROID) {
  test('does not mute the user when the first reading after loading is 0', async () => {
    const library = new MockVolumeManager(MIDDLE_VOLUME);
    library.getVolume.mockResolvedValueOnce({ volume: 0 });
    const { unsubscribe } = await subscribeWithLibrary(library);

    unsubscribe();
    await waitUntilIdle();

    expect(library.volume).toBe(MIDDLE_VOLUME);
  });
}
