import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from './text';

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('makes live text a live region on Android', () => {
  render(<Text aria-live="polite">Wrong PIN</Text>);

  expect(screen.getByText('Wrong PIN').props.accessibilityLiveRegion).toBe(
    Platform.select({ android: 'polite' }),
  );
});

test('announces a change of live text on iOS', () => {
  render(<Text aria-live="polite">Customer {1} of 3</Text>);

  screen.rerender(<Text aria-live="polite">Customer {2} of 3</Text>);

  expect(listAnnouncements()).toEqual(Platform.select({ ios: ['Customer 2 of 3'], android: [] }));
});

test('announces an alert when it appears on iOS', () => {
  render(
    <Text role="alert" aria-live="polite">
      Enter a name
    </Text>,
  );

  expect(listAnnouncements()).toEqual(Platform.select({ ios: ['Enter a name'], android: [] }));
});
