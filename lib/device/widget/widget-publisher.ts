import type { WidgetSnapshot } from '@/domain/widget/snapshot';

export interface WidgetPublisher {
  /** Publishes `snapshot` to the home-screen widget; null clears it. */
  publish(snapshot: WidgetSnapshot | null): Promise<void>;
}
