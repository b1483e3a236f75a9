import type { Clock } from '@/platform/clock';

export class FakeClock implements Clock {
  /** Thursday, January 7, 2027 at 9:00, in the local time zone. */
  now: number = new Date(2027, 0, 7, 9).getTime();

  getNow(): number {
    return this.now;
  }
}
