import { router } from 'expo-router';

import type { DevEnvironment } from '../dev-environment';
import { loadSampleData, type SampleDataRequest } from '../sample-data/load-sample-data';
import * as walkSimulation from '../simulated/walk-simulation';

/** Publishes `window.paceful`, through which the browser tests drive the simulated phone. */
export function exposeAutomation(environment: DevEnvironment): void {
  const paceful = {
    ...environment,
    ...walkSimulation,
    router,
    loadSampleData: async (request: SampleDataRequest) =>
      loadSampleData(await environment.loadRuntime(), request),
  };
  Object.assign(window, { paceful });
}
