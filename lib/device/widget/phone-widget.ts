// The iOS implementation. Android resolves phone-widget.android.ts, so neither platform loads
// the other's widget library.
import { createWidget } from 'expo-widgets';

import { getLocalDayRange } from '@/domain/date-keys';
import { createWidgetContent } from '@/domain/widget/content';
import { IosWidget } from '@/widgets/ios-widget';
import { WIDGET_NAME } from '@/widgets/plugin-config';

import type { Services } from '../../services';
import { PALETTES } from '../../theme';
import type { WidgetPublisher } from './widget-publisher';

/** Registers the layout with the widget extension. Call it at module scope of the entry file. */
export function createPhoneWidgetPublisher({
  clock,
  locale,
}: Pick<Services, 'clock' | 'locale' | 'storage'>): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    async publish(snapshot) {
      // WidgetKit shows the midnight entry, which has no figures, without running the app.
      const entryTimesMs = [
        clock.now(),
        ...(snapshot ? [getLocalDayRange(snapshot.date).endMs] : []),
      ];
      widget.updateTimeline(
        entryTimesMs.map((timeMs) => ({
          date: new Date(timeMs),
          props: { content: createWidgetContent(snapshot, timeMs, locale), palettes: PALETTES },
        })),
      );
    },
  };
}
