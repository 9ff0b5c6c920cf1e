import type { Unsubscribe } from '../emitter';

export interface Clock {
  /** Returns the Unix time in milliseconds. */
  now(): number;
}

export interface AppLifecycle {
  isForeground(): boolean;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Network {
  isOnline(): Promise<boolean>;
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type HapticEffect = 'selection' | 'impact' | 'success';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface KeepAwake {
  /** Prevents the screen from locking until the returned function is called. */
  activate(): Unsubscribe;
}

export interface SystemSettings {
  /** Opens Paceful's page in the phone's settings. */
  open(): Promise<void>;
}
