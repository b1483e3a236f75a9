import { inferDateOrder, parseDateText } from './date-text';

test.each([
  '2026-03-04',
  '2026/3/4',
  '20260304',
  '2026-03-04T23:30:00-08:00',
  '2026-03-04 00:15',
  'Mar 4, 2026',
  'March 4th 2026',
  'Wednesday, March 4, 2026 at 9:00 AM',
  '4 March 2026',
  '04-Mar-26',
  '46085',
  '46085.75',
])('reads %j as March 4, 2026 in both orders', (text) => {
  expect(parseDateText(text)).toEqual({ monthFirst: '2026-03-04', dayFirst: '2026-03-04' });
});

test.each(['3/4/2026', '03.04.2026', '3-4-26', '3/4/2026, 9:00 PM'])('gives both readings of %j', (text) => {
  expect(parseDateText(text)).toEqual({ monthFirst: '2026-03-04', dayFirst: '2026-04-03' });
});

test.each(['last spring', '2026-02-30', '13/13/2026', 'March 2026', '3/4', '0001-01-01'])(
  'rejects %j',
  (text) => {
    expect(parseDateText(text)).toEqual({ monthFirst: null, dayFirst: null });
  },
);

test.each([
  [['3/4/2026', '12/25/2026'], 'monthFirst'],
  [['3/4/2026', '25/12/2026'], 'dayFirst'],
  [['3/4/2026', 'Dec 25, 2026'], null],
  [['12/25/2026', '25/12/2026'], null],
])('infers the order of %j as %s', (texts, expectedOrder) => {
  expect(inferDateOrder(texts.map(parseDateText))).toBe(expectedOrder);
});
