const { notifyManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');
const { Dimensions, FlatList, Platform, SectionList } = require('react-native');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Query results then render inside the `act` scope of the interaction that caused them.
notifyManager.setScheduler(queueMicrotask);
// A sheet's animation would otherwise keep rendering outside that scope.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
// A list would too, on the timer that renders its next batch of rows.
FlatList.defaultProps = SectionList.defaultProps = { updateCellsBatchingPeriod: 600_000 };
configure({ asyncUtilTimeout: 10_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// react-native-modal triggers this warning in every test file that opens a sheet.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};
