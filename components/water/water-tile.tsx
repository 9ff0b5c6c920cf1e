import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/tile';
import { useProfile } from '@/contexts/profile-context';
import { isWaterGoalMet } from '@/domain/water/water-progress';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { getWaterTotalMl } from '@/lib/database/repositories/water';
import { waterEntries } from '@/lib/database/schema/water';

/** Today's total on Home. Until the total is read, the tile only names the screen that it opens. */
export function WaterTile(): ReactElement {
  const today = useToday();
  const { waterGoalMl: goalMl, units } = useProfile();
  const { formatMetric } = useFormatter();
  const { data: totalMl } = useDatabaseQuery({
    queryKey: ['water-total', today],
    tables: [waterEntries],
    read: (session) => getWaterTotalMl(session, today),
  });

  const total = totalMl === undefined ? undefined : formatMetric('water', totalMl);
  const isGoalMet = isWaterGoalMet({ totalMl: totalMl ?? 0, goalMl }, units);
  const caption = isGoalMet ? 'Goal reached' : `of ${formatMetric('water', goalMl)}`;

  return (
    <Tile
      icon="water"
      color="water"
      title={total ?? 'Water'}
      caption={total ? caption : 'Add a drink'}
      accessibilityLabel={total && `Water, ${total}, ${caption}`}
      onPress={() => router.navigate('/water')}
    />
  );
}
