import { setTimeZone } from '@tests/support/time-zone';

import { formatDateTimeAtOffset, formatDateTimeWithOffset } from './format-signed-time';

test.each([
  [-360, 'Jan 31, 2027, 8:30 PM (UTC-06:00)'],
  [0, 'Feb 1, 2027, 2:30 AM (UTC+00:00)'],
  [330, 'Feb 1, 2027, 8:00 AM (UTC+05:30)'],
  [-210, 'Jan 31, 2027, 11:00 PM (UTC-03:30)'],
])('formats a time at offset %d on a device in Auckland', (utcOffsetMinutes, expectedText) => {
  setTimeZone('Pacific/Auckland');

  expect(formatDateTimeWithOffset(Date.UTC(2027, 1, 1, 2, 30), utcOffsetMinutes)).toBe(expectedText);
});

test('keeps a time that the device’s zone skips for daylight saving', () => {
  setTimeZone('America/Chicago');

  expect(formatDateTimeAtOffset(Date.UTC(2027, 2, 14, 2, 30), 0)).toBe('Mar 14, 2027, 2:30 AM');
});
