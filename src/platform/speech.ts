export interface Speech {
  /** Returns whether speech can be recognized without audio leaving the device. */
  isOnDeviceAvailable(): Promise<boolean>;
}
