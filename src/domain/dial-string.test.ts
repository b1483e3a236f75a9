import { buildTelUrl } from './dial-string';

test.each([
  ['(512) 555-0110', 'tel:5125550110'],
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['(512) 555-0110 ext. 12', 'tel:5125550110,12'],
  ['512.555.0110 x12', 'tel:5125550110,12'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildTelUrl(phone)).toBe(expectedUrl);
});
