import IconFileInvoice from '@tabler/icons-react-native/IconFileInvoice';
import type { ReactElement } from 'react';

import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useDuplicateInvoiceNumbersQuery } from '@/hooks/use-sync';

const MAX_LISTED_NUMBERS = 12;

/** Reports the invoice numbers that two devices issued before they shared data. */
export function DuplicateNumbersCard(): ReactElement | null {
  const numbers = useDuplicateInvoiceNumbersQuery().data ?? [];
  if (numbers.length === 0) return null;

  const unlistedCount = numbers.length - MAX_LISTED_NUMBERS;

  return (
    <SectionCard icon={IconFileInvoice} title="Invoice numbers used twice">
      <Text weight="semibold">
        {numbers.slice(0, MAX_LISTED_NUMBERS).join(', ')}
        {unlistedCount > 0 && ` and ${unlistedCount} more`}
      </Text>
      <Text size="sm" color="secondaryText">
        Two devices used the same number before they were linked. Both invoices are kept, with the number the
        customer saw.
      </Text>
    </SectionCard>
  );
}
