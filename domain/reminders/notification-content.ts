import type { Formatter } from '../format/formatter';
import type { NotificationContent } from './notification';
import type { ReminderKind } from './reminder';

export interface StepProgress {
  steps: number;
  stepGoal: number;
}

/** Contains no figure, so it is true on any day. */
export const DEFAULT_CONTENT: Record<ReminderKind, NotificationContent> = {
  walk: {
    title: 'Time for a walk?',
    body: 'Even ten minutes brings you closer to today’s goal.',
    path: '/walk',
  },
  progress: {
    title: 'How are your steps going?',
    body: 'See how close you are to today’s goal.',
    path: '/',
  },
  water: {
    title: 'Time for some water',
    body: 'Have a glass, then tap to log it.',
    path: '/water',
  },
  weighin: {
    title: 'Your weekly weigh-in',
    body: 'Add today’s weight to keep your trend up to date.',
    path: '/body',
  },
};

/** States `countedAtMs`, because the text is fixed when the notification is scheduled. */
export function createProgressContent(
  { steps, stepGoal }: StepProgress,
  countedAtMs: number,
  { formatMetric, formatNumber, formatTime }: Formatter,
): NotificationContent {
  return {
    ...DEFAULT_CONTENT.progress,
    title: `${formatMetric('steps', steps)} as of ${formatTime(countedAtMs)}`,
    body: `That left ${formatNumber(stepGoal - steps)} to go. Keep it up!`,
  };
}
