import Papa from 'papaparse';

import type { RevenuePeriod } from '@/domain/revenue-period';
import { exportRevenueCsv } from '@/services/revenue/export-revenue-csv';

import type { TestContext } from './test-context';

/** Exports `period` and returns the file's rows, each keyed by column name. */
export async function exportCsvRows(context: TestContext, period: RevenuePeriod) {
  const file = await exportRevenueCsv(context, period);
  const text = new TextDecoder().decode(await context.platform.files.readBytes(file.uri));

  return Papa.parse(text, { header: true }).data;
}
