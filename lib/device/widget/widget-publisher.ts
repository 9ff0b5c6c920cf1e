export interface WidgetSnapshot {
  date: string;
}

export interface WidgetPublisher {
  /** Publishes `snapshot` to the home-screen widget; null clears it. */
  publish(snapshot: WidgetSnapshot | null): Promise<void>;
}
