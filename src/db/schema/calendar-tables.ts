import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The calendar event of each mirrored job. Device-local, because an event ID is valid on one device only. */
export const calendarLinks = sqliteTable(
  'calendar_links',
  {
    jobId: text().primaryKey(),
    calendarId: text().notNull(),
    eventId: text().notNull(),
    startAt: integer().notNull(),
    endAt: integer().notNull(),
    /** The event as last written, in JSON, to detect a change without a native call. */
    content: text().notNull(),
  },
  (table) => [index('calendar_links_end').on(table.endAt)],
);

export type CalendarLink = typeof calendarLinks.$inferSelect;
