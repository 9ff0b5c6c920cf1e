import { RecordingReminders } from '@/test/fakes/recording-reminders';

import { FakeBilling } from '../store/fake-billing';
import { FakeRewardedAds } from '../store/fake-rewarded-ads';
import { SimulatedLocationTracker } from './location-tracker';
import { SimulatedSpeech } from './speech';
import { SimulatedHealthStore, SimulatedStepSensor } from './step-sources';
import {
  SimulatedClock,
  SimulatedHaptics,
  SimulatedKeepAwake,
  SimulatedLifecycle,
  SimulatedNetwork,
  SimulatedSystemSettings,
} from './system';
import { SimulatedWidgetPublisher } from './widget-publisher';

/** The devices that the browser preview and the tests share, named as in `Services`. */
export interface SimulatedPhone {
  clock: SimulatedClock;
  lifecycle: SimulatedLifecycle;
  network: SimulatedNetwork;
  haptics: SimulatedHaptics;
  keepAwake: SimulatedKeepAwake;
  systemSettings: SimulatedSystemSettings;
  stepSensor: SimulatedStepSensor;
  healthStore: SimulatedHealthStore;
  locationTracker: SimulatedLocationTracker;
  speech: SimulatedSpeech;
  reminders: RecordingReminders;
  widgetPublisher: SimulatedWidgetPublisher;
  billing: FakeBilling;
  rewardedAds: FakeRewardedAds;
}

export function createSimulatedPhone(createId: () => string): SimulatedPhone {
  const clock = new SimulatedClock();
  const lifecycle = new SimulatedLifecycle();
  const network = new SimulatedNetwork();
  return {
    clock,
    lifecycle,
    network,
    haptics: new SimulatedHaptics(),
    keepAwake: new SimulatedKeepAwake(),
    systemSettings: new SimulatedSystemSettings(),
    stepSensor: new SimulatedStepSensor(clock, lifecycle),
    healthStore: new SimulatedHealthStore(),
    locationTracker: new SimulatedLocationTracker(),
    speech: new SimulatedSpeech(),
    reminders: new RecordingReminders(),
    widgetPublisher: new SimulatedWidgetPublisher(),
    billing: new FakeBilling({ clock, network, createId }),
    rewardedAds: new FakeRewardedAds({ clock, network, createId }),
  };
}

export function grantAllPermissions(phone: SimulatedPhone): void {
  phone.stepSensor.setPermission('granted');
  phone.healthStore.setPermission('granted');
  phone.reminders.setPermission('granted');
  phone.locationTracker.state.access = 'precise';
}
