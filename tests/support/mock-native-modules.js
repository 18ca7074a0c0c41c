/* global jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));

for (const name of [
  'DatePicker',
  'TimePicker',
  'MaterialDatePicker',
  'MaterialTimePicker',
]) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${name}`,
    () => ({ __esModule: true, default: {} })
  );
}

// FlashList measures native views. These sizes make it render a screenful of rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const { UIManager } = require('react-native');

UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
