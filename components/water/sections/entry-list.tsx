import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { WaterEntry } from '@/domain/water/water-entry';
import { useFormatter } from '@/hooks/use-formatter';

interface EntryListProps {
  entries: WaterEntry[];
  isToday: boolean;
  onEdit(entry: WaterEntry): void;
}

export function EntryList({ entries, isToday, onEdit }: EntryListProps): ReactElement {
  const { formatMetric, formatTime } = useFormatter();

  if (entries.length === 0) {
    return (
      <Card variant="row">
        <EmptyState
          icon="water-outline"
          color="water"
          title={isToday ? 'No drinks yet' : 'No drinks logged'}
          message={`Tap an amount above to ${isToday ? 'log your first' : 'add one to this day'}.`}
        />
      </Card>
    );
  }

  return (
    <ListGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={formatMetric('water', entry.ml)}
          value={formatTime(entry.atMs)}
          accessibilityHint="Edit or delete"
          onPress={() => onEdit(entry)}
        />
      ))}
    </ListGroup>
  );
}
