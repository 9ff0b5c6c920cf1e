import type { ReactElement } from 'react';

import { useGpsExplanation } from '@/components/active-walk/use-gps-explanation';
import { useLocationActions } from '@/components/active-walk/use-location-actions';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { usePermission } from '@/hooks/use-permission';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

/** Says that the voice stops with the screen locked, and offers the way to turn location on. */
export function LockedScreenNotice({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { walkRecorder } = useRuntime();
  const gpsStatus = useWalkRecorder(({ walk }) => walk?.gpsStatus ?? 'off');
  const { title, action } = useGpsExplanation(gpsStatus);
  const turnMapOn = useAction(() => walkRecorder.setMapOn(true));
  const { prompt } = useLocationActions(() => turnMapOn.run());
  const advice = usePermission('notification').isAllowed
    ? 'Notifications mark each segment.'
    : 'Keep it on to hear each segment.';
  const isOff = gpsStatus === 'off';

  return (
    <Notice
      tone="warning"
      icon="location-outline"
      title={isOff ? 'Location is off' : title}
      message={`Your coach goes quiet when the screen locks. ${advice}`}
      action={isOff ? { label: 'Use location', onPress: () => prompt.run() } : action}
      onDismiss={onDismiss}
    />
  );
}
