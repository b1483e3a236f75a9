export interface CalendarEvent {
  title: string;
  startAt: number;
  endAt: number;
  location: string;
  notes: string;
}

export interface CalendarEventReference {
  calendarId: string;
  eventId: string;
}

export interface Calendar {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
}
