import type { z } from 'zod';

import { LINE_KINDS, type LineKind } from '@/domain/pricing';
import type { EditedLine, LineDraft } from '@/domain/service-selection';

import { createTextField, moneyField, optionalMoneyField } from './fields';

export interface LineErrors {
  label?: string;
  amount?: string;
}

export interface ParsedLines {
  /** The lines that have a valid amount, in the order of `LINE_KINDS`. */
  lines: EditedLine[];
  errorsByKey: Map<number, LineErrors>;
  /** Why the lines cannot be saved, or null when they can. */
  errorMessage: string | null;
}

const SERVICE_KINDS: readonly LineKind[] = ['package', 'addOn', 'surcharge'];
const DEDUCTION_KINDS: readonly LineKind[] = ['discount', 'credit'];

const labelField = createTextField().min(1, 'Say what this is for');

function getFirstMessage(result: z.ZodSafeParseResult<unknown>): string | undefined {
  return result.error?.issues[0]?.message;
}

function getErrorMessage(lines: readonly EditedLine[], errorCount: number): string | null {
  if (errorCount > 0) return 'Check the highlighted line';

  return lines.some((line) => SERVICE_KINDS.includes(line.kind)) ? null : 'Pick a package or an extra';
}

/** Converts typed drafts to lines. A travel fee of 0 and a surcharge or discount left blank are dropped. */
export function parseLineDrafts(drafts: readonly LineDraft[]): ParsedLines {
  const orderedDrafts = LINE_KINDS.flatMap((kind) => drafts.filter((draft) => draft.kind === kind));
  const lines: EditedLine[] = [];
  const errorsByKey = new Map<number, LineErrors>();

  for (const { key, amountText, ...line } of orderedDrafts) {
    const label = line.label.trim();
    const isOptional =
      line.kind === 'travel' || line.kind === 'discount' || (line.kind === 'surcharge' && label === '');
    const amountResult = (isOptional ? optionalMoneyField : moneyField).safeParse(amountText);
    if (isOptional && amountResult.data === 0) continue;

    const errors = {
      label: getFirstMessage(labelField.safeParse(label)),
      amount: getFirstMessage(amountResult),
    };
    if (errors.label || errors.amount) errorsByKey.set(key, errors);

    if (amountResult.success) {
      const cents = DEDUCTION_KINDS.includes(line.kind) ? -amountResult.data : amountResult.data;
      lines.push({ ...line, label, cents });
    }
  }

  return { lines, errorsByKey, errorMessage: getErrorMessage(lines, errorsByKey.size) };
}
