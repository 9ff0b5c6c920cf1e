import type { UseQueryResult } from '@tanstack/react-query';

import type { ReminderSettings } from '@/domain/reminders/reminder';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getReminderSettings } from '@/lib/database/repositories/reminders';
import { reminders } from '@/lib/database/schema/reminders';

export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  return useDatabaseQuery({
    queryKey: ['reminders'],
    tables: [reminders],
    read: getReminderSettings,
  });
}
