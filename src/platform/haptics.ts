export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}
