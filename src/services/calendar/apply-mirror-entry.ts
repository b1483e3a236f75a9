import { isSameMinute } from 'date-fns/isSameMinute';

import { deleteCalendarLink, saveCalendarLink } from '@/db/repositories/calendar-link-repository';
import type { TimeRange } from '@/domain/job-time';
import type { Calendar, CalendarEvent, CalendarEventReference } from '@/platform/calendar';
import type { ServiceContext } from '@/services/service-context';

import { isEntryChanged, type MirrorEntry } from './mirror-entries';

interface CalendarListing {
  calendarId: string;
  /** The events that the calendar lists for the entry's job. */
  listedEvents: readonly CalendarEventReference[];
}

// To the minute, because a calendar can drop the seconds.
function isSameTimeRange(first: TimeRange, second: TimeRange): boolean {
  return isSameMinute(first.startAt, second.startAt) && isSameMinute(first.endAt, second.endAt);
}

async function upsertEvent(
  calendar: Calendar,
  calendarId: string,
  reference: CalendarEventReference | null,
  event: CalendarEvent,
): Promise<Pick<CalendarEventReference, 'calendarId' | 'eventId'>> {
  if (reference && (await calendar.updateEvent(reference, event))) {
    return { calendarId: reference.calendarId, eventId: reference.eventId };
  }

  return { calendarId, eventId: await calendar.createEvent(calendarId, event) };
}

export async function removeLinkedEvent(
  { database, platform }: ServiceContext,
  link: CalendarEventReference,
): Promise<void> {
  await platform.calendar.deleteEvent(link);
  await deleteCalendarLink(database, link.jobId);
}

/** Leaves the calendar with exactly the entry's expected event, or with none. */
export async function applyMirrorEntry(
  context: ServiceContext,
  entry: MirrorEntry,
  { calendarId, listedEvents }: CalendarListing,
): Promise<void> {
  const { calendar } = context.platform;
  const { jobId, expectedEvent, link } = entry;

  if (!expectedEvent) {
    for (const event of listedEvents) await calendar.deleteEvent(event);
    if (link) await removeLinkedEvent(context, link);
    return;
  }

  // An event without a link comes from an interrupted run, a reinstall or a device that shares the calendar.
  const linkedEvent = listedEvents.find((event) => event.eventId === link?.eventId);
  const retainedEvent = linkedEvent ?? listedEvents[0];
  for (const event of listedEvents) {
    if (event.eventId !== retainedEvent?.eventId) await calendar.deleteEvent(event);
  }

  if (linkedEvent && isSameTimeRange(linkedEvent, expectedEvent) && !isEntryChanged(entry)) return;

  const eventIds = await upsertEvent(calendar, calendarId, retainedEvent ?? link, expectedEvent);
  await saveCalendarLink(context.database, {
    ...eventIds,
    jobId,
    startAt: expectedEvent.startAt,
    endAt: expectedEvent.endAt,
    content: JSON.stringify(expectedEvent),
  });
}
