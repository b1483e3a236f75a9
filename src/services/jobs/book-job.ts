import { startOfMinute } from 'date-fns/startOfMinute';

import type { Database } from '@/db/database';
import { getCustomer, updateCustomer } from '@/db/repositories/customer-repository';
import { restoreOwner } from '@/db/repositories/job-owner-repository';
import { countQuoteBookings, insertJob, type JobInput } from '@/db/repositories/job-repository';
import { getQuoteSummary, setQuoteStatus } from '@/db/repositories/quote-repository';
import { getSettings } from '@/db/repositories/settings-repository';
import { getVehicle } from '@/db/repositories/vehicle-repository';
import type { Job } from '@/db/schema/job-tables';
import { deriveId } from '@/domain/derive-id';
import { UserFacingError } from '@/domain/errors';
import { assertJobDuration, createTimeRange } from '@/domain/job-time';
import type { Line } from '@/domain/pricing';
import { isQuoteApproved } from '@/domain/quote';
import type { JobDetails } from '@/schemas/job-details';

export interface JobBooking extends JobDetails {
  vehicleId: string;
  lines: readonly Line[];
  startAt: number | 'now';
}

export interface QuoteBooking extends JobDetails {
  quoteId: string;
  startAt: number;
}

async function fillBlankCustomerAddress(
  transaction: Database,
  { customerId, address }: JobInput,
): Promise<void> {
  const customer = await getCustomer(transaction, customerId);

  if (customer.address === '') await updateCustomer(transaction, customerId, { ...customer, address });
}

async function insertBooking(transaction: Database, job: JobInput): Promise<Job> {
  // An archived customer who books again returns to the customer list and to reminders.
  await restoreOwner(transaction, { customerId: job.customerId });

  // A walk-up's address is where the detailer is working, not the customer's.
  if (job.startAt > transaction.getNow()) await fillBlankCustomerAddress(transaction, job);

  return insertJob(transaction, job);
}

/** Books a job that has no quote, at the current tax rate. */
export function bookJob(
  database: Database,
  { startAt, durationMinutes, ...fields }: JobBooking,
): Promise<Job> {
  return database.runTransaction(async (transaction) => {
    assertJobDuration(durationMinutes);

    const { customerId } = await getVehicle(transaction, fields.vehicleId);
    const { taxRateMilliPercent } = await getSettings(transaction);
    const resolvedStartAt = startAt === 'now' ? startOfMinute(transaction.getNow()).getTime() : startAt;

    return insertBooking(transaction, {
      ...fields,
      ...createTimeRange(resolvedStartAt, durationMinutes),
      quoteId: null,
      customerId,
      taxRateMilliPercent,
    });
  });
}

/** Books an approved quote with copies of its lines and tax rate, and marks it booked. */
export function bookQuote(
  database: Database,
  { startAt, durationMinutes, ...fields }: QuoteBooking,
): Promise<Job> {
  return database.runTransaction(async (transaction) => {
    assertJobDuration(durationMinutes);

    const quote = await getQuoteSummary(transaction, fields.quoteId);
    if (quote.jobId !== null) {
      throw new UserFacingError(
        `quote ${quote.id} already has job ${quote.jobId}`,
        'This quote is already booked.',
      );
    }
    if (!isQuoteApproved(quote.status)) {
      throw new UserFacingError(
        `quote ${quote.id} has status ${quote.status}, expected approved`,
        'This quote needs to be approved before you book it.',
      );
    }

    const bookingCount = await countQuoteBookings(transaction, quote.id);
    await setQuoteStatus(transaction, quote.id, 'booked');

    return insertBooking(transaction, {
      ...fields,
      ...createTimeRange(startAt, durationMinutes),
      // Derived, so that two devices that book one quote while offline create the same job.
      id: deriveId(quote.id, `job-${bookingCount}`),
      customerId: quote.customerId,
      vehicleId: quote.vehicleId,
      taxRateMilliPercent: quote.taxRateMilliPercent,
      lines: quote.lines,
    });
  });
}
