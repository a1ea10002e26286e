import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// These replace only what needs a native view hierarchy. Services are passed to `App` instead of being mocked.

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0's own jestSetup refers to an export that the package lacks, so its measurements are mocked here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

configure({ asyncUtilTimeout: 5000 });

/** react-native-modal triggers this deprecation notice. */
const IGNORED_WARNING = /^InteractionManager has been deprecated/;

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

// Any other console warning or error fails the test.
afterEach(() => {
  expect(consoleMessages.filter((message) => !IGNORED_WARNING.test(message))).toEqual([]);
});
