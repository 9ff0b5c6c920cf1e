export function PlanSessionCard(): null {
  return null;
}
