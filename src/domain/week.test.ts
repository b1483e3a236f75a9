import { formatWeekRange } from '@/utils/format-week';
import { setTimeZone } from '@tests/support/time-zone';

import { toLocalDate } from './local-date';
import { getSlotTime, getWeekRange, listWeekDays } from './week';

test.each(['2027-01-04T00:00', '2027-01-07T09:00', '2027-01-10T23:59'])(
  '%s is in the week of Monday, January 4',
  (time) => {
    expect(getWeekRange(Date.parse(time))).toEqual({
      startAt: Date.parse('2027-01-04T00:00'),
      endAt: Date.parse('2027-01-11T00:00'),
    });
  },
);

test.each([
  ['2027-03-10T12:00Z', 167],
  ['2027-11-03T12:00Z', 169],
])('the daylight-saving week of %s has %i hours', (time, expectedHours) => {
  setTimeZone('America/Chicago');

  const { startAt, endAt } = getWeekRange(Date.parse(time));

  expect((endAt - startAt) / 3_600_000).toBe(expectedHours);
});

test('steps back across the end of the year', () => {
  const week = getWeekRange(Date.parse('2027-01-07T09:00'), -1);

  expect(listWeekDays(week).map((day) => toLocalDate(day.startAt))).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each([
  ['2027-01-07T09:00', 'Jan 4 – 10'],
  ['2026-12-31T09:00', 'Dec 28 – Jan 3'],
])('formats the week of %s as %s', (time, expectedText) => {
  expect(formatWeekRange(getWeekRange(Date.parse(time)))).toBe(expectedText);
});

test.each([
  ['9:00 after the spring change', '2027-03-10T12:00Z', 540, '2027-03-14T14:00Z'],
  ['9:00 after the fall change', '2027-11-03T12:00Z', 540, '2027-11-07T15:00Z'],
  ['the skipped 2:30', '2027-03-10T12:00Z', 150, '2027-03-14T08:30Z'],
  ['the repeated 1:30', '2027-11-03T12:00Z', 90, '2027-11-07T06:30Z'],
])('resolves the slot at %s in Chicago', (_name, time, minuteOfDay, expectedTime) => {
  setTimeZone('America/Chicago');

  expect(getSlotTime(getWeekRange(Date.parse(time)), { dayIndex: 6, minuteOfDay })).toBe(
    Date.parse(expectedTime),
  );
});
