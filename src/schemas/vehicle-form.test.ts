import { vehicleFormSchema } from './vehicle-form';

const vinField = vehicleFormSchema.shape.vin;

test('normalizes a typed VIN', () => {
  expect(vinField.parse(' 1hg cm826-33a004352')).toBe('1HGCM82633A004352');
});

test.each(['IHGCM82633A004352', '1HGCM82633AO04352', '1HGCM82633Aq04352'])(
  'names the forbidden letters in %s',
  (vin) => {
    expect(vinField.safeParse(vin).error.issues[0].message).toMatch('I, O or Q');
  },
);

test.each(['1HGCM82633A00435', '1HGCM82633A0043521', '1HGCM82633A00435#'])(
  'states the format for %s',
  (vin) => {
    expect(vinField.safeParse(vin).error.issues[0].message).toBe('A VIN has 17 letters and digits');
  },
);
