import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipPicker } from '@/components/ui/chip-picker';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { TabHeader } from '@/components/ui/tab-header';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { WALK_TYPES, type WalkType } from '@/domain/walks/walk-types';

import { HistoryList } from './sections/history-list';
import { useWalkHistory } from './use-walk-history';

const FILTER_OPTIONS = [
  { value: 'all' as const, label: 'All' },
  ...WALK_TYPES.map((type) => ({
    value: type,
    label: `${WALK_LABELS[type].name}s`,
    icon: WALK_LABELS[type].icon,
  })),
];
const START_WALK = {
  label: 'Start walk',
  icon: 'play',
  onPress: () => router.navigate('/walk'),
} as const;

export function WalkHistoryScreen(): ReactElement {
  const [type, setType] = useState<WalkType | null>(null);
  const history = useWalkHistory(type);
  const hasNoWalks = type === null && history.data?.length === 0;

  const header = (
    <View className="gap-2">
      <TabHeader
        title="Walks"
        actions={!hasNoWalks && <Button {...START_WALK} variant="secondary" size="compact" />}
      />
      {!hasNoWalks && (
        <ChipPicker
          label="Activity type"
          options={FILTER_OPTIONS}
          value={type ?? 'all'}
          onChange={(value) => setType(value === 'all' ? null : value)}
        />
      )}
    </View>
  );

  if (history.data?.length) {
    return (
      <Screen header={header} isScrollable={false} hasGutter={false}>
        <HistoryList
          key={type}
          items={history.data}
          onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <QueryState
        query={history}
        errorTitle="Couldn’t load your walks"
        skeleton={[44, 92, 92, 92, 92, 92].map((height, index) => (
          <Skeleton key={index} height={height} />
        ))}
      >
        {() => <EmptyHistory type={type} onShowAll={() => setType(null)} />}
      </QueryState>
    </Screen>
  );
}

function EmptyHistory({
  type,
  onShowAll,
}: {
  type: WalkType | null;
  onShowAll(): void;
}): ReactElement {
  if (type === null) {
    return (
      <EmptyState
        icon="map"
        color="distance"
        title="No walks yet"
        message="Record a walk, run or hike, and it appears here with its route."
        action={START_WALK}
      />
    );
  }
  const { noun, icon } = WALK_LABELS[type];
  return (
    <EmptyState
      icon={icon}
      color="distance"
      title={`No ${noun}s yet`}
      message={`Every ${noun} you finish appears here.`}
      action={{ label: 'Show all', onPress: onShowAll }}
      actionVariant="secondary"
    />
  );
}
