import { toDateKey } from '@/domain/date-keys';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';

/** Returns a function that formats a walk's start, as in "Today, 7:42" or "3 Jan, 18:05". */
export function useFormatStart(): (startedAtMs: number) => string {
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  return (startedAtMs) =>
    `${formatRelativeDate(toDateKey(startedAtMs), today)}, ${formatTime(startedAtMs)}`;
}
