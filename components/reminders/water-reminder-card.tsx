import type { ReactElement } from 'react';

import { QueryState } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';

import { PermissionNotice } from './permission-notice';
import { ReminderCard } from './reminder-card';
import { useReminderSettings } from './use-reminder-settings';

export function WaterReminderCard(): ReactElement {
  const query = useReminderSettings();
  return (
    <>
      <QueryState
        query={query}
        skeleton={<Skeleton height={64} />}
        isSection
        errorTitle="Couldn’t load your reminder"
      >
        {({ water }) => <ReminderCard reminder={water} variant="standalone" />}
      </QueryState>
      <PermissionNotice />
    </>
  );
}
