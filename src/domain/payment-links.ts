import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { formatDecimalAmount } from './money';
import { getPhoneDigits, parsePhone } from './phone';

export const PAYMENT_LINK_KINDS = ['venmo', 'cashApp', 'zelle', 'payPal', 'card'] as const;
export type PaymentLinkKind = (typeof PAYMENT_LINK_KINDS)[number];

/** A longer link makes a QR code too dense to scan from a printed invoice. */
export const MAX_PAYMENT_LINK_LENGTH = 400;

/** A handle, from which links are built, or a URL that is used unchanged. `text` is the form to store. */
export interface PaymentAddress {
  type: 'handle' | 'url';
  text: string;
}

export interface PaymentLink {
  kind: PaymentLinkKind;
  url: string;
  /** Shown beside the QR code, so that the customer can pay without it. */
  recipient: string;
  hasAmount: boolean;
}

interface LinkDetails {
  cents: number;
  note: string;
  payeeName: string;
}

interface HandleService {
  handlePrefix: string;
  /** Captures the name in a typed handle. */
  handlePattern: RegExp;
  /** Captures the name in a profile URL. */
  profilePattern: RegExp;
  /** Matches every URL of the service, such as that of a QR code made by its app. */
  urlPattern: RegExp;
}

const HANDLE_SERVICES: Record<'venmo' | 'cashApp' | 'payPal', HandleService> = {
  venmo: {
    handlePrefix: '@',
    handlePattern: /^@?([\w-]{1,30})$/,
    profilePattern:
      /^https:\/\/(?:\w+\.)?venmo\.com\/(?:u\/)?(?!code(?:[/?#]|$))@?([\w-]{1,30})\/?(?:[?#].*)?$/i,
    urlPattern: /^https:\/\/(?:\w+\.)?venmo\.com\/./i,
  },
  cashApp: {
    handlePrefix: '$',
    handlePattern: /^[$@]?([\w-]{1,20})$/,
    profilePattern: /^https:\/\/(?:www\.)?cash\.(?:app|me)\/(?:\$|%24)([\w-]{1,20})(?:[/?#].*)?$/i,
    urlPattern: /^https:\/\/(?:www\.)?cash\.(?:app|me)\/./i,
  },
  payPal: {
    handlePrefix: 'paypal.me/',
    handlePattern: /^@?([a-z\d]{1,20})$/i,
    profilePattern: /^https:\/\/(?:www\.)?paypal\.(?:me|com\/paypalme)\/([a-z\d]{1,20})(?:[/?#].*)?$/i,
    urlPattern: /^https:\/\/(?:www\.)?(?:paypal\.com|py\.pl)\/./i,
  },
};

const HTTPS_URL_PATTERN = /^https:\/\/(?:[a-z\d-]+\.)+[a-z]{2,}(?:[/?#][!-~]*)?$/i;
const EMAIL_PATTERN = /^[\w.%+'-]+@(?:[a-z\d-]+\.)+[a-z]{2,}$/i;
const US_PHONE_DIGITS_PATTERN = /^1\d{10}$/;

/** Returns whether `text` starts with a URL scheme other than `https`. */
export function hasInsecureScheme(text: string): boolean {
  return /^(?!https:)[a-z][a-z\d+.-]*:/i.test(text.trim());
}

function parseHttpsUrl(text: string): PaymentAddress | null {
  const url = `https://${text.replace(/^https:\/\//i, '')}`;

  return HTTPS_URL_PATTERN.test(url) ? { type: 'url', text: url } : null;
}

function parseHandleAddress(service: HandleService, text: string): PaymentAddress | null {
  const url = parseHttpsUrl(text)?.text ?? '';
  const [, name] = service.handlePattern.exec(text) ?? service.profilePattern.exec(url) ?? [];
  if (name !== undefined) return { type: 'handle', text: service.handlePrefix + name };

  return service.urlPattern.test(url) ? { type: 'url', text: url } : null;
}

function parseZelleAddress(text: string): PaymentAddress | null {
  if (EMAIL_PATTERN.test(text)) return { type: 'handle', text };
  if (/[a-z]/i.test(text)) return parseHttpsUrl(text);

  const phone = parsePhone(text) ?? '';
  return US_PHONE_DIGITS_PATTERN.test(getPhoneDigits(phone)) ? { type: 'handle', text: phone } : null;
}

/** Parses a typed handle or a pasted URL. Returns null when `text` is blank or invalid for `kind`. */
export function parsePaymentAddress(kind: PaymentLinkKind, text: string): PaymentAddress | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_PAYMENT_LINK_LENGTH) return null;

  if (kind === 'card') return parseHttpsUrl(trimmedText);
  if (kind === 'zelle') return parseZelleAddress(trimmedText);

  return parseHandleAddress(HANDLE_SERVICES[kind], trimmedText);
}

function buildZelleUrl(handle: string, payeeName: string): string {
  const token = handle.includes('@') ? handle : handle.replace(/\D/g, '');
  const data = base64.encode(utf8ToBytes(JSON.stringify({ name: payeeName, action: 'payment', token })));

  // A query parser reads a literal `+` as a space.
  return `https://enroll.zellepay.com/qr-codes?data=${data.replaceAll('+', '%2B')}`;
}

function buildHandleUrl(kind: PaymentLinkKind, handle: string, details: LinkDetails): string {
  const amount = formatDecimalAmount(details.cents);

  if (kind === 'zelle') return buildZelleUrl(handle, details.payeeName);
  if (kind === 'cashApp') return `https://cash.app/${handle}/${amount}`;
  if (kind === 'payPal') return `https://${handle}/${amount}`;

  return `https://venmo.com/${handle.slice(1)}?txn=pay&amount=${amount}&note=${encodeURIComponent(details.note)}`;
}

/** Returns the link for the stored `addressText`, or null when that is blank or invalid. */
export function buildPaymentLink(
  kind: PaymentLinkKind,
  addressText: string,
  details: LinkDetails,
): PaymentLink | null {
  const address = parsePaymentAddress(kind, addressText);
  if (address === null) return null;
  if (address.type === 'url') return { kind, url: address.text, recipient: address.text, hasAmount: false };

  return {
    kind,
    url: buildHandleUrl(kind, address.text, details),
    recipient: address.text,
    hasAmount: kind !== 'zelle',
  };
}
