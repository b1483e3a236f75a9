import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  ExpoCalendar,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { Calendar, CalendarEvent, CalendarEventReference } from '@/platform/calendar';
import { FILL_COLORS } from '@/theme/colors';

interface EventDetails extends Pick<CalendarEvent, 'title' | 'location' | 'notes'> {
  startDate: Date;
  endDate: Date;
}

const CALENDAR_TITLE = 'Curbshine';
const JOB_ID_PREFIX = 'Curbshine job ';
const JOB_ID_PATTERN = new RegExp(`${JOB_ID_PREFIX}([0-9a-f-]{36})`);

function toEventDetails({ jobId, title, location, notes, startAt, endAt }: CalendarEvent): EventDetails {
  return {
    title,
    location,
    notes: `${notes}\n\n${JOB_ID_PREFIX}${jobId}`,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
  };
}

function readJobId(event: ExpoCalendarEvent): string | undefined {
  // Despite its type, `notes` is null for an event without any.
  return JOB_ID_PATTERN.exec(event.notes ?? '')?.[1];
}

function listCalendars(): Promise<ExpoCalendar[]> {
  // Without the entity type, iOS also requires the Reminders permission.
  return getCalendars(EntityTypes.EVENT);
}

function createAppCalendar(): Promise<ExpoCalendar> {
  const details = { title: CALENDAR_TITLE, color: FILL_COLORS.success };

  if (Platform.OS === 'ios') {
    // A Google or Exchange account can refuse a new calendar.
    return createCalendar({ ...details, entityType: EntityTypes.EVENT }).catch(() =>
      getDefaultCalendarSync(),
    );
  }

  return createCalendar({
    ...details,
    name: CALENDAR_TITLE,
    ownerAccount: CALENDAR_TITLE,
    accessLevel: CalendarAccessLevel.OWNER,
    source: { name: CALENDAR_TITLE, type: SourceType.LOCAL, isLocalAccount: true },
  });
}

async function findEvent(reference: CalendarEventReference): Promise<ExpoCalendarEvent | undefined> {
  const { calendarId, eventId, jobId, startAt, endAt } = reference;

  // Android IDs are row numbers, so after a device transfer `eventId` can belong to an unrelated event.
  function isReferencedEvent(event: ExpoCalendarEvent): boolean {
    return event.id === eventId && event.calendarId === calendarId && readJobId(event) === jobId;
  }

  // For a deleted event, iOS rejects as not found and Android with a TypeError.
  const eventById = await ExpoCalendarEvent.get(eventId).catch(() => undefined);
  if (eventById && isReferencedEvent(eventById)) return eventById;

  // On iOS, `id` is EventKit's calendarItemIdentifier while `get` takes its eventIdentifier, so `get` can miss.
  const calendar = (await listCalendars()).find(({ id }) => id === calendarId);
  const eventsInRange = await calendar?.listEvents(new Date(startAt), new Date(endAt));
  return eventsInRange?.find(isReferencedEvent);
}

export const nativeCalendar: Calendar = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  requestPermission: async () => (await requestCalendarPermissions()).granted,

  async openCalendar() {
    const existingCalendar = (await listCalendars()).find(
      (calendar) => calendar.title === CALENDAR_TITLE && calendar.allowsModifications,
    );

    return (existingCalendar ?? (await createAppCalendar())).id;
  },

  async listEvents(calendarId, range) {
    const calendar = await ExpoCalendar.get(calendarId);
    const events = await calendar.listEvents(new Date(range.startAt), new Date(range.endAt));

    return events.flatMap((event) => {
      const jobId = readJobId(event);
      if (!jobId) return [];

      const startAt = new Date(event.startDate).getTime();
      const endAt = new Date(event.endDate).getTime();
      return { jobId, calendarId, eventId: event.id, startAt, endAt };
    });
  },

  async createEvent(calendarId, event) {
    const calendar = await ExpoCalendar.get(calendarId);

    return (await calendar.createEvent(toEventDetails(event))).id;
  },

  async updateEvent(reference, event) {
    const existingEvent = await findEvent(reference);
    await existingEvent?.update(toEventDetails(event));

    return existingEvent !== undefined;
  },

  async deleteEvent(reference) {
    await (await findEvent(reference))?.delete();
  },
};
