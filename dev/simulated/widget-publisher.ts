import type { WidgetSnapshot } from '@/domain/widget/snapshot';
import type { WidgetPublisher } from '@/lib/device/widget/widget-publisher';

export class SimulatedWidgetPublisher implements WidgetPublisher {
  readonly publishedSnapshots: (WidgetSnapshot | null)[] = [];

  async publish(snapshot: WidgetSnapshot | null): Promise<void> {
    this.publishedSnapshots.push(snapshot);
  }
}
