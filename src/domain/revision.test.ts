import { formatRevision, getNextRevision, OLDEST_REVISION, parseRevision } from './revision';

test('uses the current time when it is later than the last revision', () => {
  const revision = getNextRevision(OLDEST_REVISION, 5000, 'device-a');

  expect(parseRevision(revision)).toEqual({ timestamp: 5000, counter: 0, deviceId: 'device-a' });
});

test.each([
  ['the clock has not advanced', 5000, 3],
  ['the clock was set back', 1000, 3],
  ['the counter is at its maximum', 5000, 999_999],
])('returns a greater revision when %s', (_description, now, counter) => {
  const lastRevision = formatRevision({ timestamp: 5000, counter, deviceId: 'z' });

  expect(getNextRevision(lastRevision, now, 'a') > lastRevision).toBe(true);
});
