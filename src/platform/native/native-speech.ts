import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { Speech } from '@/platform/speech';

export const nativeSpeech: Speech = {
  isOnDeviceAvailable: async () => ExpoSpeechRecognitionModule.supportsOnDeviceRecognition(),
};
