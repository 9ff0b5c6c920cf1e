import { getTableName } from 'drizzle-orm';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Divider } from '@/components/ui/list-group';
import { Stat, StatRow } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { BackupSummary } from '@/domain/backup/backup-format';
import { toDateKey } from '@/domain/date-keys';
import { useToday } from '@/hooks/use-today';
import { dailyActivity } from '@/lib/database/schema/activity';
import { plans } from '@/lib/database/schema/plans';
import { walks } from '@/lib/database/schema/walks';
import { waterEntries } from '@/lib/database/schema/water';
import { weightEntries } from '@/lib/database/schema/weight';

import { useBaseFormatter } from './use-base-formatter';

const COUNTED_TABLES = [
  { table: dailyActivity, noun: 'Day', color: 'steps' },
  { table: walks, noun: 'Walk', color: 'distance' },
  { table: plans, noun: 'Plan', color: 'calories' },
  { table: waterEntries, noun: 'Drink', color: 'water' },
  { table: weightEntries, noun: 'Weigh-in', color: 'weight' },
] as const;

export function BackupContents({ summary }: { summary: BackupSummary }): ReactElement {
  const { formatNumber, formatRelativeDate, formatTime } = useBaseFormatter();
  const date = formatRelativeDate(toDateKey(summary.createdAtMs), useToday());
  return (
    <Card className="gap-card">
      <View accessible className="flex-row items-center gap-gap">
        <IconBadge icon="document-text" />
        <View className="flex-1">
          <Text weight="bold">Paceful backup</Text>
          <Text variant="small" color="muted">
            {`${date} at ${formatTime(summary.createdAtMs)}`}
          </Text>
        </View>
      </View>
      <Divider />
      <StatRow align="start">
        {COUNTED_TABLES.map(({ table, noun, color }) => {
          const rowCount = summary.rowCounts[getTableName(table)] ?? 0;
          const label = rowCount === 1 ? noun : `${noun}s`;
          return <Stat key={noun} label={label} color={color} value={formatNumber(rowCount)} />;
        })}
      </StatRow>
    </Card>
  );
}
