// Stand-ins for the native libraries that every screen reaches. A test mocks any other itself.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'es-CL' }],
}));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getAllGenericPasswordServices: async () => [...entries.keys()],
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      entries.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});
jest.mock('@notifee/react-native', () => require('./support/notifee'));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  stop: jest.fn(async () => true),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  NETWORK_TYPE_ANY: 1,
}));
