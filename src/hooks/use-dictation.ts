import { useEffect, useRef, useState } from 'react';

import type { DictationOutcome } from '@/platform/speech';
import { confirmAction } from '@/stores/dialog-store';

import { useServiceMutation } from './use-service-mutation';
import { useServices } from './use-services';

export type DictationResult = DictationOutcome | 'downloading';

interface Dictation {
  isListening: boolean;
  /** Resolves when dictation ends. */
  startDictation(onTranscript: (transcript: string) => void): Promise<DictationResult>;
  stopDictation(): void;
}

/** On-device dictation, which stops when the component unmounts. */
export function useDictation(): Dictation {
  const { speech } = useServices().platform;
  const [isListening, setIsListening] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  const downloadMutation = useServiceMutation(() => speech.downloadModel(), {
    errorMessage: 'Couldn’t download dictation. Try again when you’re online.',
    isReadOnly: true,
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function offerModelDownload(): Promise<DictationResult> {
    const isConfirmed = await confirmAction({
      title: 'Set up dictation?',
      message:
        'Your phone has to download its speech pack once. After that, dictation works offline and your voice stays on the phone.',
      confirmLabel: 'Download',
      cancelLabel: 'Type instead',
      size: 'large',
    });
    if (!isConfirmed) return 'unavailable';

    void downloadMutation.run();
    return 'downloading';
  }

  async function startDictation(onTranscript: (transcript: string) => void): Promise<DictationResult> {
    const controller = new AbortController();
    controllerRef.current = controller;

    setIsListening(true);
    const outcome = await speech.transcribeSpeech({ onTranscript, stopSignal: controller.signal });
    setIsListening(false);

    const needsModel = outcome === 'unavailable' && (await speech.getAvailability()) === 'needsModel';
    return needsModel ? offerModelDownload() : outcome;
  }

  return { isListening, startDictation, stopDictation: () => controllerRef.current?.abort() };
}
