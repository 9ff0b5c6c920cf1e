import { type ReactElement, useState } from 'react';

import { LocationPrompt, useLocationPrompt } from '@/components/active-walk/location-prompt';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { useRuntime } from '@/contexts/runtime-context';
import type { FreeWalkType } from '@/domain/walks/walk-types';
import { useAction } from '@/hooks/use-action';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';
import type { MapInsets } from '@/lib/device/map/route-map-props';

import { ActivityPicker } from './activity-picker';
import { GpsMessage } from './gps-status';
import { MapMessage } from './map-message';
import { MapToggle } from './map-toggle';
import { WalkLayout } from './walk-layout';

/** The state before a walk: the activity, the map setting and Start. */
export function ReadyView({ onClose }: { onClose(): void }): ReactElement {
  const { walkRecorder, services } = useRuntime();
  const access = useWalkRecorder((state) => state.locationAccess);
  const [type, setType] = useState<FreeWalkType>('walk');
  const [isMapOn, setIsMapOn] = useState(true);
  const { noun } = WALK_LABELS[type];
  const start = useAction((hasMap: boolean) => walkRecorder.startWalk({ type, isMapOn: hasMap }), {
    failureMessage: `Couldn’t start your ${noun}. Your phone may be out of space.`,
    onSuccess: () => services.haptics.play('impact'),
  });
  const locationPrompt = useLocationPrompt(start.run);

  function renderMap(insets: MapInsets): ReactElement {
    if (!isMapOn) return <GpsMessage status="off" insets={insets} />;
    if (access !== 'precise' && access !== 'unknown') {
      return <GpsMessage status={access} insets={insets} />;
    }
    return (
      <MapMessage
        icon="navigate"
        color="distance"
        title="Ready when you are"
        message="Your route will appear here. Pocket your phone: recording carries on with the screen locked."
        insets={insets}
        isRouteExpected
      />
    );
  }

  return (
    <>
      <WalkLayout
        renderMap={renderMap}
        controls={
          <>
            <IconButton icon="close" label="Close" variant="floating" onPress={onClose} />
            <MapToggle isMapOn={isMapOn} onChange={setIsMapOn} />
          </>
        }
        footer={
          <Button
            label={`Start ${noun}`}
            icon="play"
            isLoading={start.isPending}
            onPress={() => (isMapOn ? locationPrompt.request() : start.run(false))}
          />
        }
      >
        <Text variant="heading" size={20} isHeader>
          Choose an activity
        </Text>
        <ActivityPicker value={type} onChange={setType} />
      </WalkLayout>
      <LocationPrompt {...locationPrompt.promptProps} />
    </>
  );
}
