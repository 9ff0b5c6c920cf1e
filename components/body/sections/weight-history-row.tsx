import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { WeightEntry } from '@/domain/body/weight-entry';
import type { Formatter } from '@/domain/format/formatter';
import type { DateKey } from '@/domain/time';

interface WeightHistoryRowProps {
  entry: WeightEntry;
  isFirst: boolean;
  isLast: boolean;
  formatter: Formatter;
  today: DateKey;
  onPress: () => void;
}

/** A row of a virtualized list. Together the rows look like one `ListGroup`. */
export function WeightHistoryRow({
  entry,
  isFirst,
  isLast,
  formatter,
  today,
  onPress,
}: WeightHistoryRowProps): ReactElement {
  return (
    <View
      className={clsx(
        'border-x border-border bg-surface px-card',
        isFirst && 'rounded-t-row border-t',
        isLast && 'rounded-b-row border-b',
      )}
    >
      {!isFirst && <Divider />}
      <ListRow
        title={formatter.formatMetric('weight', entry.kg)}
        subtitle={`BMI ${formatter.formatBmi(entry.bmi)}`}
        value={formatter.formatRelativeDate(entry.date, today)}
        accessibilityHint="Opens this weight to edit or delete it"
        onPress={onPress}
      />
    </View>
  );
}
