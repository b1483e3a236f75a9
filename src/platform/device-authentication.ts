export interface DeviceAuthentication {
  /** Returns whether the device has a passcode or biometrics. */
  isAvailable(): Promise<boolean>;
  authenticateOwner(promptMessage: string): Promise<boolean>;
}
