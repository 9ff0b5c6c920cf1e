import type { ReactElement } from 'react';

import { WaterReminderCard } from '@/components/reminders/water-reminder-card';
import { Confetti } from '@/components/ui/confetti';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { StackHeader } from '@/components/ui/stack-header';
import { useToday } from '@/hooks/use-today';

import { DayPager } from './sections/day-pager';
import { DayPickerButton } from './sections/day-picker-button';
import { EntryList } from './sections/entry-list';
import { EntrySheet } from './sections/entry-sheet';
import { QuickAddRow } from './sections/quick-add-row';
import { WaterSummary } from './sections/water-summary';
import { useWaterDay } from './use-water-day';
import { useWaterScreen } from './use-water-screen';

export function WaterScreen(): ReactElement {
  const { date, selectDate, celebratedDate, editor, ...actions } = useWaterScreen();
  const isToday = date === useToday();
  const dayQuery = useWaterDay(date);
  const dayPicker = <DayPickerButton date={date} onSelectDate={selectDate} />;

  return (
    <>
      <Screen header={<StackHeader title="Water" action={dayPicker} />}>
        <QueryState
          query={dayQuery}
          skeleton={<WaterSkeleton />}
          errorTitle="Couldn’t load your water"
        >
          {(day) => (
            <>
              <WaterSummary date={date} progress={day} />
              <QuickAddRow onAdd={actions.addAmount} onCustomAmount={actions.openCustomAmount} />
              <DayPager date={date} onSelectDate={selectDate} />
              <EntryList entries={day.entries} isToday={isToday} onEdit={editor.open} />
              {isToday && <WaterReminderCard />}
            </>
          )}
        </QueryState>
      </Screen>
      {editor.subject && (
        <EntrySheet
          key={editor.key}
          draft={editor.subject}
          isOpen={editor.isOpen}
          onClose={editor.close}
          submitEntry={actions.submitEntry}
          deleteEntry={actions.deleteEntry}
        />
      )}
      {celebratedDate && <Confetti key={celebratedDate} />}
    </>
  );
}

function WaterSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={202} />
      <Skeleton height={74} />
      <Skeleton height={160} className="mt-12" />
    </>
  );
}
