import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { server } from './api';
import { resetConnection } from './connection';
import { clearQueryTimeouts, trackQueryTimeouts } from './queryTimers';

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
// A glyph is a character, which Testing Library would read as part of a control's name.
jest.mock('@react-native-vector-icons/material-design-icons/static', () => ({
  MaterialDesignIcons: () => null,
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With a cold cache, Jest compiles React Native's lazily loaded modules inside the first wait.
configure({ asyncUtilTimeout: 20_000 });

trackQueryTimeouts();

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));

beforeEach(async () => {
  server.resetHandlers();
  resetConnection();
  await AsyncStorage.clear();
});

// Testing Library's own cleanup, which jest.config.js turns off, yields to the event loop before it
// unmounts. The timers of navigators and lists would then update state outside act().
afterEach(async () => {
  await cleanup();
  clearQueryTimeouts();
});

afterAll(() => server.close());
