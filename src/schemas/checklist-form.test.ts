import { checklistFormSchema, toChecklist } from './checklist-form';

const EMPTY_VALUES = {
  hasPersonalItems: false,
  personalItemsNote: '',
  hasWarningLights: false,
  warningLightsNote: '',
  odometerMiles: '',
  fuelPercent: '',
};

test.each([
  ['odometerMiles', '48,210', 48_210],
  ['odometerMiles', ' 48210 ', 48_210],
  ['odometerMiles', '', null],
  ['fuelPercent', '0', 0],
  ['fuelPercent', '150', null],
])('stores %s typed as "%s" as %s', (name, text, expected) => {
  expect(toChecklist({ ...EMPTY_VALUES, [name]: text })[name]).toBe(expected);
});

test.each([
  ['odometerMiles', '48.210', 'Enter whole miles, like 48,210'],
  ['fuelPercent', '101', 'Enter a whole number from 0 to 100'],
])('explains why %s cannot be "%s"', (name, text, expected) => {
  expect(checklistFormSchema.safeParse({ ...EMPTY_VALUES, [name]: text }).error.issues[0].message).toBe(
    expected,
  );
});

test('drops the note of an answer that was changed to no', () => {
  expect(toChecklist({ ...EMPTY_VALUES, warningLightsNote: 'Check engine' }).warningLightsNote).toBe('');
});
