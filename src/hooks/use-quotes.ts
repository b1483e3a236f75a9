import type { UseQueryResult } from '@tanstack/react-query';

import { getQuoteSummary, listQuotes, type QuoteSummary } from '@/db/repositories/quote-repository';

import { type PagedQuery, usePagedQuery, useServiceQuery } from './use-service-query';

export function useQuoteListQuery(): PagedQuery<QuoteSummary> {
  return usePagedQuery(['quotes'], ({ database }, page) => listQuotes(database, page));
}

export function useQuoteQuery(quoteId: string): UseQueryResult<QuoteSummary> {
  return useServiceQuery(['quote', quoteId], ({ database }) => getQuoteSummary(database, quoteId));
}
