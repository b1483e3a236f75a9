import type { TimeRange } from '@/domain/job-time';
import type { Calendar, CalendarEvent, CalendarEventReference } from '@/platform/calendar';

const CALENDAR_ID = 'calendar-1';

export class FakeCalendar implements Calendar {
  isPermissionGranted = true;
  /** Makes every call that reads or writes the calendar reject. */
  isFailing = false;
  /** As on Android, a hidden calendar lists no events. */
  isHidden = false;
  events: (CalendarEvent & CalendarEventReference)[] = [];
  calledMethodNames: (keyof Calendar)[] = [];
  private createdEventCount = 0;

  async hasPermission(): Promise<boolean> {
    this.calledMethodNames.push('hasPermission');
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.calledMethodNames.push('requestPermission');
    return this.isPermissionGranted;
  }

  async openCalendar(): Promise<string> {
    this.beginCall('openCalendar');
    return CALENDAR_ID;
  }

  async listEvents(calendarId: string, range: TimeRange): Promise<CalendarEventReference[]> {
    this.beginCall('listEvents');
    if (this.isHidden) return [];

    return this.events.filter(
      (event) =>
        event.calendarId === calendarId && event.startAt < range.endAt && event.endAt > range.startAt,
    );
  }

  async createEvent(calendarId: string, event: CalendarEvent): Promise<string> {
    this.beginCall('createEvent');
    this.createdEventCount += 1;

    const eventId = String(this.createdEventCount);
    this.events.push({ ...event, calendarId, eventId });
    return eventId;
  }

  async updateEvent({ eventId }: CalendarEventReference, event: CalendarEvent): Promise<boolean> {
    this.beginCall('updateEvent');

    const existingEvent = this.events.find((candidate) => candidate.eventId === eventId);
    if (existingEvent) Object.assign(existingEvent, event);
    return existingEvent !== undefined;
  }

  async deleteEvent({ eventId }: CalendarEventReference): Promise<void> {
    this.beginCall('deleteEvent');
    this.events = this.events.filter((event) => event.eventId !== eventId);
  }

  private beginCall(methodName: keyof Calendar): void {
    this.calledMethodNames.push(methodName);
    if (!this.isPermissionGranted) throw new Error(`${methodName} requires the calendar permission`);
    if (this.isFailing) throw new Error(`${methodName} failed because isFailing is true`);
  }
}
