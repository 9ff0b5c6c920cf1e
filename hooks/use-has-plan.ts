import { useCurrentPlan } from './use-current-plan';

/** Returns whether any plan exists, or undefined while loading. */
export function useHasPlan(): boolean | undefined {
  const { data: plan } = useCurrentPlan();
  return plan === undefined ? undefined : plan !== null;
}
