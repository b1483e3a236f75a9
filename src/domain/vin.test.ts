import { decodeVin, extractVin, hasValidCheckDigit } from './vin';

describe('hasValidCheckDigit', () => {
  test.each([
    ['1HGCM82633A004352', true],
    ['1M8GDM9AXKP042788', true],
    ['1HGCM82633A004353', false],
    ['1HGCM82633A00435', false],
  ])('%s gives %s', (vin, expectedVerdict) => {
    expect(hasValidCheckDigit(vin)).toBe(expectedVerdict);
  });
});

describe('extractVin', () => {
  test('drops the leading I of a barcode', () => {
    expect(extractVin('I1M8GDM9AXKP042788')).toBe('1M8GDM9AXKP042788');
  });

  test.each([
    ['lower case', '1hgcm82633a004352'],
    ['groups', '1HG CM826-33A 004352'],
    ['Code 39 start and stop characters', '*1HGCM82633A004352*'],
    ['a QR label with more fields', '1HGCM82633A004352,2003,CM8263,AB1 CD2'],
    ['letters that OCR confuses with digits', 'IHGCM82633AOQ4352'],
    ['a label without a space', 'VIN1HGCM82633A004352'],
    ['groups among other words', 'V.I.N. 1HGCM 82633A 004352 TYPE CAR'],
    ['another 17-character code before it', 'PART AB123456789012345\nVIN: 1HGCM82633A004352'],
  ])('finds the VIN in %s', (_description, text) => {
    expect(extractVin(text)).toBe('1HGCM82633A004352');
  });

  test('returns a VIN whose check digit does not match when there is no other', () => {
    expect(extractVin('MFD BY HONDA\nVIN 1HGCM82633A004353')).toBe('1HGCM82633A004353');
  });

  test.each([
    '',
    '1HGCM82633A00435',
    'MANUFACTUREDBYGMC',
    '12345678901234567',
    'TIRE PRESSURE\nGVWR 2722 KG GAWR 135',
  ])('finds nothing in %j', (text) => {
    expect(extractVin(text)).toBeNull();
  });
});

describe('decodeVin', () => {
  test('reads a year before 2010 from a digit in position 7', () => {
    expect(decodeVin('1HGCM82633A004352')).toEqual({ modelYear: 2003, makes: ['Honda'] });
  });

  test('reads a year from 2010 from a letter in position 7', () => {
    expect(decodeVin('1FTFW1E59MFA10001')).toEqual({ modelYear: 2021, makes: ['Ford'] });
  });

  test('never returns a year after the latest model year', () => {
    expect(decodeVin('1G1FW1E59XFA10001', 2028).modelYear).toBe(1999);
  });

  test('returns no year when the check digit does not match', () => {
    expect(decodeVin('1HGCM82633A004353').modelYear).toBeNull();
  });

  test('lists every make that shares a manufacturer code', () => {
    expect(decodeVin('1C4HJXDG9MW500001').makes).toEqual(['Jeep', 'Dodge', 'Chrysler']);
  });

  test('lists no make for an unknown manufacturer', () => {
    expect(decodeVin('1M8GDM9AXKP042788').makes).toEqual([]);
  });

  test('decodes nothing from an incomplete VIN', () => {
    expect(decodeVin('1HGCM82633A')).toEqual({ modelYear: null, makes: [] });
  });
});
