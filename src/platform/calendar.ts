import type { TimeRange } from '@/domain/job-time';

export interface CalendarEvent extends TimeRange {
  /** Stored inside the event, so that the event is recognized without its ID. */
  jobId: string;
  title: string;
  location: string;
  notes: string;
}

/** Identifies an event on this device. The time range is the last known one. */
export interface CalendarEventReference extends TimeRange {
  jobId: string;
  calendarId: string;
  eventId: string;
}

/** Every method but the first two rejects without permission. */
export interface Calendar {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Returns the ID of the calendar that holds the app's events, and creates that calendar if it is missing. */
  openCalendar(): Promise<string>;
  /** Returns the app's events that overlap `range`. Android returns none while the user hides the calendar. */
  listEvents(calendarId: string, range: TimeRange): Promise<CalendarEventReference[]>;
  /** Returns the new event's ID. */
  createEvent(calendarId: string, event: CalendarEvent): Promise<string>;
  /** Returns false when the event no longer exists. */
  updateEvent(reference: CalendarEventReference, event: CalendarEvent): Promise<boolean>;
  /** Does nothing when the event no longer exists. */
  deleteEvent(reference: CalendarEventReference): Promise<void>;
}
