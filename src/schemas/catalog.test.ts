import { packageFormSchema } from './catalog';

const PRICES = {
  coupe: '100',
  sedan: '$120',
  smallSUV: '140.5',
  largeSUV: '.99',
  truck: '1,600',
  oversize: '0',
};
const VALUES = {
  name: ' Showroom ',
  description: '',
  prices: PRICES,
  duration: { hours: '2', minutes: '0' },
};

test('converts typed prices to cents', () => {
  expect(packageFormSchema.parse(VALUES).priceCentsBySize).toEqual({
    coupe: 10_000,
    sedan: 12_000,
    smallSUV: 14_050,
    largeSUV: 99,
    truck: 160_000,
    oversize: 0,
  });
});

test.each([
  ['1', '30'],
  ['', '90'],
])('reads %j hours and %j minutes as 90 minutes', (hours, minutes) => {
  expect(packageFormSchema.parse({ ...VALUES, duration: { hours, minutes } }).durationMinutes).toBe(90);
});

test.each([
  [{ name: ' ' }, ['name']],
  [{ prices: { ...PRICES, truck: '' } }, ['prices', 'truck']],
  [{ duration: { hours: '', minutes: '' } }, ['duration', 'hours']],
  [{ duration: { hours: '24', minutes: '1' } }, ['duration', 'hours']],
  [{ duration: { hours: '1.5', minutes: '' } }, ['duration', 'hours']],
])('reports %j beside its field', (changes, expectedPath) => {
  const { error } = packageFormSchema.safeParse({ ...VALUES, ...changes });

  expect(error.issues.map((issue) => issue.path)).toEqual([expectedPath]);
});
