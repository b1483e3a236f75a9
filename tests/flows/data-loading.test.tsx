import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { insertTestCustomer, insertTestJob } from '@tests/support/builders';
import { fillField, flushUpdates, openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

/** Saves a setting while Today and Customers are mounted below. Returns the tables read from then on. */
async function saveSettingAboveTabs() {
  const { platform } = await renderApp();
  await pressControls('Customers');
  await openRoute('Settings');
  await pressControls('Business profile');
  await fillField('Business name', 'Bluebonnet Detailing');

  const tableNames = new Set();
  platform.sql.onStatement = (sqlText) => {
    for (const [, tableName] of sqlText.matchAll(/ from "(\w+)"/g)) tableNames.add(tableName);
  };
  await pressControls('Save');

  return tableNames;
}

async function openCustomerList(customerCount) {
  const context = await createTestContext();
  for (let index = 0; index < customerCount; index += 1) {
    await insertTestCustomer(context.database, { name: `Customer ${index}` });
  }

  await renderApp(context);
  await pressControls('Customers');
}

function getLoadedRowCount() {
  return screen.UNSAFE_getByType(FlashList).props.data.length;
}

async function loadNextPage() {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await flushUpdates();
}

describe('after a write', () => {
  test('refetches no query of a screen that is not focused', async () => {
    const tableNames = await saveSettingAboveTabs();

    expect(tableNames).toContain('settings');
    expect(tableNames).not.toContain('customer_search_texts');
    expect(tableNames).not.toContain('jobs');
  });

  test('refetches the queries of only the screen that regains focus', async () => {
    const tableNames = await saveSettingAboveTabs();

    await pressControls('Back');

    expect(tableNames).toContain('customer_search_texts');
    expect(tableNames).not.toContain('jobs');
  });
});

describe('a long list', () => {
  test('loads one more page of 30 rows at its end', async () => {
    await openCustomerList(100);
    const initialRowCount = getLoadedRowCount();

    await loadNextPage();

    expect(getLoadedRowCount() - initialRowCount).toBe(30);
  });

  test('mounts only the rows near the viewport', async () => {
    await openCustomerList(100);

    await loadNextPage();

    expect(screen.getAllByText(/^Customer \d+$/).length).toBeLessThan(40);
  });
});

test('shows only thumbnails in the gallery', async () => {
  const context = await createTestContext();
  const { id: jobId, customerId } = await insertTestJob(context.database);
  await insertTestDraft(context, { jobId, markCount: 0 });
  await renderApp(context);

  await openRoute('Gallery', { owner: { customerId }, ownerName: 'Dana Reyes' });

  const imageUris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  expect(new Set(imageUris.map((uri) => uri.split('/').at(-2)))).toEqual(new Set(['thumbnails']));
});
