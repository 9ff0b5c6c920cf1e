import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Reminder } from '@/domain/reminders/reminder';
import { useFormatter } from '@/hooks/use-formatter';

import { describeReminder, describeSchedule, REMINDER_STYLES } from './reminder-labels';
import { ScheduleSheet } from './schedule-sheet';
import { useReminderCard } from './use-reminder-card';

interface ReminderCardProps {
  reminder: Reminder;
  /** `settings` has icons, and leaves the goal rule to the section's footnote. */
  variant: 'settings' | 'standalone';
}

/** The switch of one reminder and, while it is on, a row that opens its schedule. */
export function ReminderCard({ reminder, variant }: ReminderCardProps): ReactElement {
  const formatter = useFormatter();
  const { isOn, isDisabled, editor, setEnabled, saveSchedule } = useReminderCard(reminder);
  const { title, sheetTitle, icon, color } = REMINDER_STYLES[reminder.kind];
  const isInSettings = variant === 'settings';
  const description = describeReminder(reminder, formatter);
  const schedule = describeSchedule(reminder, formatter);

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={title}
          subtitle={isInSettings ? description : `${description}, until you reach your goal`}
          icon={isInSettings ? icon : undefined}
          iconColor={color}
          value={isOn}
          isDisabled={isDisabled}
          onValueChange={setEnabled.run}
        />
        {isOn && (
          <ListRow
            {...schedule}
            icon={isInSettings ? 'time-outline' : undefined}
            iconColor="muted"
            accessibilityLabel={`${sheetTitle}: ${schedule.title}, ${schedule.value}`}
            onPress={() => editor.open(reminder)}
          />
        )}
      </ListGroup>
      {editor.subject && (
        <ScheduleSheet
          key={editor.key}
          reminder={editor.subject}
          isOpen={editor.isOpen}
          onClose={editor.close}
          saveSchedule={saveSchedule}
        />
      )}
    </>
  );
}
