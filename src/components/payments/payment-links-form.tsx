import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { paymentLinksFormSchema } from '@/schemas/payment-links';
import type { Settings } from '@/schemas/settings';

// The email keyboard has `@` on its first page; the URL keyboard does not.
const HANDLE_FIELD_PROPS = { kind: 'url', inputMode: 'email', returnKeyType: 'next' } as const;

export function PaymentLinksForm({ settings }: { settings: Settings }): ReactElement {
  const navigation = useRootNavigation();
  const update = useUpdateSettings();
  const { venmoLink, cashAppLink, zelleLink, payPalLink, cardLink } = settings;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(paymentLinksFormSchema),
    defaultValues: { venmoLink, cashAppLink, zelleLink, payPalLink, cardLink },
  });

  async function saveLinks(links: Partial<Settings>): Promise<void> {
    if ((await update.run(links)).isSuccess) navigation.goBack();
  }

  return (
    <EditorLayout title="Payment links" isDirty={formState.isDirty} onSubmit={handleSubmit(saveLinks)}>
      <Card>
        <Text color="secondaryText">
          Type your handle or paste a link. Each one you fill in gets a QR code on your invoices.
        </Text>
        <FormTextField
          {...HANDLE_FIELD_PROPS}
          control={control}
          name="venmoLink"
          label="Venmo"
          placeholder="@username"
        />
        <FormTextField
          {...HANDLE_FIELD_PROPS}
          control={control}
          name="cashAppLink"
          label="Cash App"
          placeholder="$cashtag"
        />
        <FormTextField
          {...HANDLE_FIELD_PROPS}
          control={control}
          name="zelleLink"
          label="Zelle"
          placeholder="Email, phone or bank’s link"
        />
        <FormTextField
          control={control}
          name="payPalLink"
          label="PayPal"
          placeholder="paypal.me/name"
          kind="url"
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="cardLink"
          label="Stripe or Square"
          placeholder="https://buy.stripe.com/…"
          kind="url"
        />
        <Notice message="Scan each code once with another phone to check that it opens your account." />
      </Card>
    </EditorLayout>
  );
}
