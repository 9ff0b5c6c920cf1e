import { randomUUID } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, Clock, HapticEffect, Haptics, KeepAwake, Network } from './system';

export const phoneClock: Clock = { now: () => Date.now() };

/** iOS reports `inactive` while the app is still visible, as under a permission prompt. */
function isVisible(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const phoneLifecycle: AppLifecycle = {
  isForeground: () => isVisible(AppState.currentState),
  watchForeground(listener) {
    let wasForeground = isVisible(AppState.currentState);
    const subscription = AppState.addEventListener('change', (status) => {
      if (isVisible(status) === wasForeground) return;
      wasForeground = isVisible(status);
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};

export const phoneNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  watchOnline(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const phoneHaptics: Haptics = {
  play: (effect) => void HAPTIC_PLAYERS[effect]().catch(console.warn),
};

export const phoneKeepAwake: KeepAwake = {
  activate() {
    const tag = randomUUID();
    // Both calls reject on Android when the activity is gone, and the screen is then not ours.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};
