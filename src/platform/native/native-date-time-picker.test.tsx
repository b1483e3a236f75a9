import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));

function createPickerProps() {
  return {
    mode: 'time',
    accessibilityLabel: 'Time picker',
    timestamp: 0,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

function renderPicker() {
  const props = createPickerProps();
  render(<NativeDateTimePicker {...props} />);

  return props;
}

function getLibraryProps() {
  return DateTimePicker.mock.lastCall[0];
}

test('reports the picked time to the latest onChange', () => {
  renderPicker();
  const latestProps = createPickerProps();
  screen.rerender(<NativeDateTimePicker {...latestProps} />);

  getLibraryProps().onValueChange({}, new Date(900_000));

  expect(latestProps.onChange).toHaveBeenCalledWith(900_000);
});

test('closes after a pick only on Android, where the picker is a dialog', () => {
  const { onClose } = renderPicker();

  getLibraryProps().onValueChange({}, new Date(900_000));

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test.each(['onDismiss', 'onError'])('closes on %s', (callbackName) => {
  const { onClose } = renderPicker();

  getLibraryProps()[callbackName]();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(['onValueChange', 'onDismiss'])(
  'keeps %s stable, since a new one resets Android’s dialog',
  (callbackName) => {
    renderPicker();
    const firstCallback = getLibraryProps()[callbackName];

    screen.rerender(<NativeDateTimePicker {...createPickerProps()} />);

    expect(getLibraryProps()[callbackName]).toBe(firstCallback);
  },
);
