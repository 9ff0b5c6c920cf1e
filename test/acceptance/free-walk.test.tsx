import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';

import { SimulatedWalker } from '@/dev/simulated/walk-simulation';
import { startRuntime } from '@/lib/runtime/runtime';

import { flushUpdates, pressControl, renderApp } from '../render-app';
import { createTestPhone, killRuntime } from '../test-phone';

const FakeRouteMap = (props) => <View testID="google-map" {...props} />;

async function openWalkScreen(prepare = () => {}) {
  const phone = await createTestPhone();
  prepare(phone);
  const app = await renderApp({ phone, initialUrl: '/walk' });
  const walker = new SimulatedWalker(phone);
  const walk = async (durationSec) => {
    await act(() => walker.walk({ durationSec, stepsPerMinute: 120 }));
    await flushUpdates();
  };
  return { ...app, walk };
}

const queryDrawing = () => screen.queryByTestId('route-drawing', { includeHiddenElements: true });

test('acceptance 8: with the map off the timer keeps counting and the route has a gap', async () => {
  const { phone, walk } = await openWalkScreen();
  await pressControl('Start walk');
  await walk(30);

  await pressControl('Turn map off');
  await walk(120);

  expect(phone.locationTracker.state.isRunning).toBe(false);
  expect(screen.getByRole('timer')).toHaveTextContent('2:30');
  expect(screen.getByLabelText('Steps: 300')).toBeOnTheScreen();
  await pressControl('Turn map on');
  await walk(30);
  expect(screen.getByLabelText('Map of your route so far, with 1 gap')).toBeOnTheScreen();
});

test('field case 14: one tap on Finish keeps recording until it is confirmed', async () => {
  const { walk, getPathname } = await openWalkScreen();
  await pressControl('Run', 'radio');
  await pressControl('Start run');
  await walk(20);

  await pressControl('Finish');
  await walk(10);
  await pressControl('Not yet');

  expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  await pressControl('Finish');
  await pressControl('Finish and save');
  expect(getPathname()).toMatch(/^\/summary\//);
});

test('a walk started by mistake can be discarded', async () => {
  const { getPathname, loadRuntime } = await openWalkScreen();
  await pressControl('Start walk');

  await pressControl('Finish');
  await pressControl('Discard');

  expect(getPathname()).toBe('/');
  expect((await loadRuntime()).walkRecorder.store.getState().walk).toBeNull();
});

test('location is explained before the system prompt, and a refusal still records', async () => {
  const { phone } = await openWalkScreen(({ locationTracker }) =>
    Object.assign(locationTracker.state, { access: 'unknown', promptAnswer: 'denied' }),
  );

  await pressControl('Start walk');
  expect(phone.locationTracker.state.access).toBe('unknown');
  await pressControl('Continue');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  await pressControl('Open Settings');
  expect(phone.systemSettings.openCount).toBe(1);
});

test('going back minimizes the walk to a bar that returns to it', async () => {
  const { walk } = await openWalkScreen();
  await pressControl('Start walk');

  await act(() => router.back());
  await walk(15);
  await pressControl('Return to your walk');

  expect(screen.getByRole('timer')).toHaveTextContent('0:15');
});

test('the drawing covers the Google map until its tiles load, and replaces it offline', async () => {
  const { phone, walk } = await openWalkScreen((services) =>
    Object.assign(services, { RouteMap: FakeRouteMap }),
  );
  await pressControl('Start walk');
  await walk(5);
  expect(queryDrawing()).not.toBeNull();

  await fireEvent(screen.getByTestId('google-map'), 'load');
  expect(queryDrawing()).toBeNull();

  await act(() => phone.network.setOnline(false));
  expect(queryDrawing()).not.toBeNull();
});

test('a killed walk is offered with its unrecorded steps, and resumes', async () => {
  const phone = await createTestPhone();
  const runtime = await startRuntime(phone);
  await runtime.walkRecorder.startWalk({ type: 'hike', isMapOn: false });
  await killRuntime(phone, runtime);
  await new SimulatedWalker(phone).walk({ durationSec: 600 });
  await renderApp({ phone });

  await pressControl('Yes, until 12:10');
  await pressControl('Resume');

  expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
