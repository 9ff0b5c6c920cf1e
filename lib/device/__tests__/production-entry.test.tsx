import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

import { installNativeModules } from '@/test/fakes/native-modules';
import { flushUpdates, pressControl, typeText } from '@/test/render-app';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// jest-expo's native modules describe Expo Go.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
// In development, expo-sqlite connects to Metro's inspector.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));
// These two bind to C++ as they are imported.
jest.mock('@kingstinct/react-native-healthkit', () => ({ isHealthDataAvailable: () => false }));
jest.mock('react-native-maps', () => ({}));

const BACKGROUND_TASK_SUCCESS = 1;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const warn = jest.spyOn(console, 'warn');
let nativeModules;

/** Only Metro has `require.context`, and Jest gives each module its own `require` function. */
function importEntry() {
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = (directory) => getMockContext(directory);
  try {
    jest.requireActual('@/index');
  } finally {
    delete requirePrototype.context;
  }
}

async function finishOnboarding() {
  await pressControl(/^Metric/, 'radio');
  await pressControl('Get started');
  await typeText('Height', '170');
  await typeText('Weight', '70');
  await typeText('Age', '37');
  await pressControl('Female', 'radio');
  // The body, goals, motion and health steps. Motion is granted, and health is unavailable.
  for (let count = 0; count < 4; count += 1) await pressControl('Continue');
  await pressControl('Not now');
}

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00') });
  nativeModules = installNativeModules({
    stepCount: 4321,
    stepsAtMs: new Date('2027-01-10T09:30').getTime(),
  });
  process.env.EXPO_PUBLIC_API_URL = 'https://api.paceful.invalid';
  importEntry();
});

// The services log a failed adapter call and continue.
afterEach(() => expect(warn).not.toHaveBeenCalled());

test('a headless launch completes the refresh task', async () => {
  const { ExpoTaskManager } = nativeModules;
  const executionInfo = { taskName: 'paceful-refresh', eventId: 'event' };

  ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, { executionInfo });
  await jest.advanceTimersByTimeAsync(0);

  expect(ExpoTaskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith('paceful-refresh', {
    eventId: 'event',
    result: BACKGROUND_TASK_SUCCESS,
  });
});

test('after onboarding, Home shows the steps in the native history', async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  await render(<RootComponent />);
  await flushUpdates();

  await finishOnboarding();

  expect(
    await screen.findByRole('progressbar', { name: /^4,321 of 8,000 steps/ }),
  ).toBeOnTheScreen();
});
