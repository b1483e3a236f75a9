import { screen } from '@testing-library/react-native';

import { getQuoteSummary, listQuotes, replaceQuoteLines } from '@/db/repositories/quote-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { insertTestVehicle } from '@tests/support/builders';
import { insertTestQuote } from '@tests/support/quote-builders';
import {
  fillField,
  getCurrentRouteName,
  openRoute,
  pressControls,
  renderApp,
} from '@tests/support/render-app';

const FIRST_PAGE = { offset: 0, limit: 30 };

async function openNewQuote(settings = {}) {
  const context = await renderApp();
  await updateSettings(context.database, settings);
  const { customerId } = await insertTestVehicle(context.database, { size: 'truck' });

  await openRoute('Quote', { customerId });
  return { ...context, customerId };
}

async function openQuote(status) {
  const context = await renderApp();
  const { id: quoteId } = await insertTestQuote(context.database, { status });

  await openRoute('Quote', { quoteId });
  return { ...context, quoteId };
}

describe('a new quote', () => {
  test('starts with the travel fee and tax rate from Settings', async () => {
    await openNewQuote({ defaultTravelFeeCents: 1500, taxRateMilliPercent: 8250 });

    await pressControls('Full detail', 'Pet hair removal');

    expect(screen.getByLabelText('Total, $211.09')).toBeOnTheScreen();
  });

  test('can leave out the sales tax', async () => {
    await openNewQuote({ taxRateMilliPercent: 8250 });

    await pressControls('Full detail', 'Charge 8.25% sales tax', 'Mark approved');

    expect(await screen.findByLabelText('Total, $160.00')).toBeOnTheScreen();
  });

  test('adds a surcharge and subtracts a discount', async () => {
    await openNewQuote();

    await pressControls('Full detail', 'Add surcharge', 'Add discount');
    await fillField('Surcharge name', 'Heavy mud');
    await fillField('Surcharge amount', '35');
    await fillField('Discount amount', '10.50');

    expect(screen.getByLabelText('Total, $184.50')).toBeOnTheScreen();
  });

  test('prices the package again for another vehicle', async () => {
    const { database, customerId } = await openNewQuote();
    await insertTestVehicle(database, { customerId, make: 'Honda', model: 'Civic', size: 'sedan' });

    await pressControls('Full detail', 'Change vehicle', /Honda Civic/);

    expect(await screen.findByLabelText('Total, $120.00')).toBeOnTheScreen();
  });

  test('explains an ambiguous amount beside its field and saves nothing', async () => {
    const { database } = await openNewQuote();
    await pressControls('Full detail', 'Edit price');
    await fillField('Package amount', '12,50');

    await pressControls('Save draft');

    expect(screen.getByText(/Enter an amount like 120/)).toBeOnTheScreen();
    expect(await listQuotes(database, FIRST_PAGE)).toEqual([]);
  });

  test('is stored once when it is saved twice', async () => {
    const { database } = await openNewQuote();

    await pressControls('Full detail', 'Save draft', 'Engine bay', 'Save draft');

    expect(await listQuotes(database, FIRST_PAGE)).toMatchObject([{ totals: { totalCents: 20_000 } }]);
  });

  test('asks before discarding unsaved changes', async () => {
    await openNewQuote();

    await pressControls('Full detail', 'Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('Send by text', () => {
  test('opens a text with the PDF and marks the quote sent', async () => {
    const { platform } = await openNewQuote();

    await pressControls('Full detail', 'Send by text');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(platform.messaging.texts).toMatchObject([
      { body: expect.stringContaining('$160.00'), attachment: { fileName: 'Quote - Dana Reyes.pdf' } },
    ]);
  });

  test('sends the total on the screen when the stored lines have since changed', async () => {
    const { database, platform, quoteId } = await openQuote('draft');
    await replaceQuoteLines(database, quoteId, [
      { kind: 'package', label: 'Wash', cents: 5000, catalogItemId: null },
    ]);

    await pressControls('Send by text');

    expect(platform.messaging.texts).toMatchObject([{ body: expect.stringContaining('$195.00') }]);
  });

  test('keeps the draft when the text is cancelled', async () => {
    const { database, platform, quoteId } = await openQuote('draft');
    platform.messaging.result = 'cancelled';

    await pressControls('Send by text');

    expect(await getQuoteSummary(database, quoteId)).toMatchObject({ status: 'draft' });
  });

  test('opens the share sheet on a device that cannot text', async () => {
    const { platform } = await openQuote('draft');
    platform.messaging.result = 'unavailable';

    await pressControls('Send by text');

    expect(platform.sharing.sharedFiles).toMatchObject([{ fileName: 'Quote - Dana Reyes.pdf' }]);
  });
});

describe('a saved quote', () => {
  test('is booked in one press once it is marked approved', async () => {
    await openQuote('sent');

    await pressControls('Mark approved', 'Book');

    expect(getCurrentRouteName()).toBe('BookQuote');
  });

  test('returns from approved to draft when editing is confirmed', async () => {
    await openQuote('approved');

    await pressControls('Edit quote', 'Return to draft');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  test('stays approved when editing is cancelled', async () => {
    await openQuote('approved');

    await pressControls('Edit quote', 'Cancel');

    expect(screen.getByText('Approved')).toBeOnTheScreen();
  });

  test('can be declined', async () => {
    await openQuote('sent');

    await pressControls('More actions', 'Mark declined');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  test('offers its job instead of editing once booked', async () => {
    await openQuote('booked');
    expect(screen.queryByRole('button', { name: /Edit quote|More actions/ })).toBeNull();

    await pressControls('Open job');

    expect(getCurrentRouteName()).toBe('Job');
  });

  test('leaves the list when it is deleted', async () => {
    const { database } = await renderApp();
    await insertTestQuote(database);
    await pressControls('Money', 'Quotes', 'Quote for Dana Reyes');

    await pressControls('More actions', 'Delete quote', 'Delete');

    expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
  });
});

describe('the catalog', () => {
  test('shows an edited package price', async () => {
    await renderApp();
    await openRoute('Packages');

    await pressControls('Full detail');
    await fillField('Truck', '$1,200.5');
    await pressControls('Save');

    expect(await screen.findByText('$1,200.50')).toBeOnTheScreen();
  });

  test.each([
    ['Packages', 'Full detail', 'Delete package'],
    ['AddOns', 'Engine bay', 'Delete add-on'],
  ])('removes an item from %s after a confirmation', async (routeName, itemName, deleteLabel) => {
    await renderApp();
    await openRoute(routeName);

    await pressControls(itemName, deleteLabel, 'Delete');

    expect(getCurrentRouteName()).toBe(routeName);
    expect(screen.queryByText(itemName)).toBeNull();
  });
});
