import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { expo } from '@/app.json';
import { openSqliteConnection } from '@/lib/device/sqlite-connection';
import { createRuntimeLoader } from '@/lib/runtime/runtime';

import { DatabaseFaults } from '../database-faults';
import type { DevEnvironment } from '../dev-environment';
import { DevPlanServer } from '../dev-plan-server';
import { createSimulatedPhone } from '../simulated/simulated-phone';
import { FakeAdBanner } from '../store/fake-ad-banner';
import { createBrowserFiles } from './browser-files';
import { BrowserTimePicker } from './browser-time-picker';
import { exposeAutomation } from './expose-automation';
import { persistStates } from './persist-states';
import { readBrowserLocale } from './read-browser-locale';

export function createBrowserEnvironment(): DevEnvironment {
  const phone = createSimulatedPhone(randomUUID);
  const planServer = new DevPlanServer(location.hostname);
  const databaseFaults = new DatabaseFaults();
  persistStates({
    clock: phone.clock.state,
    network: phone.network.state,
    motionPermission: phone.stepSensor.state,
    sensorHistory: phone.stepSensor.history,
    healthPermission: phone.healthStore.state,
    healthHistory: phone.healthStore.history,
    location: phone.locationTracker.state,
    notificationPermission: phone.reminders.state,
    billing: phone.billing.state,
    rewardedAds: phone.rewardedAds.state,
    databaseFaults: databaseFaults.state,
  });
  const loadRuntime = createRuntimeLoader({
    ...phone,
    openDatabase: async () => databaseFaults.wrapConnection(await openSqliteConnection()),
    createId: randomUUID,
    appVersion: expo.version,
    locale: readBrowserLocale(),
    storage: AsyncStorage,
    planGenerator: planServer.planGenerator,
    files: createBrowserFiles(),
    RouteMap: null,
    AdBanner: FakeAdBanner,
    TimePicker: BrowserTimePicker,
  });
  const { billing, rewardedAds } = phone;
  const environment = { loadRuntime, planServer, databaseFaults, billing, rewardedAds, phone };
  exposeAutomation(environment);
  return environment;
}
