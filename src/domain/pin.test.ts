import { getRemainingDelayMs } from './pin';

const NOW = 1_800_000_000_000;

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [9, 480_000],
  [10, 900_000],
  [5000, 900_000],
])('after %i failures the delay is %i ms', (count, expectedDelayMs) => {
  expect(getRemainingDelayMs({ count, lastFailedAt: NOW }, NOW)).toBe(expectedDelayMs);
});

test('the delay counts down from the last failure', () => {
  expect(getRemainingDelayMs({ count: 5, lastFailedAt: NOW }, NOW + 12_000)).toBe(18_000);
});

test('a clock that is set back by a day does not extend the delay', () => {
  expect(getRemainingDelayMs({ count: 5, lastFailedAt: NOW }, NOW - 86_400_000)).toBe(0);
});
