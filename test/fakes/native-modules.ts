import { randomUUID } from 'node:crypto';

import { NativeModules } from 'react-native';

import { expoSqliteModule } from './expo-sqlite-module';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const HEALTH_CONNECT_UNAVAILABLE = 1;

/** The phone's step history holds `stepCount` steps, all taken at `stepsAtMs`. */
function createExpoModules({ stepCount, stepsAtMs }) {
  const countSteps = async (startMs, endMs) =>
    startMs <= stepsAtMs && stepsAtMs < endMs ? stepCount : 0;
  return {
    ExpoSQLite: expoSqliteModule,
    ExpoCrypto: { randomUUID },
    ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {} },
    ExpoLocation: { hasServicesEnabledAsync: async () => false },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => UNDETERMINED },
    ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoTaskManager: { EVENT_NAME: 'TaskManager.executeTask' },
    ExpoWidgets: {
      Widget: class {
        updateTimeline() {}
      },
    },
    ExponentPedometer: {
      isAvailableAsync: async () => true,
      getPermissionsAsync: async () => GRANTED,
      requestPermissionsAsync: async () => GRANTED,
      getStepCountAsync: async (startMs, endMs) => ({ steps: await countSteps(startMs, endMs) }),
    },
    StepHistory: { startRecording: async () => {}, countSteps },
  };
}

/**
 * Gives jest-expo's empty native modules the replies of a phone, below each library's own
 * JavaScript. Call it before those libraries are imported. Returns the Expo modules by name.
 */
export function installNativeModules(stepHistory) {
  const core = jest.requireMock('expo-modules-core');
  const replies = createExpoModules(stepHistory);
  const modules = {};
  jest.spyOn(core, 'requireNativeModule').mockImplementation((name) => {
    modules[name] ??= Object.assign(
      new core.NativeModule(),
      core.requireOptionalNativeModule(name),
      // jest-expo replaces `addListener` with an empty mock.
      { __expo_module_name__: name, addListener: core.NativeModule.prototype.addListener },
      replies[name],
    );
    return modules[name];
  });
  NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
  NativeModules.HealthConnect = { getSdkStatus: async () => HEALTH_CONNECT_UNAVAILABLE };
  return modules;
}
