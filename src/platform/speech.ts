/** `needsModel` means that dictation can run on the device once its language model is downloaded. */
export type SpeechAvailability = 'available' | 'needsModel' | 'unavailable';

export type DictationOutcome = 'finished' | 'retryable' | 'denied' | 'unavailable';

export interface DictationRequest {
  /** Receives everything recognized so far. A later call replaces an earlier one. */
  onTranscript(transcript: string): void;
  /** Aborting turns the microphone off. A last transcript can still follow. */
  stopSignal: AbortSignal;
}

/** Speech recognition during which no audio leaves the device. */
export interface Speech {
  /** Never prompts or rejects. */
  getAvailability(): Promise<SpeechAvailability>;
  /** Asks the OS to download the model for the device's language. May resolve before the download ends. */
  downloadModel(): Promise<void>;
  /** Requests microphone permission, then listens until stopped. Stops any earlier dictation. Never rejects. */
  transcribeSpeech(request: DictationRequest): Promise<DictationOutcome>;
}
