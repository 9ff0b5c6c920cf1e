import type { ReactElement } from 'react';

import { Columns } from '@/components/ui/columns';
import { Tile } from '@/components/ui/tile';
import { listQuickAddAmountsMl } from '@/domain/units/conversions';
import { useFormatter } from '@/hooks/use-formatter';

interface QuickAddRowProps {
  onAdd(ml: number): void;
  onCustomAmount(): void;
}

export function QuickAddRow({ onAdd, onCustomAmount }: QuickAddRowProps): ReactElement {
  const { units, formatMetric } = useFormatter();
  return (
    <Columns gap={8}>
      {listQuickAddAmountsMl(units).map((ml, index) => (
        <Tile
          key={ml}
          variant="tinted"
          icon={index === 0 ? 'water-outline' : 'water'}
          color="water"
          title={formatMetric('water', ml)}
          accessibilityLabel={`Add ${formatMetric('water', ml)}`}
          onPress={() => onAdd(ml)}
        />
      ))}
      <Tile
        variant="tinted"
        icon="add"
        color="water"
        title="Custom"
        accessibilityLabel="Add a custom amount"
        onPress={onCustomAmount}
      />
    </Columns>
  );
}
