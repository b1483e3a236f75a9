import type { UseQueryResult } from '@tanstack/react-query';

import { getQuoteSummary, listQuotes, type QuoteSummary } from '@/db/repositories/quote-repository';
import { loadQuoteSource, type QuoteSource, type QuoteTarget } from '@/services/quotes/load-quote-source';

import { type PagedQuery, usePagedQuery, useServiceQuery } from './use-service-query';

export function useQuoteListQuery(): PagedQuery<QuoteSummary> {
  return usePagedQuery(['quotes'], ({ database }, page) => listQuotes(database, page));
}

export function useQuoteQuery(quoteId: string): UseQueryResult<QuoteSummary> {
  return useServiceQuery(['quote', quoteId], ({ database }) => getQuoteSummary(database, quoteId));
}

export function useQuoteSourceQuery(target: QuoteTarget): UseQueryResult<QuoteSource> {
  // The first save adds `quoteId` to `target`; the form must stay mounted while that loads.
  return useServiceQuery(['quoteSource', target], ({ database }) => loadQuoteSource(database, target), {
    keepsPreviousData: true,
  });
}
