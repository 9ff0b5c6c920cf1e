import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime-context';
import type { PreferenceValues } from '@/lib/runtime/preferences';

export function usePreference<Key extends keyof PreferenceValues>(
  key: Key,
): [PreferenceValues[Key], (value: PreferenceValues[Key]) => void] {
  const { preferences, failures } = useRuntime();
  const currentValue = useStore(preferences.store, (values) => values[key]);
  return [
    currentValue,
    (value) => void failures.attempt(() => preferences.update({ [key]: value })),
  ];
}
