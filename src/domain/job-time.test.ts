import { assertJobDuration, decrementDuration, incrementDuration } from './job-time';

test.each([
  [50, 60],
  [90, 105],
  [240, 270],
  [480, 540],
  [10_080, 10_080],
])('increments %i minutes to %i', (durationMinutes, expectedMinutes) => {
  expect(incrementDuration(durationMinutes)).toBe(expectedMinutes);
});

test.each([
  [10, 10],
  [15, 15],
  [50, 45],
  [240, 225],
  [480, 450],
  [540, 480],
])('decrements %i minutes to %i', (durationMinutes, expectedMinutes) => {
  expect(decrementDuration(durationMinutes)).toBe(expectedMinutes);
});

test.each([0, -15, 10_081, NaN])('refuses a duration of %d minutes', (durationMinutes) => {
  expect(() => assertJobDuration(durationMinutes)).toThrow(RangeError);
});
