export interface VolumeButton {
  /** Calls `onPress` for each press of a volume button. Returns the unsubscribe function. */
  subscribeToPresses(onPress: () => Promise<void>): () => void;
}
