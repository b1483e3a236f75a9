import { buildPaymentLink, parsePaymentAddress } from './payment-links';

const DETAILS = { cents: 9500, note: 'Invoice 1042', payeeName: 'Nguyễn >>> Detailing' };
const VENMO_URL = 'https://venmo.com/alex-m?txn=pay&amount=95.00&note=Invoice%201042';

const HANDLE_CASES = [
  ['venmo', 'alex-m', VENMO_URL],
  ['venmo', ' @alex-m\n', VENMO_URL],
  ['venmo', 'venmo.com/alex-m', VENMO_URL],
  ['venmo', 'https://account.venmo.com/u/alex-m', VENMO_URL],
  ['venmo', 'https://venmo.com/alex-m?txn=pay&amount=5', VENMO_URL],
  ['cashApp', 'alexm', 'https://cash.app/$alexm/95.00'],
  ['cashApp', '$alexm', 'https://cash.app/$alexm/95.00'],
  ['cashApp', 'https://cash.app/$alexm/20?qr=1', 'https://cash.app/$alexm/95.00'],
  ['payPal', 'alexm', 'https://paypal.me/alexm/95.00'],
  ['payPal', 'PayPal.Me/alexm', 'https://paypal.me/alexm/95.00'],
  ['payPal', 'Https://www.paypal.com/paypalme/alexm/20?locale.x=en_US', 'https://paypal.me/alexm/95.00'],
];

test.each(HANDLE_CASES)('builds a %s link with the amount from %j', (kind, text, expectedUrl) => {
  expect(buildPaymentLink(kind, text, DETAILS)).toMatchObject({ url: expectedUrl, hasAmount: true });
});

test.each(HANDLE_CASES)('builds the same %s link from the stored form of %j', (kind, text, expectedUrl) => {
  const storedText = parsePaymentAddress(kind, text).text;

  expect(buildPaymentLink(kind, storedText, DETAILS).url).toBe(expectedUrl);
});

test.each([
  ['venmo', 'https://venmo.com/code?user_id=123&created=456'],
  ['payPal', 'https://www.paypal.com/qrcodes/p2pqrc/ABC123'],
  ['zelle', 'https://enroll.zellepay.com/qr-codes?data=eyJ9=='],
  ['card', 'https://buy.stripe.com/aBc123?locale=en'],
  ['card', 'https://square.link/u/aBc123'],
])('keeps the pasted %s link %s unchanged', (kind, url) => {
  expect(buildPaymentLink(kind, url, DETAILS)).toMatchObject({ url, hasAmount: false });
});

test.each([
  ['alex@example.com', 'alex@example.com'],
  ['+1 512.555.0100', '5125550100'],
])('encodes the Zelle address %s as the token %s', (text, expectedToken) => {
  const data = new URL(buildPaymentLink('zelle', text, DETAILS).url).searchParams.get('data');

  expect(JSON.parse(Buffer.from(data, 'base64').toString())).toEqual({
    name: 'Nguyễn >>> Detailing',
    action: 'payment',
    token: expectedToken,
  });
});

test.each([
  ['card', ''],
  ['card', 'http://pay.example.com/a'],
  ['card', 'javascript:alert(1)'],
  ['card', 'ftp://pay.example.com'],
  ['card', 'https://buy.stripe.com@example.com/a'],
  ['card', 'https://pay.example.com/a b'],
  ['card', 'alexm'],
  ['card', `https://pay.example.com/${'a'.repeat(400)}`],
  ['venmo', 'venmo://paycharge?recipients=alex'],
  ['venmo', 'https://venmo.com.example.com/alex'],
  ['venmo', 'https://cash.app/$alexm'],
  ['venmo', 'Alex Moreno'],
  ['payPal', 'alex@example.com'],
  ['zelle', ''],
  ['zelle', '555-0100'],
])('rejects the %s address %j', (kind, text) => {
  expect(parsePaymentAddress(kind, text)).toBeNull();
});
