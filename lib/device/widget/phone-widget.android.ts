import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { createWidgetContent } from '@/domain/widget/content';
import type { WidgetSnapshot } from '@/domain/widget/snapshot';
import { renderAndroidWidget } from '@/widgets/android-widget';
import { WIDGET_NAME } from '@/widgets/plugin-config';

import type { Services } from '../../services';
import { loadSnapshot } from '../../widget/snapshot-storage';
import type { WidgetPublisher } from './widget-publisher';

/** Registers the headless task that redraws the widget. Call it at module scope of the entry file. */
export function createPhoneWidgetPublisher({
  clock,
  locale,
  storage,
}: Pick<Services, 'clock' | 'locale' | 'storage'>): WidgetPublisher {
  function renderSnapshot(snapshot: WidgetSnapshot | null, info: WidgetInfo): WidgetRepresentation {
    return renderAndroidWidget(createWidgetContent(snapshot, clock.now(), locale), info.width);
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderSnapshot(await loadSnapshot(storage), widgetInfo));
  });

  return {
    publish: (snapshot) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
      }),
  };
}
