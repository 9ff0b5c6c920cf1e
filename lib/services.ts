import type { ComponentType } from 'react';

import type { LocaleSettings } from '@/domain/locale';

import type { PlanGenerator } from './api/plan-generator';
import type { DatabaseConnection } from './database/connection';
import type { Files } from './device/files/files';
import type { LocationTracker } from './device/location/location-tracker';
import type { RouteMapProps } from './device/map/route-map-props';
import type { Reminders } from './device/reminders/reminders';
import type { Speech } from './device/speech/speech';
import type { HealthStore, StepSensor } from './device/steps/step-sources';
import type { Billing } from './device/store/billing';
import type { RewardedAds } from './device/store/rewarded-ads';
import type {
  AppLifecycle,
  Clock,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  Network,
  SystemSettings,
} from './device/system';
import type { TimePickerProps } from './device/time-picker/time-picker-props';
import type { WidgetPublisher } from './device/widget/widget-publisher';

/** Everything outside the app's own code. Each entry point builds one and passes it in. */
export interface Services {
  openDatabase(): Promise<DatabaseConnection>;
  /** Returns a random UUID. */
  createId(): string;
  appVersion: string;
  locale: LocaleSettings;
  clock: Clock;
  lifecycle: AppLifecycle;
  network: Network;
  storage: KeyValueStorage;
  haptics: Haptics;
  keepAwake: KeepAwake;
  systemSettings: SystemSettings;
  stepSensor: StepSensor;
  healthStore: HealthStore;
  locationTracker: LocationTracker;
  speech: Speech;
  reminders: Reminders;
  widgetPublisher: WidgetPublisher;
  billing: Billing;
  rewardedAds: RewardedAds;
  planGenerator: PlanGenerator;
  files: Files;
  /** Null when the build has no Google Maps key. */
  RouteMap: ComponentType<RouteMapProps> | null;
  /** Null when no ad vendor is connected. */
  AdBanner: ComponentType | null;
  TimePicker: ComponentType<TimePickerProps>;
}
