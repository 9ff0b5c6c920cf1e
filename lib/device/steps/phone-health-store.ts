// The iOS implementation. Android resolves phone-health-store.android.ts, so neither platform
// loads the other's library.
import type { KeyValueStorage } from '../system';
import { createHealthKitStore } from './health-kit-store';
import type { HealthStore } from './step-sources';

export const createPhoneHealthStore: (storage: KeyValueStorage) => HealthStore =
  createHealthKitStore;
