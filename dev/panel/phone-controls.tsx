import { getDocumentAsync } from 'expo-document-picker';
import type { ReactElement } from 'react';

import { PERMISSION_STATES } from '@/domain/profile';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import type { SimulatedPermission } from '../simulated/permission';
import { replayWalkTrace } from '../simulated/replay-walk-trace';
import type { SimulatedPhone } from '../simulated/simulated-phone';
import type { SimulatedWalker } from '../simulated/walk-simulation';
import { parseWalkTrace } from '../walk-trace';
import { Choice } from './choice';
import { Commands } from './commands';

const LOCATION_ACCESS_STATES = [
  'precise',
  'approximate',
  'denied',
  'servicesOff',
  'unknown',
] as const;

interface PhoneControlsProps {
  phone: SimulatedPhone;
  walker: SimulatedWalker;
}

/** Controls the simulated phone. A real phone has its own sensors, clock and settings. */
export function PhoneControls({ phone, walker }: PhoneControlsProps): ReactElement {
  const { clock, lifecycle, stepSensor, healthStore, locationTracker, network } = phone;

  /** Applies a change that happens while the app is in the background on a real phone. */
  function changeInBackground(change: () => void): void {
    lifecycle.setForeground(false);
    change();
    lifecycle.setForeground(true);
  }

  async function replayPickedFile(): Promise<void> {
    const { assets } = await getDocumentAsync({ type: 'application/json', base64: false });
    const file = assets?.[0]?.file;
    if (file) await replayWalkTrace(phone, parseWalkTrace(await file.text()));
  }

  const permissions: [string, SimulatedPermission][] = [
    ['Motion permission', stepSensor],
    ['Health permission', healthStore],
    ['Notification permission', phone.reminders],
  ];

  return (
    <>
      <Commands
        title="Steps"
        commands={{
          '+100 steps': () => stepSensor.addSteps(100),
          '+1,000 steps': () => stepSensor.addSteps(1000),
          '+1,000 on a watch': () =>
            changeInBackground(() => healthStore.recordSteps(1000, clock.now() - 1)),
        }}
      />
      <Commands
        title="Walking"
        commands={{
          'Replay a walk file': replayPickedFile,
          'Walk 1 min': () => walker.walk({ durationSec: 60 }),
          'Walk 10 min': () => walker.walk({ durationSec: 600 }),
          'Walk 1 min without signal': () => walker.walk({ durationSec: 60, hasSignal: false }),
        }}
      />
      <Commands
        title="Clock"
        commands={{
          '+5 min': () => changeInBackground(() => clock.advance(5 * MINUTE_MS)),
          '+1 hour': () => changeInBackground(() => clock.advance(HOUR_MS)),
          '+1 day': () => changeInBackground(() => clock.advance(24 * HOUR_MS)),
        }}
      />
      <Choice
        title="Network"
        values={['online', 'offline']}
        initialValue={network.state.isOnline ? 'online' : 'offline'}
        onChange={(value) => network.setOnline(value === 'online')}
      />
      {permissions.map(([title, permission]) => (
        <Choice
          key={title}
          title={title}
          values={PERMISSION_STATES}
          initialValue={permission.state.current}
          onChange={(state) => changeInBackground(() => permission.setPermission(state))}
        />
      ))}
      <Choice
        title="Location access"
        values={LOCATION_ACCESS_STATES}
        initialValue={locationTracker.state.access}
        onChange={(access) => changeInBackground(() => (locationTracker.state.access = access))}
      />
    </>
  );
}
