import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../device/system';

export interface PreferenceValues {
  appearance: 'system' | 'light' | 'dark';
  isVoiceEnabled: boolean;
  lastBackupAtMs: number | null;
  backupPromptDismissedAtMs: number | null;
}

const STORAGE_KEY = 'preferences';
const DEFAULT_VALUES: PreferenceValues = {
  appearance: 'system',
  isVoiceEnabled: true,
  lastBackupAtMs: null,
  backupPromptDismissedAtMs: null,
};

/** Small settings that belong to this phone and are kept outside the database. */
export class Preferences {
  readonly store = createStore<PreferenceValues>(() => DEFAULT_VALUES);

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    const storedJson = await this.storage.getItem(STORAGE_KEY);
    this.store.setState({ ...DEFAULT_VALUES, ...JSON.parse(storedJson ?? '{}') });
  }

  async update(changes: Partial<PreferenceValues>): Promise<void> {
    this.store.setState(changes);
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(this.store.getState()));
  }
}
