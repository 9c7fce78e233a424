import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

configure({ asyncUtilTimeout: 20_000 });

// Real background services update the screens at their own pace, so React schedules updates as it
// does on a phone, and tests wait for conditions. The library's own `act` calls still work.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React and React Native report misuse only on the console, so any such message fails its test.
const consoleMessages: string[] = [];
for (const method of ['error', 'warn'] as const) {
  jest.spyOn(console, method).mockImplementation((...values) => {
    consoleMessages.push(format(...values));
  });
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
