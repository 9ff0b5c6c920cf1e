import type { ReactElement } from 'react';

import { DATABASE_FAULTS } from '../database-faults';
import type { DevEnvironment } from '../dev-environment';
import { PLAN_OUTCOMES } from '../dev-plan-server';
import { loadSampleData } from '../sample-data/load-sample-data';
import { BILLING_OUTCOMES } from '../store/fake-billing';
import { VIDEO_OUTCOMES } from '../store/fake-rewarded-ads';
import { Choice } from './choice';
import { Commands } from './commands';

/** Controls the stand-ins that exist both in the browser and on a phone. */
export function StandInControls({ environment }: { environment: DevEnvironment }): ReactElement {
  const { loadRuntime, planServer, billing, rewardedAds, databaseFaults } = environment;
  const standIns = [
    { title: 'Plan server', outcomes: PLAN_OUTCOMES, state: planServer.state },
    { title: 'Store', outcomes: BILLING_OUTCOMES, state: billing.state },
    { title: 'Rewarded video', outcomes: VIDEO_OUTCOMES, state: rewardedAds.state },
  ];
  return (
    <>
      <Commands
        title="Sample data"
        commands={{
          'Load 90 days': async () => loadSampleData(await loadRuntime(), { dayCount: 90 }),
        }}
      />
      {standIns.map(({ title, outcomes, state }) => (
        <Choice
          key={title}
          title={title}
          values={outcomes}
          initialValue={state.outcome}
          onChange={(outcome) => Object.assign(state, { outcome })}
        />
      ))}
      <Choice
        title="Database fault"
        values={DATABASE_FAULTS}
        initialValue={databaseFaults.state.fault}
        onChange={(fault) => Object.assign(databaseFaults.state, { fault })}
      />
    </>
  );
}
