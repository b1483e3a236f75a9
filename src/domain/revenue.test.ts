import { setTimeZone } from '@tests/support/time-zone';

import { toLocalDate } from './local-date';
import { allocateTaxCents } from './revenue';
import { getRevenuePeriod, splitPeriod } from './revenue-period';

const TOTALS = { subtotalCents: 10_000, taxCents: 1000 };

test.each([
  ['a full payment', [11_000], [1000]],
  ['a partial payment', [5500], [500]],
  ['thirds, without losing a cent', [3667, 3667, 3666], [333, 334, 333]],
  ['a refund', [11_000, -2200], [1000, -200]],
  ['an overpayment and its refund', [12_000, -1000], [1000, 0]],
])('allocates tax to %s', (_description, amounts, expectedShares) => {
  const payments = amounts.map((cents) => ({ cents }));

  expect(allocateTaxCents(payments, TOTALS)).toEqual(expectedShares);
});

test.each([
  ['week', 0, '2027-03-29', '2027-04-05'],
  ['week', -3, '2027-03-08', '2027-03-15'],
  ['month', -1, '2027-02-01', '2027-03-01'],
  ['year', 1, '2028-01-01', '2029-01-01'],
])('returns the %s at offset %i from March 31', (unit, offset, startDate, endDate) => {
  setTimeZone('America/Chicago');

  const { startAt, endAt } = getRevenuePeriod(unit, new Date(2027, 2, 31, 23).getTime(), offset);

  expect([toLocalDate(startAt), toLocalDate(endAt)]).toEqual([startDate, endDate]);
});

test('splits a month at each Monday', () => {
  const month = getRevenuePeriod('month', new Date(2027, 0, 7).getTime());

  expect(splitPeriod(month).map(({ startAt }) => new Date(startAt).getDate())).toEqual([1, 4, 11, 18, 25]);
});
