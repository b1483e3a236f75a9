import { calculateTotals } from './pricing';

const createLine = (kind, cents) => ({ kind, label: kind, cents });

test('rounds tax once for the document, not for each line', () => {
  const lines = [createLine('addOn', 1000), createLine('addOn', 1000), createLine('addOn', 1000)];

  expect(calculateTotals(lines, 7250).taxCents).toBe(218);
});

test('applies tax to the discounted subtotal', () => {
  const lines = [createLine('package', 12_000), createLine('discount', -2000)];

  expect(calculateTotals(lines, 10_000)).toMatchObject({ taxCents: 1000, totalCents: 11_000 });
});

test('applies a credit after tax', () => {
  const lines = [createLine('package', 10_000), createLine('credit', -2000)];

  expect(calculateTotals(lines, 10_000)).toMatchObject({ taxCents: 1000, totalCents: 9000 });
});

test('caps a discount at the charges', () => {
  const totals = calculateTotals([createLine('package', 5000), createLine('discount', -8000)], 0);

  expect(totals).toMatchObject({ displayLines: [{ cents: 5000 }, { cents: -5000 }], totalCents: 0 });
});
