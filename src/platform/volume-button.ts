export interface VolumeButton {
  /**
   * Calls `onPress` once for each press of either volume button, except while its promise is pending.
   * Returns the unsubscribe function, which restores the user's volume. Keep one subscription at a time.
   */
  subscribeToPresses(onPress: () => Promise<void>): () => void;
}
