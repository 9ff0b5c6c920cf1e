import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useServices } from '@/contexts/runtime-context';
import { useFormatter } from '@/hooks/use-formatter';

import { formatWeekdayName } from './reminder-labels';

const DAYS_PER_WEEK = 7;

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekday: number;
  onChange(weekday: number): void;
}

export function WeekdayPicker({ weekday, onChange }: WeekdayPickerProps): ReactElement {
  const { firstWeekday } = useServices().locale;
  const formatter = useFormatter();
  const options = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );

  return (
    <View role="radiogroup" aria-label="Day of the week" className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option}
          className="min-w-[21%] grow"
          label={formatWeekdayName(option, 'short', formatter)}
          accessibilityLabel={formatWeekdayName(option, 'long', formatter)}
          isSelected={option === weekday}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
