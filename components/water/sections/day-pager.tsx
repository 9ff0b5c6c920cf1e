import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SectionTitle } from '@/components/ui/section-title';
import { addDaysToKey } from '@/domain/date-keys';
import type { DateKey } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';

interface DayPagerProps {
  date: DateKey;
  onSelectDate(date: DateKey): void;
}

export function DayPager({ date, onSelectDate }: DayPagerProps): ReactElement {
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  return (
    <SectionTitle
      title={formatRelativeDate(date, today)}
      className="-mb-2"
      trailing={
        <View className="flex-row">
          <IconButton
            icon="chevron-back"
            label="Previous day"
            variant="plain"
            onPress={() => onSelectDate(addDaysToKey(date, -1))}
          />
          <IconButton
            icon="chevron-forward"
            label="Next day"
            variant="plain"
            isDisabled={date >= today}
            onPress={() => onSelectDate(addDaysToKey(date, 1))}
          />
        </View>
      }
    />
  );
}
