import type { Ocr } from '@/platform/ocr';

export class FakeOcr implements Ocr {
  recognizedText = 'MFD BY HONDA MOTOR CO\nVIN 1HGCM82633AOO4352\nPASSENGER CAR';

  async recognizeText(): Promise<string> {
    return this.recognizedText;
  }
}
