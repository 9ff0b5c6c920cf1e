import { sumSteps } from '@/domain/activity/step-samples';

import type { Services } from '../services';
import type { HistorySource } from './history-importer';
import type { LiveSteps } from './live-steps';

/** Health Connect reads reach back 30 days from the first grant. */
const HEALTH_DAY_COUNT = 30;

export function listHistorySources(
  { stepSensor, healthStore }: Pick<Services, 'stepSensor' | 'healthStore'>,
  getLiveSteps: () => LiveSteps | null,
): HistorySource[] {
  return [
    {
      name: 'sensor',
      device: stepSensor,
      dayCount: stepSensor.historyDayCount,
      getDaySteps: async (range) =>
        sumSteps(await stepSensor.getStepHistory(range, range.endMs - range.startMs)),
      getLiveSteps,
    },
    {
      name: 'health',
      device: healthStore,
      dayCount: HEALTH_DAY_COUNT,
      getDaySteps: (range) => healthStore.getDaySteps(range),
      getLiveSteps: () => null,
    },
  ];
}
