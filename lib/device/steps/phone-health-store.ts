import { Platform } from 'react-native';

import type { KeyValueStorage } from '../system';
import { createHealthConnectStore } from './health-connect-store';
import { createHealthKitStore } from './health-kit-store';
import type { HealthStore } from './step-sources';

export function createPhoneHealthStore(storage: KeyValueStorage): HealthStore {
  return Platform.OS === 'android' ? createHealthConnectStore(storage) : createHealthKitStore();
}
