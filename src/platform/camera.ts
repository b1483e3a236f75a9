import type { Ref } from 'react';

export interface CameraHandle {
  /** Returns the URI of the photo in the cache directory, or null when it could not be written. */
  takePhoto(): Promise<string | null>;
}

/** The view fills its parent. Mount one at a time, and only while its screen is focused. */
export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  /** Names the subject, such as "Left side". */
  accessibilityLabel: string;
  isTorchOn: boolean;
  /** From 0, no magnification, to 1, about 2x. */
  zoom?: number;
  onReady(): void;
  onMountError(error: Error): void;
  onBarcodeScanned?(payload: string): void;
}

export interface Camera {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts when the OS still allows it. Returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
}
