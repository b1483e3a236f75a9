import { recognizeText } from 'expo-mlkit-ocr';

import type { Ocr } from '@/platform/ocr';

export const nativeOcr: Ocr = {
  recognizeText: async (imageUri) => (await recognizeText(imageUri)).text,
};
