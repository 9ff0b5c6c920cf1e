export function WaterReminderCard(): null {
  return null;
}
