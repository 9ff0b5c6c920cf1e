import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { SPACING } from '@/lib/theme';

import type { HistoryItem } from '../use-walk-history';
import { MonthHeading } from './month-heading';
import { WalkRow } from './walk-row';

const CONTENT_STYLE = { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap };

interface HistoryListProps {
  items: HistoryItem[];
  onEndReached(): void;
}

export function HistoryList({ items, onEndReached }: HistoryListProps): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item.kind === 'walk' ? item.walk.id : String(item.month.startMs))}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'walk' ? <WalkRow walk={item.walk} /> : <MonthHeading month={item.month} />
      }
      // A new walk or month must appear at the top, not above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
