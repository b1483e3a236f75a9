import type { UseQueryResult } from '@tanstack/react-query';

import type { Revenue } from '@/domain/revenue';
import type { RevenuePeriod } from '@/domain/revenue-period';
import { exportRevenueCsv } from '@/services/revenue/export-revenue-csv';
import { getRevenue } from '@/services/revenue/get-revenue';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useRevenueQuery(period: RevenuePeriod): UseQueryResult<Revenue> {
  return useServiceQuery(['revenue', period], ({ database }) => getRevenue(database, period), {
    keepsPreviousData: true,
  });
}

export function useShareRevenueCsv(): ServiceMutation<RevenuePeriod> {
  return useServiceMutation(
    async (context, period: RevenuePeriod) =>
      context.platform.sharing.shareFile(await exportRevenueCsv(context, period)),
    { errorMessage: 'Couldn’t export the file. Check your free storage and try again.', isReadOnly: true },
  );
}
