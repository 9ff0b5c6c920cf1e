import { type ReactElement, useState } from 'react';

import { PauseButton } from '@/components/active-walk/pause-button';
import { RouteView } from '@/components/route/route-view';
import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { IconButton } from '@/components/ui/icon-button';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { useRuntime } from '@/contexts/runtime-context';
import type { WalkType } from '@/domain/walks/walk-types';
import { useAction } from '@/hooks/use-action';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';
import type { MapInsets } from '@/lib/device/map/route-map-props';

import { FinishDialog } from './finish-dialog';
import { GpsChip, GpsMessage, GpsNotice } from './gps-status';
import { LiveFigures } from './live-figures';
import { MapToggle } from './map-toggle';
import { WalkLayout } from './walk-layout';

interface RecordingViewProps {
  type: WalkType;
  onMinimize(): void;
}

export function RecordingView({ type, onMinimize }: RecordingViewProps): ReactElement {
  const { walkRecorder } = useRuntime();
  const isPaused = useWalkRecorder(({ walk }) => walk?.status === 'paused');
  const gpsStatus = useWalkRecorder(({ walk }) => walk?.gpsStatus ?? 'off');
  const hasRoute = useWalkRecorder(({ walk }) => (walk?.route.length ?? 0) > 0);
  const [isConfirming, setIsConfirming] = useState(false);
  // The toggle changes before the save ends, so a press during it must not be ignored.
  const setMapOn = useAction((isOn: boolean) => walkRecorder.setMapOn(isOn), {
    allowsConcurrentCalls: true,
  });
  const { name, noun } = WALK_LABELS[type];
  const isMapOn = gpsStatus !== 'off';
  const isRouteVisible = isMapOn && hasRoute;
  // In large text the chip would cover the message that it repeats.
  const hasGpsChip = !useIsLargeText() || isRouteVisible;

  return (
    <>
      <WalkLayout
        renderMap={(insets) =>
          isRouteVisible ? (
            <LiveRoute insets={insets} />
          ) : (
            <GpsMessage status={gpsStatus} insets={insets} />
          )
        }
        controls={
          <>
            <IconButton
              icon="chevron-down"
              label="Minimise"
              variant="floating"
              onPress={onMinimize}
            />
            {hasGpsChip && <GpsChip status={gpsStatus} />}
            <MapToggle isMapOn={isMapOn} onChange={setMapOn.run} />
          </>
        }
        footer={
          <Columns>
            <Button
              label="Finish"
              icon="flag"
              variant="secondary"
              onPress={() => setIsConfirming(true)}
            />
            <PauseButton />
          </Columns>
        }
      >
        {isRouteVisible && <GpsNotice status={gpsStatus} />}
        <LiveFigures name={name} isPaused={isPaused} />
      </WalkLayout>
      <FinishDialog isOpen={isConfirming} noun={noun} onCancel={() => setIsConfirming(false)} />
    </>
  );
}

function LiveRoute({ insets }: { insets: MapInsets }): ReactElement | null {
  const route = useWalkRecorder(({ walk }) => walk?.route);
  return route ? <RouteView sections={route} isLive insets={insets} className="flex-1" /> : null;
}
