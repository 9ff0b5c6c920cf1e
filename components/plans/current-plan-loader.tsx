import type { ReactElement } from 'react';

import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import type { Plan } from '@/domain/plans/plan';
import { useCurrentPlan } from '@/hooks/use-current-plan';

/** Shows a loading or error screen until the current plan is read, then the screen of `children`. */
export function CurrentPlanLoader({
  children,
}: {
  children: (currentPlan: Plan | null) => ReactElement;
}): ReactElement {
  const query = useCurrentPlan();
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<StackHeader navigation="close" />}>
      <QueryState query={query} errorTitle="Couldn’t load your plan">
        {() => null}
      </QueryState>
    </Screen>
  );
}
