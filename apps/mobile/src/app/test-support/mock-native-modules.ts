import 'react-native-gesture-handler/jestSetup.js';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').getRandomValues,
}));
// Metro bundles this package's "react-native" entry. Jest would load its "main" entry.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

function ignoreMessages(level: 'warn' | 'error', pattern: RegExp) {
  const logMessage = console[level];
  console[level] = (...args) => {
    if (!pattern.test(String(args[0]))) logMessage(...args);
  };
}

// The bottom sheet library passes dependencies for the web, and mocked views have no native handle.
ignoreMessages('warn', /Dependencies should only be used on the web|scrollable node handle/);
// The store is real, so its queries also emit between a test's steps.
ignoreMessages('error', /not wrapped in act/);
