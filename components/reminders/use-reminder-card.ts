import { useRuntime } from '@/contexts/runtime-context';
import { isAccessAllowed } from '@/domain/activity/permissions';
import type { Reminder, ReminderSchedule } from '@/domain/reminders/reminder';
import { type Action, useAction } from '@/hooks/use-action';
import { type Editor, useEditor } from '@/hooks/use-editor';
import { usePermission } from '@/hooks/use-permission';
import { updateReminder } from '@/lib/database/repositories/reminders';

interface ReminderCardModel {
  /** False without the permission, whatever is saved, because nothing would be delivered. */
  isOn: boolean;
  isDisabled: boolean;
  editor: Editor<Reminder>;
  setEnabled: Action<boolean>;
  saveSchedule: Action<ReminderSchedule>;
}

export function useReminderCard({ kind, enabled: isEnabled }: Reminder): ReminderCardModel {
  const { database, permissions } = useRuntime();
  const { state, isAllowed } = usePermission('notification');
  const editor = useEditor<Reminder>();

  const setEnabled = useAction(async (enabled: boolean) => {
    if (!isAllowed && !isAccessAllowed(await permissions.request('notification'))) return;
    await database.write((session) => updateReminder(session, kind, { enabled }));
  });
  const saveSchedule = useAction(
    (schedule: ReminderSchedule) =>
      database.write((session) => updateReminder(session, kind, schedule)),
    { onSuccess: editor.close },
  );

  return {
    isOn: isEnabled && isAllowed,
    isDisabled: state === 'denied',
    editor,
    setEnabled,
    saveSchedule,
  };
}
