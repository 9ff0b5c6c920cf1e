import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Calendar } from '@/components/ui/calendar';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/contexts/runtime-context';
import type { DateKey } from '@/domain/time';
import { useToday } from '@/hooks/use-today';

interface DayPickerButtonProps {
  date: DateKey;
  onSelectDate(date: DateKey): void;
}

export function DayPickerButton({ date, onSelectDate }: DayPickerButtonProps): ReactElement {
  const { locale } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(selectedDate: DateKey): void {
    setIsOpen(false);
    onSelectDate(selectedDate);
  }

  return (
    <>
      <IconButton icon="calendar-outline" label="Choose a day" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title="Choose a day"
        onClose={() => setIsOpen(false)}
        footer={
          date !== today && (
            <Button label="Back to today" variant="secondary" onPress={() => selectDate(today)} />
          )
        }
      >
        <Calendar
          selectedDate={date}
          onSelectDate={selectDate}
          maxDate={today}
          firstWeekday={locale.firstWeekday}
          languageTag={locale.languageTag}
        />
      </Sheet>
    </>
  );
}
