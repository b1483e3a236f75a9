import type { UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { getQuoteSummary, type QuoteSummary } from '@/db/repositories/quote-repository';
import type { Job } from '@/db/schema/job-tables';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { bookJob, bookQuote, type JobBooking, type QuoteBooking } from '@/services/jobs/book-job';
import { loadNewJobDefaults, type NewJobDefaults, type NewJobOrigin } from '@/services/jobs/new-job-defaults';
import { suggestStartTime } from '@/services/jobs/suggest-start-time';
import { showToast } from '@/stores/toast';

import { useSendJobText } from './use-send-job-text';
import { useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export interface QuoteBookingDefaults {
  quote: QuoteSummary;
  suggestedStartAt: number;
}

export function useNewJobDefaultsQuery(origin: NewJobOrigin): UseQueryResult<NewJobDefaults> {
  return useServiceQuery(['newJobDefaults', origin], ({ database }) => loadNewJobDefaults(database, origin));
}

export function useQuoteBookingDefaultsQuery(quoteId: string): UseQueryResult<QuoteBookingDefaults> {
  return useServiceQuery(['quoteBookingDefaults', quoteId], async ({ database }) => {
    const quote = await getQuoteSummary(database, quoteId);

    return { quote, suggestedStartAt: await suggestStartTime(database, quote.durationMinutes) };
  });
}

/** Returns a function that saves a booking and replaces the form with the new job. */
function useSaveBooking<Booking>(
  saveBooking: (database: Database, booking: Booking) => Promise<Job>,
): (booking: Booking) => Promise<void> {
  const navigation = useRootNavigation();
  const bookMutation = useServiceMutation(({ database }, booking: Booking) => saveBooking(database, booking));
  const sendConfirmation = useSendJobText('booked');

  return async (booking) => {
    const outcome = await bookMutation.run(booking);
    if (!outcome.isSuccess) return;

    const job = outcome.result;
    navigation.replace('Job', { jobId: job.id });
    if (job.startAt > job.createdAt) {
      showToast('Job booked', [{ label: 'Text confirmation', onPress: () => sendConfirmation.run(job.id) }]);
    }
  };
}

export function useBookJob(): (booking: JobBooking) => Promise<void> {
  return useSaveBooking(bookJob);
}

export function useBookQuote(): (booking: QuoteBooking) => Promise<void> {
  return useSaveBooking(bookQuote);
}
