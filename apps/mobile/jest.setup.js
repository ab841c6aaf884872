const { notifyManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');
const { Dimensions } = require('react-native');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Query results then render inside the `act` scope of the interaction that caused them.
notifyManager.setScheduler(queueMicrotask);
configure({ asyncUtilTimeout: 10_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
