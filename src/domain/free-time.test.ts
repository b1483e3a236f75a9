import { setTimeZone } from '@tests/support/time-zone';

import { findFreeStartTime } from './free-time';

function getJanuaryTime(day, hour, minute = 0) {
  return new Date(2027, 0, day, hour, minute).getTime();
}

function createRange(day, startHour, endHour) {
  return { startAt: getJanuaryTime(day, startHour), endAt: getJanuaryTime(day, endHour) };
}

test('rounds up to the next half hour', () => {
  const request = { earliestAt: getJanuaryTime(7, 10, 5), durationMinutes: 60 };

  expect(findFreeStartTime(request, [])).toBe(getJanuaryTime(7, 10, 30));
});

test('leaves half an hour to travel from the previous job', () => {
  const request = { earliestAt: getJanuaryTime(7, 0), durationMinutes: 60 };

  expect(findFreeStartTime(request, [createRange(7, 8, 11)])).toBe(getJanuaryTime(7, 11, 30));
});

test('skips a gap that leaves no time to reach the following job', () => {
  const request = { earliestAt: getJanuaryTime(7, 0), durationMinutes: 120 };

  expect(findFreeStartTime(request, [createRange(7, 10, 12)])).toBe(getJanuaryTime(7, 12, 30));
});

test('moves past the year’s end when the job would end after 6 PM', () => {
  const request = { earliestAt: new Date(2026, 11, 31, 16).getTime(), durationMinutes: 180 };

  expect(findFreeStartTime(request, [])).toBe(getJanuaryTime(1, 8));
});

test('takes the preferred time when it is free', () => {
  const request = { earliestAt: getJanuaryTime(7, 0), durationMinutes: 60, preferredMinute: 13 * 60 };

  expect(findFreeStartTime(request, [])).toBe(getJanuaryTime(7, 13));
});

test('starts a job longer than a workday at 8 AM', () => {
  const request = { earliestAt: getJanuaryTime(7, 9), durationMinutes: 16 * 60 };

  expect(findFreeStartTime(request, [])).toBe(getJanuaryTime(8, 8));
});

test('returns the day after two fully booked weeks', () => {
  const request = { earliestAt: getJanuaryTime(7, 0), durationMinutes: 60 };
  const busyRange = { startAt: getJanuaryTime(7, 0), endAt: getJanuaryTime(21, 0) };

  expect(findFreeStartTime(request, [busyRange])).toBe(getJanuaryTime(21, 8));
});

test.each([
  ['2027-03-13T20:00:00-06:00', '2027-03-14T13:00:00.000Z'],
  ['2027-11-06T20:00:00-05:00', '2027-11-07T14:00:00.000Z'],
])(
  'starts at 8 AM on the local clock across the daylight-saving change after %s',
  (earliestTime, expectedTime) => {
    setTimeZone('America/Chicago');

    const startAt = findFreeStartTime({ earliestAt: Date.parse(earliestTime), durationMinutes: 60 }, []);

    expect(new Date(startAt).toISOString()).toBe(expectedTime);
  },
);
