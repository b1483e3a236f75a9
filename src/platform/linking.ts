/** Each method rejects when no app can handle the request. */
export interface Linking {
  openUrl(url: string): Promise<void>;
  openMap(address: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
