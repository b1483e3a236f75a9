import { readFileSync } from 'node:fs';

import { getInvoice } from '@/db/repositories/invoice-repository';
import { verifyReport } from '@/services/evidence/verify-report';
import { importTestArchive, readAllRecords } from '@tests/support/archive-helpers';
import { createTestContext } from '@tests/support/test-context';

// Users keep backups for years. Never regenerate these files: when a test fails, make the reader upgrade them.

describe.each([
  ['backup-v1.zip', null],
  ['backup-v1.curbshine', 'correct horse'],
])('restoring %s', (fileName, password) => {
  let context;
  let records;

  beforeAll(async () => {
    const bytes = new Uint8Array(readFileSync(require.resolve(`@tests/fixtures/${fileName}`)));
    context = await createTestContext();
    await importTestArchive(context, bytes, { password });
    records = await readAllRecords(context);
  });

  test('yields every record', () => {
    const recordCounts = Object.entries(records).map(([tableName, rows]) => [tableName, rows.length]);

    expect(Object.fromEntries(recordCounts)).toMatchObject({
      packages: 3,
      add_ons: 4,
      customers: 1,
      vehicles: 1,
      reminder_texts: 1,
      files: 37,
      settings: 2,
      quotes: 1,
      quote_lines: 1,
      jobs: 1,
      job_lines: 1,
      job_events: 2,
      invoices: 1,
      invoice_numbers: 1,
      payments: 1,
      reports: 1,
      photos: 17,
      damage_marks: 1,
      report_snapshots: 2,
      addenda: 1,
    });
  });

  test('yields a report whose codes are unchanged and valid', async () => {
    expect(records.report_snapshots.map((snapshot) => snapshot.code).sort()).toEqual([
      'E56MLEJIXY',
      'O7OA2WYJME',
    ]);
    expect(await verifyReport(context, { reportId: records.reports[0].id })).toEqual([]);
  });

  test('yields the invoice with its number and balance', async () => {
    expect(await getInvoice(context.database, records.invoices[0].id)).toMatchObject({
      number: '1001',
      balanceCents: 9500,
    });
  });
});
