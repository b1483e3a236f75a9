import { describeMark } from './describe-mark';

test.each([
  ['scratch', 'left front door', false, 'Scratch on the left front door'],
  ['chip', 'hood', false, 'Rock chip on the hood'],
  ['other', 'roof', false, 'Damage on the roof'],
  ['stain', 'left rear door', true, 'Stain inside the vehicle, near the left rear door'],
  ['stain', 'roof', true, 'Stain inside the vehicle'],
])('describes a %s at the %s with isInterior %s', (type, panelName, isInterior, expected) => {
  expect(describeMark({ type, panelName, isInterior })).toBe(expected);
});
