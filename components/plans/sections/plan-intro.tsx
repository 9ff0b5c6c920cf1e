import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

/** The Plans tab before the first plan. */
export function PlanIntro(): ReactElement {
  return (
    <>
      <EmptyState
        icon="calendar"
        color="steps"
        title="Walks planned for you"
        message="Pick a goal and your coach plans the next seven days. The first plan is free."
        action={{
          label: 'Create my first plan',
          icon: 'sparkles',
          onPress: () => router.navigate('/new-plan'),
        }}
      />
      <ListGroup>
        <ListRow
          icon="walk-outline"
          title="Seven guided walks"
          subtitle="Warm-up, main set and cool-down"
        />
        <ListRow
          icon="volume-high-outline"
          title="A coach in your ear"
          subtitle="Hear when to speed up or ease off"
        />
        <ListRow
          icon="trending-up-outline"
          title="A little more each week"
          subtitle="Your next plan builds on this one"
        />
      </ListGroup>
    </>
  );
}
