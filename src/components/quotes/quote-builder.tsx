import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconSignature from '@tabler/icons-react-native/IconSignature';
import type { ReactElement } from 'react';

import { VehiclePickerCard } from '@/components/customers/vehicle-picker-card';
import { Screen } from '@/components/layouts/screen';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { ServicePicker } from '@/components/services/service-picker';
import { TotalRow } from '@/components/services/total-row';
import { type Action, Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { MenuButton, type MenuItem } from '@/components/ui/menu-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatTaxRate } from '@/domain/money';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useQuoteActions } from '@/hooks/use-quote-actions';
import { useQuoteForm } from '@/hooks/use-quote-form';
import { useStartHandOver } from '@/hooks/use-start-hand-over';
import type { QuoteSource } from '@/services/quotes/load-quote-source';
import { showToast } from '@/stores/toast';

import { QuoteStatusBadge } from './quote-status-badge';

interface QuoteBuilderProps {
  source: QuoteSource;
  /** Offers this customer's vehicles while none is chosen. */
  customerId?: string;
  onSaved(quoteId: string): void;
}

/** Edits a new, draft or sent quote. */
export function QuoteBuilder({ source, customerId, onSaved }: QuoteBuilderProps): ReactElement {
  const { quote } = source;
  const form = useQuoteForm(source);
  const { sendQuote, changeStatus, confirmDeletion } = useQuoteActions();
  const startHandOver = useStartHandOver();
  const runUnguarded = useDiscardGuard(form.isDirty);
  const isAwaitingReply = quote?.status === 'sent' && !form.isDirty;

  /** The action saves first, so it always applies to what the screen shows. */
  function createAction(label: string, performAction: (quoteId: string) => unknown): Action {
    async function saveAndPerform(): Promise<void> {
      const quoteId = await form.saveChanges();
      if (!quoteId) return;

      onSaved(quoteId);
      await performAction(quoteId);
    }

    return { label, onPress: saveAndPerform };
  }

  const signAction = createAction('Sign here', (quoteId) => startHandOver({ kind: 'quote', quoteId }));
  const textAction = createAction('Send by text', (quoteId) => sendQuote(quoteId, 'text'));
  const approveAction = createAction('Mark approved', (quoteId) => changeStatus(quoteId, 'approved'));
  const declineAction = createAction('Mark declined', (quoteId) => changeStatus(quoteId, 'declined'));
  const saveAction = createAction('Save draft', () => showToast('Draft saved'));

  const menuItems: MenuItem[] = [
    isAwaitingReply ? textAction : saveAction,
    createAction('Share PDF', sendQuote),
    approveAction,
    declineAction,
  ];
  if (quote) {
    const onPress = (): Promise<void> => runUnguarded(() => confirmDeletion(quote.id));
    menuItems.push({ label: 'Delete quote', isDestructive: true, onPress });
  }

  const footer = (
    <>
      <TotalRow totals={form.totals} />
      {isAwaitingReply ? (
        <Row key="sent" align="stretch">
          <Button {...signAction} icon={IconSignature} variant="outline" fill />
          <Button {...approveAction} icon={IconCheck} fill />
        </Row>
      ) : (
        <Row key="draft" align="stretch">
          <Button {...textAction} icon={IconMessage} variant="outline" fill />
          <Button {...signAction} icon={IconSignature} fill />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title="Quote"
      headerStatus={<QuoteStatusBadge status={isAwaitingReply ? 'sent' : 'draft'} />}
      headerActions={<MenuButton title="Quote" items={menuItems} />}
    >
      <ScrollBody footer={footer}>
        <VehiclePickerCard
          vehicleId={form.vehicle?.id ?? null}
          customerId={customerId}
          error={form.vehicleError}
          onChange={({ vehicle }) => form.setVehicle(vehicle)}
        />
        <ServicePicker form={form.services} />
        {form.availableTaxRateMilliPercent > 0 && (
          <Card variant="row">
            <SwitchRow
              label={`Charge ${formatTaxRate(form.availableTaxRateMilliPercent)} sales tax`}
              isOn={form.isTaxed}
              onChange={form.setIsTaxed}
            />
          </Card>
        )}
        {!isAwaitingReply && (
          <Row align="stretch">
            <Button {...saveAction} variant="outline" fill />
            <Button {...approveAction} variant="outline" fill />
          </Row>
        )}
      </ScrollBody>
    </Screen>
  );
}
