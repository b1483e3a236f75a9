import { Mutex } from 'async-mutex';
import { requireOptionalNativeModule } from 'expo';
import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { DictationOutcome, DictationRequest, Speech, SpeechAvailability } from '@/platform/speech';

type Recognizer = typeof ExpoSpeechRecognitionModule;

/** Android 12 and older treat `requiresOnDeviceRecognition` as a preference. */
const MIN_ANDROID_API_LEVEL = 33;
const STOP_TIMEOUT_MS = 3000;
const TRADE_TERMS = [
  'curb rash',
  'rock chip',
  'clear coat',
  'swirls',
  'quarter panel',
  'rocker panel',
  'door ding',
];

/** Any other error code means that dictation is unavailable. */
const OUTCOME_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationOutcome>> = {
  aborted: 'finished',
  'no-speech': 'retryable',
  'speech-timeout': 'retryable',
  interrupted: 'retryable',
  busy: 'retryable',
  'not-allowed': 'denied',
};

/** Returns a tag such as `en-US`, without the Unicode extension that the recognizers do not accept. */
function getDeviceLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale.replace(/-u-.*/, '');
}

async function readAvailability(recognizer: Recognizer): Promise<SpeechAvailability> {
  // Without on-device support, iOS ignores `requiresOnDeviceRecognition`.
  if (!recognizer.supportsOnDeviceRecognition()) return 'unavailable';
  if (Platform.OS !== 'android') return 'available';
  if (Platform.Version < MIN_ANDROID_API_LEVEL) return 'unavailable';

  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  if (installedLocales.includes(getDeviceLocale())) return 'available';

  return locales.includes(getDeviceLocale()) ? 'needsModel' : 'unavailable';
}

function recognizeUntilEnd(
  recognizer: Recognizer,
  { onTranscript, stopSignal }: DictationRequest,
): Promise<DictationOutcome> {
  return new Promise((resolve) => {
    let finalText = '';
    let outcome: DictationOutcome = 'finished';
    let stopTimer: ReturnType<typeof setTimeout> | undefined;

    const subscriptions = [
      recognizer.addListener('result', ({ results, isFinal }) => {
        const segment = results[0]?.transcript.trim();
        if (!segment) return;

        // In continuous mode a new segment starts after each final result.
        const transcript = `${finalText} ${segment}`.trim();
        if (isFinal) finalText = transcript;
        onTranscript(transcript);
      }),
      recognizer.addListener('error', ({ error }) => {
        // Android can report `client` for a stop that was requested.
        if (!stopSignal.aborted) outcome = OUTCOME_BY_ERROR_CODE[error] ?? 'unavailable';
      }),
      recognizer.addListener('end', finishRecognition),
    ];

    function finishRecognition(): void {
      clearTimeout(stopTimer);
      stopSignal.removeEventListener('abort', stopRecognition);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(outcome);
    }

    function stopRecognition(): void {
      stopTimer = setTimeout(() => {
        recognizer.abort();
        finishRecognition();
      }, STOP_TIMEOUT_MS);
      recognizer.stop();
    }

    stopSignal.addEventListener('abort', stopRecognition);
    recognizer.start({
      lang: getDeviceLocale(),
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      contextualStrings: TRADE_TERMS,
    });
  });
}

async function runDictation(recognizer: Recognizer, request: DictationRequest): Promise<DictationOutcome> {
  if ((await readAvailability(recognizer)) !== 'available') return 'unavailable';

  // On-device recognition needs only the microphone, so the permission for Apple's servers is never requested.
  const { granted } = await recognizer.requestMicrophonePermissionsAsync();
  if (!granted) return 'denied';

  return request.stopSignal.aborted ? 'finished' : recognizeUntilEnd(recognizer, request);
}

export function createSpeech(loadRecognizer: () => Promise<Recognizer>): Speech {
  // The library's events do not identify their session, so sessions must not overlap.
  const mutex = new Mutex();
  let latestController: AbortController | undefined;

  return {
    getAvailability: () =>
      loadRecognizer()
        .then(readAvailability)
        .catch(() => 'unavailable'),

    async downloadModel() {
      const recognizer = await loadRecognizer();
      await recognizer.androidTriggerOfflineModelDownload({ locale: getDeviceLocale() });
    },

    transcribeSpeech({ onTranscript, stopSignal }) {
      const controller = new AbortController();
      stopSignal.addEventListener('abort', () => controller.abort());
      latestController?.abort();
      latestController = controller;

      return mutex
        .runExclusive(async () =>
          runDictation(await loadRecognizer(), { onTranscript, stopSignal: controller.signal }),
        )
        .catch(() => 'unavailable');
    },
  };
}

export const nativeSpeech = createSpeech(async () => {
  // Importing the library without its native module throws, which Metro reports as fatal.
  if (!requireOptionalNativeModule('ExpoSpeechRecognition')) {
    throw new Error('native module ExpoSpeechRecognition is not linked');
  }

  return (await import('expo-speech-recognition')).ExpoSpeechRecognitionModule;
});
