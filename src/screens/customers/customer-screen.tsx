import IconFileDescription from '@tabler/icons-react-native/IconFileDescription';
import IconNotes from '@tabler/icons-react-native/IconNotes';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement } from 'react';

import { CustomerContactCard } from '@/components/customers/customer-contact-card';
import { CustomerVehiclesCard } from '@/components/customers/customer-vehicles-card';
import { HistoryCards } from '@/components/customers/history-cards';
import { OwnerFooter } from '@/components/customers/owner-footer';
import { OwnerMenu } from '@/components/customers/owner-menu';
import { ReturnIntervalCard } from '@/components/customers/return-interval-card';
import { DetailLayout } from '@/components/layouts/detail-layout';
import { QuoteRow } from '@/components/quotes/quote-row';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { Customer } from '@/db/schema/customer-tables';
import { isOwnerArchived } from '@/domain/job-owner';
import { parseLocalDate } from '@/domain/local-date';
import { useCustomerOverviewQuery, useSetReturnInterval } from '@/hooks/use-customers';
import type { RootScreenProps } from '@/navigation/route-types';
import { formatDate } from '@/utils/format-date';

function describeReminder({ returnIntervalDays, importedLastVisitOn }: Customer): string {
  if (returnIntervalDays === null) return 'Set one to see them in Reminders';
  if (importedLastVisitOn === null) return 'Counted from their last completed job';

  return `Last visit before import: ${formatDate(parseLocalDate(importedLastVisitOn))}`;
}

export function CustomerScreen({ navigation, route }: RootScreenProps<'Customer'>): ReactElement {
  const { customerId } = route.params;
  const owner = { customerId };
  const overviewQuery = useCustomerOverviewQuery(customerId);
  const setReturnInterval = useSetReturnInterval(customerId);
  const overview = overviewQuery.data;
  const isArchived = overview !== undefined && isOwnerArchived(overview.customer);

  const headerActions = overview && (
    <>
      <IconButton
        icon={IconPencil}
        label="Edit customer"
        onPress={() => navigation.navigate('CustomerEditor', { customerId })}
      />
      <OwnerMenu
        owner={owner}
        name={overview.customer.name}
        isArchived={isArchived}
        isRetained={overview.isRetained}
      />
    </>
  );

  return (
    <DetailLayout
      title="Customer"
      headerStatus={isArchived && <Badge label="Archived" tone="neutral" />}
      headerActions={headerActions}
      query={overviewQuery}
      renderFooter={({ customer: { vehicles } }) => (
        <OwnerFooter
          owner={owner}
          isArchived={isArchived}
          selection={{ customerId, vehicleId: vehicles.length === 1 ? vehicles[0]?.id : undefined }}
        />
      )}
    >
      {({ customer, archivedVehicles, openQuotes, ...history }) => (
        <>
          <CustomerContactCard customer={customer} />
          {customer.notes !== '' && (
            <SectionCard icon={IconNotes} title="Notes">
              <Text selectable>{customer.notes}</Text>
            </SectionCard>
          )}
          <CustomerVehiclesCard
            customerId={customerId}
            vehicles={[...customer.vehicles, ...archivedVehicles]}
          />
          {openQuotes.length > 0 && (
            <SectionCard icon={IconFileDescription} title="Open quotes">
              {openQuotes.map((quote) => (
                <QuoteRow key={quote.id} quote={quote} isCustomerHidden />
              ))}
            </SectionCard>
          )}
          <HistoryCards owner={owner} ownerName={customer.name} history={history} />
          <ReturnIntervalCard
            days={customer.returnIntervalDays}
            description={describeReminder(customer)}
            onChange={setReturnInterval.run}
          />
        </>
      )}
    </DetailLayout>
  );
}
