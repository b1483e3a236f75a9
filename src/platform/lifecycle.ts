export interface Lifecycle {
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}
