import type { DictationOutcome, DictationRequest, Speech, SpeechAvailability } from '@/platform/speech';

export class FakeSpeech implements Speech {
  isPermissionGranted = true;
  availability: SpeechAvailability = 'available';
  /** What the user says. As on a phone, the last word is recognized only after the stop. */
  transcript = 'About three inches, below the handle';
  /** When set, dictation ends with this outcome after the partial transcript. */
  failure: DictationOutcome | null = null;
  isListening = false;

  async getAvailability(): Promise<SpeechAvailability> {
    return this.availability;
  }

  async downloadModel(): Promise<void> {
    this.availability = 'available';
  }

  async transcribeSpeech({ onTranscript, stopSignal }: DictationRequest): Promise<DictationOutcome> {
    if (this.availability !== 'available') return 'unavailable';
    if (!this.isPermissionGranted) return 'denied';

    const partialTranscript = this.transcript.split(' ').slice(0, -1).join(' ');
    if (partialTranscript) onTranscript(partialTranscript);
    if (this.failure) return this.failure;

    this.isListening = true;
    await new Promise((resolve) => stopSignal.addEventListener('abort', resolve));
    this.isListening = false;

    if (this.transcript) onTranscript(this.transcript);
    return 'finished';
  }
}
