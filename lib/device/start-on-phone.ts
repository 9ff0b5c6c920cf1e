import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Linking } from 'react-native';

import { createRuntimeLoader, type RuntimeLoader } from '../runtime/runtime';
import type { Services } from '../services';
import { registerRefreshTask } from './background/refresh-task';
import { createPhoneFiles } from './files/phone-files';
import { PhoneLocationTracker } from './location/phone-location-tracker';
import { getPhoneRouteMap } from './map/phone-route-map';
import { readPhoneLocale } from './phone-locale';
import {
  phoneClock,
  phoneHaptics,
  phoneKeepAwake,
  phoneLifecycle,
  phoneNetwork,
} from './phone-system';
import { createPhoneReminders } from './reminders/phone-reminders';
import { createPhoneSpeech } from './speech/phone-speech';
import { createPhoneHealthStore } from './steps/phone-health-store';
import { createPhoneStepSensor } from './steps/phone-step-sensor';
import { createPhoneTimePicker } from './time-picker/phone-time-picker';
import { createPhoneWidgetPublisher } from './widget/phone-widget';

/** The services that differ between the production and the dev entry point. */
type EntryServices = Pick<
  Services,
  'openDatabase' | 'planGenerator' | 'billing' | 'rewardedAds' | 'AdBanner'
>;

/**
 * Connects the phone's adapters and defines the background tasks. Call it at module scope of the
 * entry file, since a headless launch renders no component.
 */
export function startOnPhone(entryServices: EntryServices): RuntimeLoader {
  void preventAutoHideAsync();
  const locale = readPhoneLocale();
  const locationTracker = new PhoneLocationTracker();
  const loadRuntime = createRuntimeLoader({
    ...entryServices,
    createId: randomUUID,
    appVersion: Constants.expoConfig?.version ?? '',
    locale,
    clock: phoneClock,
    lifecycle: phoneLifecycle,
    network: phoneNetwork,
    storage: AsyncStorage,
    haptics: phoneHaptics,
    keepAwake: phoneKeepAwake,
    systemSettings: { open: () => Linking.openSettings() },
    stepSensor: createPhoneStepSensor(phoneLifecycle),
    healthStore: createPhoneHealthStore(AsyncStorage),
    locationTracker,
    speech: createPhoneSpeech(locale),
    reminders: createPhoneReminders(),
    widgetPublisher: createPhoneWidgetPublisher({
      clock: phoneClock,
      locale,
      storage: AsyncStorage,
    }),
    files: createPhoneFiles(),
    RouteMap: getPhoneRouteMap(),
    TimePicker: createPhoneTimePicker(locale),
  });
  locationTracker.defineTask(loadRuntime);
  registerRefreshTask(loadRuntime);
  return loadRuntime;
}
