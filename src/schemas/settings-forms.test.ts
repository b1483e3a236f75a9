import { colorField, taxRateField } from './settings-forms';

test.each([
  ['8.25', 8250],
  [' 8.875 % ', 8875],
  ['7,25', 7250],
  ['.5', 500],
  ['1.005', 1005],
  ['', 0],
])('parses the tax rate %j as %i', (text, expectedRate) => {
  expect(taxRateField.parse(text)).toBe(expectedRate);
});

test.each(['825', '8.2555', '-1', '.', 'eight'])('rejects the tax rate %j', (text) => {
  expect(taxRateField.safeParse(text).success).toBe(false);
});

test.each([
  ['#15803D', '#15803d'],
  ['15803d ', '#15803d'],
  ['#f80', '#ff8800'],
])('parses the color %j as %s', (text, expectedColor) => {
  expect(colorField.parse(text)).toBe(expectedColor);
});

test.each(['', 'red', '#12345', '#fff;}'])('rejects the color %j', (text) => {
  expect(colorField.safeParse(text).success).toBe(false);
});
