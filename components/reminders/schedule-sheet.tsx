import { type ReactElement, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { FieldLabel } from '@/components/ui/field-label';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/contexts/runtime-context';
import type { Formatter } from '@/domain/format/formatter';
import {
  type Reminder,
  REMINDER_INTERVALS_MIN,
  type ReminderSchedule,
} from '@/domain/reminders/reminder';
import { listReminderTimes } from '@/domain/reminders/reminder-times';
import type { Action } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';

import { REMINDER_STYLES } from './reminder-labels';
import { WeekdayPicker } from './weekday-picker';

interface ScheduleSheetProps {
  reminder: Reminder;
  isOpen: boolean;
  onClose(): void;
  saveSchedule: Action<ReminderSchedule>;
}

export function ScheduleSheet({
  reminder,
  isOpen,
  onClose,
  saveSchedule,
}: ScheduleSheetProps): ReactElement {
  const formatter = useFormatter();
  const [schedule, setSchedule] = useState<ReminderSchedule>(reminder);
  const { time, endTime, intervalMin, weekday } = schedule;
  const hasEmptyHours = time === endTime;

  function changeSchedule(changes: Partial<ReminderSchedule>): void {
    setSchedule((current) => ({ ...current, ...changes }));
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={REMINDER_STYLES[reminder.kind].sheetTitle}
      onClose={onClose}
      hasUnsavedInput={!shallow(schedule, reminder)}
      footer={
        <Button
          label="Save"
          isDisabled={hasEmptyHours}
          isLoading={saveSchedule.isPending}
          onPress={() => saveSchedule.run({ time, endTime, intervalMin, weekday })}
        />
      }
    >
      {intervalMin !== null && (
        <>
          <FieldLabel label="Remind me every" />
          <SegmentedControl
            label="Interval"
            options={REMINDER_INTERVALS_MIN.map((value) => ({
              value,
              label: formatter.formatMinutes(value),
            }))}
            value={intervalMin}
            onChange={(value) => changeSchedule({ intervalMin: value })}
          />
          <FieldLabel label="Waking hours" />
        </>
      )}
      {weekday !== null && (
        <WeekdayPicker weekday={weekday} onChange={(value) => changeSchedule({ weekday: value })} />
      )}
      <ListGroup footnote={hasEmptyHours ? undefined : summarizeTimes(schedule, formatter)}>
        <TimeRow
          title={endTime === null ? 'Time' : 'From'}
          time={time}
          onChange={(value) => changeSchedule({ time: value })}
        />
        {endTime !== null && (
          <TimeRow
            title="Until"
            time={endTime}
            onChange={(value) => changeSchedule({ endTime: value })}
          />
        )}
      </ListGroup>
      {hasEmptyHours && <FieldError message="Choose an end time that differs from the start." />}
    </Sheet>
  );
}

function summarizeTimes(schedule: ReminderSchedule, formatter: Formatter): string | undefined {
  if (schedule.endTime === null) return undefined;
  const times = listReminderTimes(schedule);
  const lastTime = formatter.formatClockTime(times.at(-1) ?? schedule.time);
  return times.length === 1
    ? `One reminder a day, at ${lastTime}.`
    : `Up to ${formatter.formatCount(times.length, 'reminder')} a day, the last at ${lastTime}.`;
}

interface TimeRowProps {
  title: string;
  time: string;
  onChange(time: string): void;
}

function TimeRow({ title, time, onChange }: TimeRowProps): ReactElement {
  const { TimePicker } = useServices();
  return (
    <ListRow
      title={title}
      trailing={<TimePicker accessibilityLabel={title} time={time} onChange={onChange} />}
    />
  );
}
