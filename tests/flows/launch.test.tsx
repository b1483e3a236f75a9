import { screen } from '@testing-library/react-native';

import { pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';

async function launchWithUnreadableDatabase() {
  const context = await createTestContext();
  context.platform.sql.onStatement = () => {
    throw new Error('disk I/O error');
  };

  return renderApp(context);
}

test('opens on Today', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('shows an error screen when the database cannot be opened', async () => {
  await launchWithUnreadableDatabase();

  expect(await screen.findByText('Couldn’t open your data')).toBeOnTheScreen();
});

test('opens after a retry once the database is readable', async () => {
  const { platform } = await launchWithUnreadableDatabase();
  platform.sql.onStatement = null;

  await pressControls('Try again');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});
