import { formatPhone, parsePhone } from './phone';

test.each([
  '5125550110',
  '512.555.0110',
  ' (512)555-0110 ',
  '1-512-555-0110',
  '+1 512 555 0110',
  '512–555–0110',
  '\u202d(512)\u00a0555-0110\u202c',
])('reads %j as one canonical number', (text) => {
  expect(parsePhone(text)).toBe('(512) 555-0110');
});

test.each([
  ['512-555-0110 x12', '(512) 555-0110 ext. 12'],
  ['+442079460958', '+44 20 7946 0958'],
  ['5550110', '555-0110'],
])('reads %j as %j', (text, expectedPhone) => {
  expect(parsePhone(text)).toBe(expectedPhone);
});

test.each(['(512) 555-0110 ext. 12', '+44 20 7946 0958', '555-0110'])(
  'leaves the canonical %j unchanged',
  (phone) => {
    expect(parsePhone(phone)).toBe(phone);
  },
);

test.each(['', 'call me', '512 555', '512 555 01101'])('rejects %j', (text) => {
  expect(parsePhone(text)).toBeNull();
});

test('formats an impossible number as it was typed', () => {
  expect(formatPhone('512 555')).toBe('512 555');
});
