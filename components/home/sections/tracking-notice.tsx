import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useProfile } from '@/contexts/profile-context';
import { usePermission } from '@/hooks/use-permission';

/** Says why the ring is not counting live, if it is not. */
export function TrackingNotice(): ReactElement | null {
  const { trackingPaused } = useProfile();
  const motion = usePermission('motion');
  const health = usePermission('health');

  if (motion.state === 'denied' || motion.state === 'unknown') {
    return (
      <Notice
        tone={health.isAllowed ? 'info' : 'warning'}
        icon="walk"
        message={
          health.isAllowed
            ? 'Steps come from your health data, so they can arrive late.'
            : 'Paceful needs your motion sensor to count your steps.'
        }
        action={{ label: 'Enable motion access', onPress: () => motion.enable.run() }}
      />
    );
  }

  if (motion.state === 'unavailable' && !health.isAllowed) {
    return health.state === 'unavailable' ? (
      <Notice
        tone="warning"
        title="This phone can’t count steps"
        message="You can still record walks, water and weight."
      />
    ) : (
      <Notice
        tone="warning"
        title="This phone has no step sensor"
        message="Paceful can show the steps from your watch or health app instead."
        action={{ label: 'Connect health data', onPress: () => health.enable.run() }}
      />
    );
  }

  if (!trackingPaused) return null;
  return (
    <Notice
      icon="pause-circle"
      title="Live tracking is paused"
      message="Your steps still count. They’ll appear when you resume or reopen Paceful."
    />
  );
}
