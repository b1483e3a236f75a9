import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/db/records';
import type { ServiceContext } from '@/services/service-context';

import { useIsScreenFocused } from './use-is-screen-focused';
import { useServices } from './use-services';

const DEFAULT_PAGE_SIZE = 30;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface ServiceQueryOptions {
  /** Shows the previous key's data while a new key loads, as when stepping through weeks. */
  keepsPreviousData?: boolean;
}

/** Reads data for a screen. After a write it refetches at once when focused, otherwise on regaining focus. */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  loadData: (context: ServiceContext) => Promise<Data>,
  { keepsPreviousData = false }: ServiceQueryOptions = {},
): UseQueryResult<Data> {
  const services = useServices();

  return useQuery({
    queryKey,
    queryFn: () => loadData(services),
    enabled: useIsScreenFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Item>({ pages }: { pages: Item[][] }): Item[] {
  return pages.flat();
}

/** As `useServiceQuery`, for a list that loads page by page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  loadPage: (context: ServiceContext, page: Page) => Promise<Item[]>,
  pageSize: number = DEFAULT_PAGE_SIZE,
): PagedQuery<Item> {
  const services = useServices();

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(services, { offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < pageSize ? undefined : offset + pageSize,
    select: flattenPages<Item>,
    enabled: useIsScreenFocused(),
    placeholderData: keepPreviousData,
  });
}
