import { act, screen } from '@testing-library/react-native';

import { findPlanDay } from '@/lib/database/repositories/plans';

import { advanceTime, flushUpdates, pressControl, renderApp } from '../render-app';
import { createPhoneWithPlan, startSession } from '../sessions/start-session';
import { killRuntime } from '../test-phone';

async function openPlans({ locationAccess = 'precise' } = {}) {
  const phone = await createPhoneWithPlan();
  phone.locationTracker.state.access = locationAccess;
  const app = await renderApp({ phone, initialUrl: '/plans' });
  const runtime = await app.loadRuntime();
  const readDay = () => runtime.database.read((session) => findPlanDay(session, 'day'));
  return { ...app, runtime, readDay };
}

/** Moves the clock without rendering each second on the way. */
async function jumpSeconds(phone, seconds) {
  phone.clock.advance((seconds - 1) * 1000);
  await advanceTime(1000);
  await flushUpdates();
}

test('acceptance 7: a skipped warm-up is listed as skipped, and the day is done', async () => {
  const app = await openPlans();
  await pressControl('Start day 1');

  await pressControl('Skip segment');
  await jumpSeconds(app.phone, 300);

  expect(app.getPathname()).toMatch(/^\/summary\//);
  expect(screen.getByLabelText('Warm-up, Skipped')).toBeOnTheScreen();
  expect((await app.readDay()).status).toBe('done');
});

test('the confirmation of an early end follows whether the day will count', async () => {
  const app = await openPlans();
  await pressControl('Start day 1');
  await pressControl('End session');
  expect(screen.getByText(/^Day 1 won’t count yet\. It counts in 3 minutes/)).toBeOnTheScreen();

  await jumpSeconds(app.phone, 180);
  expect(screen.getByText('Day 1 will count as done.')).toBeOnTheScreen();
  await pressControl('End and save');

  expect((await app.readDay()).status).toBe('done');
});

test('a session that ends while minimized opens its summary', async () => {
  const app = await openPlans();
  await pressControl('Start day 1');
  await pressControl('Minimise');

  await jumpSeconds(app.phone, 360);

  expect(app.getPathname()).toMatch(/^\/summary\//);
});

test('a session started without location says that the voice needs the screen', async () => {
  await openPlans({ locationAccess: 'unknown' });

  await pressControl('Start day 1');
  await pressControl('Start without a map');

  expect(screen.getByText(/^Your coach goes quiet when the screen locks/)).toBeOnTheScreen();
});

test('a session with neither location nor motion access says that it cannot measure', async () => {
  const { phone } = await openPlans({ locationAccess: 'denied' });
  phone.stepSensor.state.current = 'denied';
  await act(() => phone.lifecycle.reopenApp());

  await pressControl('Start day 1');

  expect(screen.getByText('Timer only')).toBeOnTheScreen();
});

test('starting a session during a run opens the run instead', async () => {
  const app = await openPlans();
  await act(() => app.runtime.walkRecorder.startWalk({ type: 'run' }));

  await pressControl('Start day 1');

  expect(app.getPathname()).toBe('/walk');
  expect(screen.getByText('Finish this run before you start a new session.')).toBeOnTheScreen();
});

test('a killed session resumes in the segment that followed its skip', async () => {
  const { phone, runtime } = await startSession();
  await runtime.sessionCoach.skipSegment('warmup');
  await jest.advanceTimersByTimeAsync(30_000);
  await killRuntime(phone, runtime);
  await renderApp({ phone });

  await pressControl('Resume');

  expect(screen.getByLabelText('Main set, 3 minutes 30 seconds left')).toBeOnTheScreen();
});
