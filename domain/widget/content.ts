import { isStepGoalMet } from '../activity/day';
import { toDateKey } from '../date-keys';
import { createFormatter } from '../format/formatter';
import type { LocaleSettings } from '../locale';
import type { WidgetSnapshot } from './snapshot';

export interface WidgetDetail {
  metric: 'distance' | 'calories';
  text: string;
}

/** Ready to draw. It contains no null or undefined, which iOS's shared storage cannot hold. */
export interface WidgetContent {
  /** The snapshot's date and time, or the app's name. */
  header: string;
  steps: string;
  caption: string;
  /** From 0 to 1. */
  progress: number;
  /** Empty in the `steps` style. */
  details: WidgetDetail[];
  accessibilityLabel: string;
}

function createEmptyContent(caption: string): WidgetContent {
  const accessibilityLabel = `Paceful. ${caption}`;
  return { header: 'Paceful', steps: '–', caption, progress: 0, details: [], accessibilityLabel };
}

/** Returns what the widget shows at `nowMs`. A snapshot of another date shows no figure. */
export function createWidgetContent(
  snapshot: WidgetSnapshot | null,
  nowMs: number,
  locale: LocaleSettings,
): WidgetContent {
  if (!snapshot) return createEmptyContent('Tap to get started');
  if (snapshot.date !== toDateKey(nowMs)) return createEmptyContent('Tap to update');

  const { date, takenAtMs, steps, stepGoal, distanceM, kcal } = snapshot;
  const formatter = createFormatter(locale, snapshot.units);
  const header = `${formatter.formatShortDate(date, date)}, ${formatter.formatTime(takenAtMs)}`;
  const goal = formatter.formatMetric('steps', stepGoal);
  const figures =
    snapshot.style === 'full'
      ? ([
          ['distance', distanceM],
          ['calories', kcal],
        ] as const)
      : [];
  const spokenFigures = [
    `${formatter.formatNumber(steps)} of ${goal}`,
    ...figures.map(([metric, value]) => formatter.formatSpokenMetric(metric, value)),
  ];
  return {
    header,
    steps: formatter.formatNumber(steps),
    caption: isStepGoalMet(snapshot) ? 'Goal reached' : `of ${goal}`,
    progress: Math.min(1, steps / stepGoal),
    details: figures.map(([metric, value]) => ({
      metric,
      text: formatter.formatMetric(metric, value),
    })),
    accessibilityLabel: `${spokenFigures.join(', ')}, as of ${header}`,
  };
}
