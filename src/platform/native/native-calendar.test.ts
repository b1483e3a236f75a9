import * as library from 'expo-calendar';
import { Platform } from 'react-native';

import { nativeCalendar } from './native-calendar';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
// The legacy functions are absent, because the package root's versions throw.
jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  ExpoCalendar: { get: jest.fn() },
  ExpoCalendarEvent: { get: jest.fn() },
  createCalendar: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const JOB_ID = '0b9f6c1e-52a7-4d3b-9c48-7e1f2a6d5b30';
const TIME_RANGE = { startAt: Date.parse('2027-01-07T15:00Z'), endAt: Date.parse('2027-01-07T17:00Z') };
const EVENT = {
  ...TIME_RANGE,
  jobId: JOB_ID,
  title: 'Dana Reyes',
  location: '418 Alder Street',
  notes: 'Wash',
};
const REFERENCE = { ...TIME_RANGE, jobId: JOB_ID, calendarId: '7', eventId: '42' };
const EXPECTED_DETAILS = {
  title: 'Dana Reyes',
  location: '418 Alder Street',
  notes: `Wash\n\nCurbshine job ${JOB_ID}`,
  startDate: new Date('2027-01-07T15:00Z'),
  endDate: new Date('2027-01-07T17:00Z'),
};

function mockDeviceCalendar() {
  const event = {
    id: '42',
    calendarId: '7',
    notes: EXPECTED_DETAILS.notes,
    startDate: '2027-01-07T15:00:00.000Z',
    endDate: '2027-01-07T17:00:00.000Z',
    update: jest.fn(),
    delete: jest.fn(),
  };
  const calendar = {
    id: '7',
    title: 'Curbshine',
    allowsModifications: true,
    createEvent: jest.fn().mockResolvedValue(event),
    listEvents: jest.fn().mockResolvedValue([event]),
  };

  library.getCalendars.mockImplementation(async (entityType) => {
    if (entityType !== 'event') throw new Error('Reminders permission is required');
    return [calendar];
  });
  library.ExpoCalendar.get.mockResolvedValue(calendar);
  library.ExpoCalendarEvent.get.mockResolvedValue(event);
  library.createCalendar.mockResolvedValue({ id: 'created' });
  return { calendar, event };
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

test('requests full access, since write-only access cannot move an event', async () => {
  library.requestCalendarPermissions.mockImplementation(async (isWriteOnly) => ({ granted: !isWriteOnly }));

  expect(await nativeCalendar.requestPermission()).toBe(true);
});

describe('openCalendar', () => {
  test('reuses the existing calendar', async () => {
    mockDeviceCalendar();

    expect(await nativeCalendar.openCalendar()).toBe('7');
  });

  test('ignores a read-only calendar with the same title', async () => {
    mockDeviceCalendar().calendar.allowsModifications = false;

    expect(await nativeCalendar.openCalendar()).toBe('created');
  });

  test.each([
    ['ios', { entityType: 'event' }],
    [
      'android',
      {
        name: 'Curbshine',
        ownerAccount: 'Curbshine',
        accessLevel: 'owner',
        source: { name: 'Curbshine', type: 'local', isLocalAccount: true },
      },
    ],
  ])('passes the fields that %s requires', async (system, expectedFields) => {
    Platform.OS = system;
    mockDeviceCalendar().calendar.title = 'Family';

    await nativeCalendar.openCalendar();

    expect(library.createCalendar).toHaveBeenCalledWith({
      title: 'Curbshine',
      color: '#15803d',
      ...expectedFields,
    });
  });

  test('uses the default calendar when the iOS account refuses a new one', async () => {
    mockDeviceCalendar().calendar.title = 'Family';
    library.createCalendar.mockRejectedValue(new Error('That account does not allow calendars to be added'));
    library.getDefaultCalendarSync.mockReturnValue({ id: 'default' });

    expect(await nativeCalendar.openCalendar()).toBe('default');
  });
});

test('creates an event that carries its job ID', async () => {
  const { calendar } = mockDeviceCalendar();

  expect(await nativeCalendar.createEvent('7', EVENT)).toBe('42');
  expect(calendar.createEvent).toHaveBeenCalledWith(EXPECTED_DETAILS);
});

test('lists only events that carry a job ID', async () => {
  const { calendar, event } = mockDeviceCalendar();
  calendar.listEvents.mockResolvedValue([{ ...event, id: '1', notes: null }, event]);

  expect(await nativeCalendar.listEvents('7', TIME_RANGE)).toEqual([REFERENCE]);
});

describe('updateEvent', () => {
  test('finds the event by ID when a hidden Android calendar lists nothing', async () => {
    const { calendar, event } = mockDeviceCalendar();
    calendar.listEvents.mockResolvedValue([]);

    expect(await nativeCalendar.updateEvent(REFERENCE, EVENT)).toBe(true);
    expect(event.update).toHaveBeenCalledWith(EXPECTED_DETAILS);
  });

  test('finds the event by time when iOS does not resolve its ID', async () => {
    mockDeviceCalendar();
    library.ExpoCalendarEvent.get.mockRejectedValue(new Error('Event with id 42 could not be found'));

    expect(await nativeCalendar.updateEvent(REFERENCE, EVENT)).toBe(true);
  });

  test.each([
    ['iOS', new Error('Event with id 42 could not be found')],
    ['Android', new TypeError('Object.setPrototypeOf called on null')],
  ])('returns false for an event deleted on %s', async (_system, error) => {
    mockDeviceCalendar().calendar.listEvents.mockResolvedValue([]);
    library.ExpoCalendarEvent.get.mockRejectedValue(error);

    expect(await nativeCalendar.updateEvent(REFERENCE, EVENT)).toBe(false);
  });
});

describe('deleteEvent', () => {
  test('deletes the referenced event', async () => {
    const { event } = mockDeviceCalendar();

    await nativeCalendar.deleteEvent(REFERENCE);

    expect(event.delete).toHaveBeenCalledTimes(1);
  });

  test.each([{ calendarId: '1' }, { notes: 'Dentist' }])(
    'keeps an unrelated event with the same ID and %j',
    async (fields) => {
      const { event } = mockDeviceCalendar();
      Object.assign(event, fields);

      await nativeCalendar.deleteEvent(REFERENCE);

      expect(event.delete).not.toHaveBeenCalled();
    },
  );
});
