const { act, configure } = require('@testing-library/react-native');
const { notifyManager } = require('@tanstack/react-query');
const { Dimensions } = require('react-native');

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2's own jestSetup is broken.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// TanStack Query notifies from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction((notifyObserver) => act(notifyObserver));

// React Native's mock has a fontScale of 2, which selects the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// In fake time.
configure({ asyncUtilTimeout: 3000 });
