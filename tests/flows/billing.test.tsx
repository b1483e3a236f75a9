import { act, screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/platform/native/unavailable-billing';
import {
  advanceTime,
  flushUpdates,
  getCurrentRouteName,
  pressControls,
  renderApp,
} from '@tests/support/render-app';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

const DAY_MS = 86_400_000;
const FREE_TEXT = '0 of 3 free check-ins used';

async function openSettings({ state, isStoredAsPaid = false }) {
  const context = await createTestContext();
  if (isStoredAsPaid) await grantPaidTier(context);
  context.platform.billing.setState(state);

  await renderApp(context);
  await pressControls('Settings');
  return context;
}

test.each([
  ['free', FREE_TEXT],
  ['pro', 'Yours to keep'],
  ['trial', 'Active through Jan 14, 2027'],
  ['expired', `Pro ended Jan 6, 2027 · ${FREE_TEXT}`],
])('shows the subscription of the %s state', async (state, expectedText) => {
  await openSettings({ state });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each(['slow', 'unreachable'])('launches in the stored tier when the store is %s', async (state) => {
  await openSettings({ state, isStoredAsPaid: true });

  expect(screen.getByText('Yours to keep')).toBeOnTheScreen();
});

test('shows a toast and stays on the free tier when the store refuses', async () => {
  await openSettings({ state: 'refusing' });

  await pressControls('Subscription', 'Start 7-day free trial', 'Back');

  expect(screen.getByText('The purchase didn’t go through. Your plan hasn’t changed.')).toBeOnTheScreen();
  expect(screen.getByText(FREE_TEXT)).toBeOnTheScreen();
});

test('loads the store’s prices on a retry after it was unreachable', async () => {
  const { platform } = await openSettings({ state: 'unreachable' });
  await pressControls('Subscription');
  platform.billing.state = 'free';

  await pressControls('Try again');

  expect(await screen.findByText('$12.99')).toBeOnTheScreen();
});

test('keeps a purchase made while a slow answer was pending', async () => {
  const context = await openSettings({ state: 'slow' });

  await act(async () => context.platform.billing.setState('pro'));
  await advanceTime(context, 3000);

  expect(screen.getByText('Yours to keep')).toBeOnTheScreen();
});

test('ends the paid tier at expiry without a restart', async () => {
  const context = await openSettings({ state: 'trial' });
  context.platform.clock.now += 7 * DAY_MS;

  await advanceTime(context, 60_000);

  expect(await screen.findByText(/^Pro ended Jan 14, 2027/)).toBeOnTheScreen();
});

test('continues in the unlocked form after a purchase', async () => {
  await openSettings({ state: 'free' });

  await pressControls('Waiver', 'Unlock with Pro', 'One-time purchase', 'Get Curbshine Pro');

  expect(await screen.findByLabelText('What the customer agrees to')).toBeOnTheScreen();
});

test('restores a purchase that the store holds', async () => {
  const { platform } = await openSettings({ state: 'free' });
  platform.billing.entitlement = { tier: 'pro' };

  await pressControls('Subscription', 'Restore purchase');

  expect(getCurrentRouteName()).toBe('Settings');
  expect(screen.getByText('Yours to keep')).toBeOnTheScreen();
});

test('offers no price when the app has no store adapter', async () => {
  const context = await createTestContext();
  await renderApp({ ...context, platform: { ...context.platform, billing: unavailableBilling } });

  await pressControls('Settings', 'Subscription');
  await flushUpdates();

  expect(screen.getByText('Purchases aren’t available in this version of Curbshine.')).toBeOnTheScreen();
  expect(screen.queryByText(/\$\d/)).toBeNull();
});
