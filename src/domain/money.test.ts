import { calculateTaxCents, formatMoney, parseMoney } from './money';

test.each([
  ['120', 12_000],
  ['$1,200.5', 120_050],
  ['.99', 99],
  [' $ 15. ', 1500],
  ['20$', 2000],
  ['0', 0],
  ['19.99', 1999],
  ['999,999.99', 99_999_999],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test.each(['', '.', '$', '12,50', '0,500', '1.200,50', '1.234', '1e3', '-5', '1 200', 'ten', '1000000'])(
  'rejects %j',
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [123_456_789, '$1,234,567.89'],
  [-3000, '-$30.00'],
])('formats %i cents as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

test('rounds an exact half cent of tax up', () => {
  expect(calculateTaxCents(7000, 7250)).toBe(508);
});
