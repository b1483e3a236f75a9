import { z } from 'zod';

import {
  hasInsecureScheme,
  MAX_PAYMENT_LINK_LENGTH,
  parsePaymentAddress,
  type PaymentLinkKind,
} from '@/domain/payment-links';

import { createTextField } from './fields';

/** A typed handle or pasted URL to its normalized form; blank stays blank. */
function createLinkField(kind: PaymentLinkKind, message: string): z.ZodType<string, string> {
  return createTextField(MAX_PAYMENT_LINK_LENGTH)
    .refine((text) => !hasInsecureScheme(text), 'A link must start with https://')
    .transform((text) => (text === '' ? '' : parsePaymentAddress(kind, text)?.text))
    .pipe(z.string(message));
}

export const paymentLinksFormSchema = z.object({
  venmoLink: createLinkField('venmo', 'Enter your @username or a venmo.com link'),
  cashAppLink: createLinkField('cashApp', 'Enter your $cashtag or a cash.app link'),
  zelleLink: createLinkField(
    'zelle',
    'Enter an email, a US number with its area code, or your bank’s Zelle link',
  ),
  payPalLink: createLinkField('payPal', 'Enter your PayPal.Me name or link, not your email'),
  cardLink: createLinkField('card', 'Paste the whole payment link from Stripe or Square'),
});
