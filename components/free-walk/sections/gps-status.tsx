import type { ReactElement } from 'react';

import { GPS_MESSAGES } from '@/components/active-walk/gps-messages';
import { useGpsExplanation } from '@/components/active-walk/use-gps-explanation';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import type { MapInsets } from '@/lib/device/map/route-map-props';
import type { GpsStatus } from '@/lib/walks/recorder-state';

import { MapMessage } from './map-message';

export function GpsChip({ status }: { status: GpsStatus }): ReactElement {
  const { chipLabel, icon, color } = GPS_MESSAGES[status];
  return <Chip label={chipLabel} icon={icon} color={color} className="shrink" />;
}

/** Explains `status` instead of showing the map. */
export function GpsMessage({
  status,
  insets,
}: {
  status: GpsStatus;
  insets: MapInsets;
}): ReactElement {
  const isRouteExpected = !GPS_MESSAGES[status].isEstimated && status !== 'paused';
  return (
    <MapMessage {...useGpsExplanation(status)} insets={insets} isRouteExpected={isRouteExpected} />
  );
}

/** Explains why a route that is on screen has stopped growing. */
export function GpsNotice({ status }: { status: GpsStatus }): ReactElement | null {
  const { icon, title, message, action } = useGpsExplanation(status);
  if (!GPS_MESSAGES[status].isEstimated) return null;
  return <Notice tone="warning" icon={icon} title={title} message={message} action={action} />;
}
