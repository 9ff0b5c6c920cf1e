import type { UseQueryResult } from '@tanstack/react-query';

import type { Plan } from '@/domain/plans/plan';
import { findCurrentPlan, PLAN_TABLES } from '@/lib/database/repositories/plans';

import { useDatabaseQuery } from './use-database-query';

/** Reads the newest plan, which is null until the first one is created. */
export function useCurrentPlan(): UseQueryResult<Plan | null> {
  return useDatabaseQuery({
    queryKey: ['current-plan'],
    tables: PLAN_TABLES,
    read: findCurrentPlan,
  });
}
