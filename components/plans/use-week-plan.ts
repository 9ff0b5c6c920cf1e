import type { UseQueryResult } from '@tanstack/react-query';

import type { Plan } from '@/domain/plans/plan';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { findPlanByWeek, PLAN_TABLES } from '@/lib/database/repositories/plans';

export function useWeekPlan(weekIndex: number): UseQueryResult<Plan | null> {
  return useDatabaseQuery({
    queryKey: ['week-plan', weekIndex],
    tables: PLAN_TABLES,
    read: (session) => findPlanByWeek(session, weekIndex),
  });
}
