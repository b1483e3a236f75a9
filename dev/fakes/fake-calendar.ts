import type { Calendar } from '@/platform/calendar';

export class FakeCalendar implements Calendar {
  isPermissionGranted = true;

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }
}
