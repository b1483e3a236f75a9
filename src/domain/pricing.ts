import { calculateTaxCents, formatTaxRate, sumCents } from './money';

export const LINE_KINDS = ['package', 'addOn', 'surcharge', 'travel', 'discount', 'credit'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

/** One charge on a quote or job. `cents` is negative for a discount (before tax) and a credit (after tax). */
export interface Line {
  kind: LineKind;
  label: string;
  cents: number;
  /** The package or add-on that the label and price were copied from. */
  catalogItemId: string | null;
}

export interface DisplayLine {
  kind: LineKind | 'tax';
  label: string;
  cents: number;
}

export interface Totals {
  /** Charges, discounts, tax, then credits. Their sum is `totalCents`. */
  displayLines: DisplayLine[];
  /** The taxable amount: charges less discounts. */
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

/** Caps negative `lines` so that together they deduct at most `availableCents`. */
function capDeductions(lines: readonly DisplayLine[], availableCents: number): DisplayLine[] {
  let remainingCents = availableCents;

  return lines.map((line) => {
    const nextRemainingCents = Math.max(0, remainingCents + line.cents);
    const cents = nextRemainingCents - remainingCents;
    remainingCents = nextRemainingCents;
    return { ...line, cents };
  });
}

/** Computes the total of a quote, job or invoice. Every screen, PDF and export uses this result. */
export function calculateTotals(
  lines: readonly Omit<Line, 'catalogItemId'>[],
  taxRateMilliPercent: number,
): Totals {
  const charges = lines.filter((line) => line.kind !== 'discount' && line.kind !== 'credit');
  const discounts = capDeductions(
    lines.filter((line) => line.kind === 'discount'),
    sumCents(charges),
  );
  const subtotalCents = sumCents(charges) + sumCents(discounts);
  const taxCents = calculateTaxCents(subtotalCents, taxRateMilliPercent);
  const credits = capDeductions(
    lines.filter((line) => line.kind === 'credit'),
    subtotalCents + taxCents,
  );

  const displayLines: DisplayLine[] = [...charges, ...discounts];
  if (taxRateMilliPercent > 0) {
    displayLines.push({
      kind: 'tax',
      label: `Sales tax (${formatTaxRate(taxRateMilliPercent)})`,
      cents: taxCents,
    });
  }
  displayLines.push(...credits);

  return { displayLines, subtotalCents, taxCents, totalCents: sumCents(displayLines) };
}
