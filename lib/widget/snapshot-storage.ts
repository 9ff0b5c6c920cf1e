import type { WidgetSnapshot } from '@/domain/widget/snapshot';

import type { KeyValueStorage } from '../device/system';

const STORAGE_KEY = 'widget-snapshot';

/** Returns the last published snapshot, which outlives the process. */
export async function loadSnapshot(storage: KeyValueStorage): Promise<WidgetSnapshot | null> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null');
}

export function saveSnapshot(
  storage: KeyValueStorage,
  snapshot: WidgetSnapshot | null,
): Promise<void> {
  return snapshot
    ? storage.setItem(STORAGE_KEY, JSON.stringify(snapshot))
    : storage.removeItem(STORAGE_KEY);
}
