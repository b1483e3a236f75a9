import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { createSpeech, nativeSpeech } from './native-speech';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

/** Behaves as expo-speech-recognition 57 does: each error is an event, followed by `end`. */
function createMockRecognizer(overrides) {
  const emitter = new EventEmitter();

  return {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: ['en-US'] }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    androidTriggerOfflineModelDownload: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(() => setTimeout(() => emitter.emit('end'), 100)),
    abort: jest.fn(),
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    emitResult: (transcript, isFinal) => emitter.emit('result', { results: [{ transcript }], isFinal }),
    emitError(error) {
      emitter.emit('error', { error });
      emitter.emit('end');
    },
    ...overrides,
  };
}

function createAdapter(overrides = {}) {
  const recognizer = createMockRecognizer(overrides);

  return { recognizer, speech: createSpeech(async () => recognizer) };
}

async function startDictation(speech) {
  const controller = new AbortController();
  const onTranscript = jest.fn();
  const outcome = speech.transcribeSpeech({ onTranscript, stopSignal: controller.signal });
  await jest.advanceTimersByTimeAsync(200);

  return { controller, onTranscript, outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale: 'en-US-u-hc-h23' });
  Object.assign(Platform, { OS: 'ios', Version: '18.0' });
});

test.each([
  [32, ['en-US'], ['en-US'], 'unavailable'],
  [33, ['en-US'], ['en-US'], 'available'],
  [34, ['en-US'], [], 'needsModel'],
  [34, ['de-DE'], ['de-DE'], 'unavailable'],
])(
  'on Android API %d with locales %j and models %j, dictation is %s',
  async (Version, locales, installedLocales, expected) => {
    Object.assign(Platform, { OS: 'android', Version });
    const { speech } = createAdapter({ getSupportedLocales: async () => ({ locales, installedLocales }) });

    expect(await speech.getAvailability()).toBe(expected);
  },
);

test('is unavailable when the native module is not linked', async () => {
  expect(await nativeSpeech.getAvailability()).toBe('unavailable');
});

test.each([
  ['on-device support', { supportsOnDeviceRecognition: () => false }, 'unavailable'],
  [
    'microphone permission',
    { requestMicrophonePermissionsAsync: async () => ({ granted: false }) },
    'denied',
  ],
])('never starts the recognizer without %s', async (_name, overrides, expected) => {
  const { recognizer, speech } = createAdapter(overrides);

  const { outcome } = await startDictation(speech);

  expect(await outcome).toBe(expected);
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('requires on-device recognition in the device locale', async () => {
  const { recognizer, speech } = createAdapter();

  await startDictation(speech);

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true, lang: 'en-US' }),
  );
});

test('downloads the model of the device locale', async () => {
  const { recognizer, speech } = createAdapter();

  await speech.downloadModel();

  expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-US' });
});

test('appends each segment to the final results before it', async () => {
  const { recognizer, speech } = createAdapter();
  const { onTranscript } = await startDictation(speech);

  recognizer.emitResult('Two ships', false);
  recognizer.emitResult('Two chips.', true);
  recognizer.emitResult(' Near the badge', false);
  recognizer.emitResult('', true);

  expect(onTranscript.mock.calls.flat()).toEqual(['Two ships', 'Two chips.', 'Two chips. Near the badge']);
});

test.each([
  ['aborted', 'finished'],
  ['no-speech', 'retryable'],
  ['speech-timeout', 'retryable'],
  ['interrupted', 'retryable'],
  ['busy', 'retryable'],
  ['not-allowed', 'denied'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', 'unavailable'],
  ['network', 'unavailable'],
  ['audio-capture', 'unavailable'],
])('ends the error %s as %s', async (errorCode, expected) => {
  const { recognizer, speech } = createAdapter();
  const { outcome } = await startDictation(speech);

  recognizer.emitError(errorCode);

  expect(await outcome).toBe(expected);
});

test('delivers the result that arrives after a stop', async () => {
  const { recognizer, speech } = createAdapter();
  const { controller, onTranscript } = await startDictation(speech);

  controller.abort();
  recognizer.emitResult('Outer lip', true);

  expect(onTranscript).toHaveBeenLastCalledWith('Outer lip');
});

test('aborts a recognizer that does not end after a stop', async () => {
  const { recognizer, speech } = createAdapter({ stop: jest.fn() });
  const { controller, outcome } = await startDictation(speech);

  controller.abort();
  await jest.advanceTimersByTimeAsync(3000);

  expect(await outcome).toBe('finished');
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});

test('sends speech only to the later of two dictations', async () => {
  const { recognizer, speech } = createAdapter();
  const first = await startDictation(speech);
  const second = await startDictation(speech);

  recognizer.emitResult('Check engine', true);

  expect([first.onTranscript.mock.calls, second.onTranscript.mock.calls]).toEqual([[], [['Check engine']]]);
});
