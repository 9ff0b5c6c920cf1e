import type { WidgetPublisher, WidgetSnapshot } from '@/lib/device/widget/widget-publisher';

export class SimulatedWidgetPublisher implements WidgetPublisher {
  readonly publishedSnapshots: (WidgetSnapshot | null)[] = [];

  async publish(snapshot: WidgetSnapshot | null): Promise<void> {
    this.publishedSnapshots.push(snapshot);
  }
}
