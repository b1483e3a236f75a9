import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import type { Database } from '@/db/database';
import { insertRecord } from '@/db/records';
import { insertJob, recordJobStatus } from '@/db/repositories/job-repository';
import { invoiceNumbers, invoices, payments } from '@/db/schema/invoice-tables';
import { getInvoiceId, type PaymentMethod } from '@/domain/invoice';
import type { JobStatus } from '@/domain/job';
import { toLocalDate } from '@/domain/local-date';

import { getDemoId } from './demo-ids';
import { backdateDatabase, buildDemoOrder } from './demo-order';

type DemoPayment = [method: PaymentMethod, cents: number, tipCents?: number];

const JOBS: [
  key: string,
  vehicleKey: string,
  packageName: string,
  dayOffset: number,
  hour: number,
  status: JobStatus,
][] = [
  ['omar-past', 'omar', 'Full detail', -44, 9, 'completed'],
  ['fleet-past', 'fleet', 'Full detail', -31, 8, 'completed'],
  ['tess-past', 'tess', 'Wash & wax', -28, 10, 'completed'],
  ['dana-past', 'dana', 'Full detail', -21, 11, 'completed'],
  ['linh-past', 'linh', 'Interior detail', -9, 13, 'completed'],
  ['kim-past', 'kim', 'Interior detail', -3, 9, 'completed'],
  ['bell-past', 'bell', 'Full detail', -3, 13, 'completed'],
  ['park-past', 'park', 'Full detail', -2, 9, 'completed'],
  ['diaz-cancelled', 'diaz', 'Wash & wax', -1, 9, 'cancelled'],
  ['sam-today', 'sam', 'Wash & wax', 0, 7, 'completed'],
  ['shah-today', 'shah', 'Wash & wax', 0, 9, 'inProgress'],
  ['dana-today', 'dana', 'Full detail', 0, 11, 'scheduled'],
  ['lee-today', 'lee', 'Interior detail', 0, 15, 'scheduled'],
  ['dana-next', 'dana-second', 'Full detail', 1, 10, 'scheduled'],
  ['diaz-next', 'diaz', 'Interior detail', 2, 9, 'scheduled'],
];

/** A job that has an entry here is invoiced. */
const PAYMENTS_BY_JOB_KEY: Record<string, DemoPayment[]> = {
  'omar-past': [['check', 15_500]],
  'fleet-past': [['check', 1_000_000]],
  'tess-past': [['cash', 8500, 1500]],
  'dana-past': [
    ['zelle', 5000],
    ['cash', 5000],
  ],
  'linh-past': [],
  'kim-past': [['venmo', 11_500, 2000]],
  'bell-past': [['cardElsewhere', 18_500]],
  'park-past': [['zelle', 15_500]],
  'sam-today': [['cash', 11_000, 1000]],
};

const FIRST_INVOICE_NUMBER = 1001;

async function insertDemoInvoice(database: Database, jobKey: string): Promise<void> {
  const demoPayments = PAYMENTS_BY_JOB_KEY[jobKey];
  if (!demoPayments) return;

  const jobId = getDemoId('job', jobKey);
  const invoiceId = getInvoiceId(jobId);
  const createdAt = database.getNow();
  const sequence = FIRST_INVOICE_NUMBER + Object.keys(PAYMENTS_BY_JOB_KEY).indexOf(jobKey);

  await insertRecord(database, invoices, { id: invoiceId, jobId, depositCents: 0, createdAt });
  await insertRecord(database, invoiceNumbers, { invoiceId, prefix: '', sequence, issuedAt: createdAt });
  for (const [method, cents, tipCents = 0] of demoPayments) {
    await insertRecord(database, payments, {
      invoiceId,
      method,
      cents,
      tipCents,
      isDeposit: false,
      paidOn: toLocalDate(createdAt),
      createdAt,
    });
  }
}

export async function insertDemoJobs(database: Database): Promise<void> {
  for (const [key, vehicleKey, packageName, dayOffset, hour, status] of JOBS) {
    const { durationMinutes, ...order } = await buildDemoOrder(database, vehicleKey, packageName);
    const startAt = addDays(database.getNow(), dayOffset).setHours(hour, 0, 0, 0);
    const endAt = addMinutes(startAt, durationMinutes).getTime();
    const id = getDemoId('job', key);
    const quoteId = key === 'dana-today' ? getDemoId('quote', 'booked') : null;

    await insertJob(database, { ...order, id, quoteId, startAt, endAt, notes: '', taxRateMilliPercent: 0 });
    if (status !== 'scheduled')
      await recordJobStatus(backdateDatabase(database, status === 'completed' ? endAt : startAt), id, status);
    await insertDemoInvoice(backdateDatabase(database, endAt), key);
  }
}
