import IconCalendarPlus from '@tabler/icons-react-native/IconCalendarPlus';
import IconShare from '@tabler/icons-react-native/IconShare';
import type { ReactElement } from 'react';

import { VEHICLE_SIZE_ICONS } from '@/components/customers/vehicle-row';
import { Screen } from '@/components/layouts/screen';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { type Action, Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { MenuButton, type MenuItem } from '@/components/ui/menu-button';
import { Notice } from '@/components/ui/notice';
import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import type { QuoteSummary } from '@/db/repositories/quote-repository';
import { useQuoteActions } from '@/hooks/use-quote-actions';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { confirmAction } from '@/stores/dialog-store';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

import { QuoteApprovalCard } from './quote-approval-card';
import { QuoteLinesCard } from './quote-lines-card';
import { QuoteStatusBadge } from './quote-status-badge';

/** Shows an approved, booked or declined quote. */
export function QuoteDetail({ quote }: { quote: QuoteSummary }): ReactElement {
  const navigation = useRootNavigation();
  const { sendQuote, changeStatus, confirmDeletion } = useQuoteActions();
  const { id: quoteId, status, customer, vehicle, jobId } = quote;
  const isApproved = status === 'approved';
  const approvalName = quote.approvalSignatureFileId ? 'signature' : 'approval';

  async function confirmEditing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Edit this approved quote?',
      message: `It goes back to draft and the customer’s ${approvalName} is removed.`,
      confirmLabel: 'Return to draft',
    });

    if (isConfirmed) await changeStatus(quoteId, 'draft');
  }

  async function confirmDeclining(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Mark this approved quote declined?',
      message: `The customer’s ${approvalName} is removed.`,
      confirmLabel: 'Mark declined',
      isDestructive: true,
    });

    if (isConfirmed) await changeStatus(quoteId, 'declined');
  }

  function getPrimaryAction(): Action {
    if (jobId) return { label: 'Open job', onPress: () => navigation.navigate('Job', { jobId }) };
    if (!isApproved) return { label: 'Reopen', onPress: () => changeStatus(quoteId, 'draft') };

    return {
      label: 'Book',
      icon: IconCalendarPlus,
      onPress: () => navigation.navigate('BookQuote', { quoteId }),
    };
  }

  const menuItems: MenuItem[] = [
    { label: 'Mark declined', isHidden: !isApproved, onPress: confirmDeclining },
    { label: 'Delete quote', isDestructive: true, onPress: () => confirmDeletion(quoteId) },
  ];

  const footer = (
    <Row align="stretch">
      <Button label="Share PDF" icon={IconShare} variant="outline" fill onPress={() => sendQuote(quoteId)} />
      <Button {...getPrimaryAction()} fill />
    </Row>
  );

  return (
    <Screen
      title="Quote"
      headerStatus={<QuoteStatusBadge status={status} />}
      headerActions={status !== 'booked' && <MenuButton title="Quote" items={menuItems} />}
    >
      <ScrollBody footer={footer}>
        <Card variant="row">
          <ListRow
            icon={VEHICLE_SIZE_ICONS[vehicle.size]}
            title={formatVehicleName(vehicle)}
            subtitle={joinDetails([customer.name, VEHICLE_SIZE_LABELS[vehicle.size]])}
            onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
          />
        </Card>
        <QuoteLinesCard
          totals={quote.totals}
          action={isApproved ? { label: 'Edit quote', onPress: confirmEditing } : undefined}
        />
        <QuoteApprovalCard quote={quote} />
        {status === 'booked' && (
          <Notice message="A booked quote stays as it was approved. To change the work, open the job." />
        )}
      </ScrollBody>
    </Screen>
  );
}
