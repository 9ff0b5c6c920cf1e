import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useServices } from '@/contexts/runtime-context';

export function AboutSection(): ReactElement {
  const { appVersion } = useServices();
  return (
    <ListGroup title="About Paceful">
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy policy"
        onPress={() => router.navigate('/privacy')}
      />
      <ListRow icon="information-circle-outline" title="Version" value={appVersion} />
    </ListGroup>
  );
}
