import type { ReactElement } from 'react';

import { DATABASE_FAULTS } from '../database-faults';
import type { DevEnvironment } from '../dev-environment';
import { PLAN_OUTCOMES } from '../dev-plan-server';
import { loadSampleData } from '../sample-data/load-sample-data';
import { Choice } from './choice';
import { Commands } from './commands';

/** Controls the stand-ins that exist both in the browser and on a phone. */
export function StandInControls({ environment }: { environment: DevEnvironment }): ReactElement {
  const { loadRuntime, planServer, databaseFaults } = environment;
  return (
    <>
      <Commands
        title="Sample data"
        commands={{
          'Load 90 days': async () => loadSampleData(await loadRuntime(), { dayCount: 90 }),
        }}
      />
      <Choice
        title="Plan server"
        values={PLAN_OUTCOMES}
        initialValue={planServer.state.outcome}
        onChange={(outcome) => (planServer.state.outcome = outcome)}
      />
      <Choice
        title="Database fault"
        values={DATABASE_FAULTS}
        initialValue={databaseFaults.state.fault}
        onChange={(fault) => (databaseFaults.state.fault = fault)}
      />
    </>
  );
}
