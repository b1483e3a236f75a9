import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { confirmAction } from '@/stores/dialog-store';
import { showToast } from '@/stores/toast';
import {
  flushUpdates,
  getCurrentRouteName,
  openRoute,
  pressControls,
  renderApp,
} from '@tests/support/render-app';
import { pressSystemBack } from '@tests/support/wizard-actions';

/** Holds the database, as a sync merge does. Returns the function that releases it. */
function lockDatabase(database) {
  let releaseLock;
  const lock = new Promise((resolve) => (releaseLock = resolve));
  void database.runTransaction(() => lock);

  return releaseLock;
}

test('closes only the editor when the user goes back during a slow save', async () => {
  const { database } = await renderApp();
  await openRoute('Settings');
  await openRoute('Invoicing');
  const releaseLock = lockDatabase(database);
  await pressControls('Save');
  await pressSystemBack();

  releaseLock();
  await flushUpdates();

  expect(getCurrentRouteName()).toBe('Settings');
});

test('keeps a touch on a toast’s action when the finger moves', async () => {
  await renderApp();

  act(() => showToast('Moved the job', [{ label: 'Undo', onPress: jest.fn() }]));

  expect((await screen.findByLabelText('Undo')).props.onResponderTerminationRequest()).toBe(false);
});

test('cancels a dialog on the escape gesture of its native modal view', async () => {
  await renderApp();
  let confirmation;
  await act(async () => void (confirmation = confirmAction({ title: 'Delete?', confirmLabel: 'Delete' })));

  const modalView = screen.root.find(({ type, props }) => type === 'View' && props.accessibilityViewIsModal);
  fireEvent(modalView, 'accessibilityEscape');

  expect(await confirmation).toBe(false);
});

test('keeps the action of an empty list above the keyboard', async () => {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true, height: 336 }));
  await renderApp();

  await pressControls('Customers');

  const { contentContainerStyle } = screen.UNSAFE_getAllByType(ScrollView).at(-1).props;
  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBe(336);
});
