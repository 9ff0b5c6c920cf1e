import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import { advanceTime, flushUpdates, pressControl, renderApp } from '../render-app';
import { createTestPhone } from '../test-phone';

async function takeSteps(phone, stepCount) {
  await advanceTime(1000);
  await act(() => phone.stepSensor.addSteps(stepCount));
  await flushUpdates();
}

async function renderWithSteps(stepsByTime) {
  const phone = await createTestPhone();
  for (const [time, stepCount] of Object.entries(stepsByTime)) {
    phone.stepSensor.recordSteps(stepCount, new Date(time).getTime());
  }
  return renderApp({ phone });
}

function getRingValue() {
  return screen.getByTestId('goal-ring-value');
}

test('acceptance 2: taps on the ring show distance, then calories', async () => {
  const { phone } = await renderWithSteps({ '2027-01-10T09:00': 4000 });
  await pressControl('4,000 of 8,000 steps');
  expect(getRingValue()).toHaveTextContent('2.82');
  expect(screen.getByText('of 5.60 km')).toBeVisible();

  await pressControl(/^2\.82 of/);
  expect(getRingValue()).toHaveTextContent('160');
  expect(screen.getByText('of 320 kcal')).toBeVisible();
  expect(phone.haptics.playedEffects).toEqual(['selection', 'selection']);
});

test('acceptance 3: steps taken while paused appear on resume', async () => {
  const { phone } = await renderApp();
  await takeSteps(phone, 1000);
  await pressControl('Pause tracking');
  await takeSteps(phone, 200);
  expect(screen.getByText('Live tracking is paused')).toBeVisible();
  expect(getRingValue()).toHaveTextContent('1,000');

  await pressControl('Resume tracking');
  expect(getRingValue()).toHaveTextContent('1,200');
});

test('the first plan is offered with and without steps', async () => {
  const { phone, getPathname } = await renderApp();
  expect(screen.getByText('0 steps today')).toBeVisible();
  await takeSteps(phone, 10);
  expect(screen.queryByText('0 steps today')).toBeNull();
  await pressControl('Create my first plan');
  expect(getPathname()).toBe('/new-plan');
});

test('reaching the goal extends the streak and is celebrated once, across a relaunch', async () => {
  const { phone, unmount, loadRuntime } = await renderWithSteps({ '2027-01-09T09:00': 9000 });
  expect(screen.getByRole('button', { name: 'Streak, 1 day' })).toBeVisible();
  await takeSteps(phone, 8000);
  expect(screen.getByRole('button', { name: 'Streak, 2 days' })).toBeVisible();
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();

  await unmount();
  await (await loadRuntime()).stop();
  await renderApp({ phone });
  await takeSteps(phone, 100);
  expect(phone.haptics.playedEffects).toEqual(['success']);
});

test('a goal reached on another tab is celebrated on return to Home', async () => {
  const { phone } = await renderApp({ initialUrl: '/' });
  await pressControl('Walks', 'tab');
  await takeSteps(phone, 8000);
  expect(phone.haptics.playedEffects).not.toContain('success');
  await pressControl('Home', 'tab');
  expect(phone.haptics.playedEffects).toContain('success');
});

test('a bar of the week shows its value on touch', async () => {
  await renderWithSteps({ '2027-01-05T09:00': 8420 });
  await pressControl('Tuesday, 8,420 steps, goal reached');
  expect(screen.getByText('Tuesday · 8,420 steps')).toBeVisible();
});

test('with motion denied, Home uses health data and leads to the settings', async () => {
  const phone = await createTestPhone();
  phone.stepSensor.setPermission('denied');
  phone.healthStore.recordSteps(2500, Date.now() - MINUTE_MS);
  await renderApp({ phone });
  expect(getRingValue()).toHaveTextContent('2,500');
  await pressControl('Enable motion access');
  expect(phone.systemSettings.openCount).toBe(1);
});

test('a live event renders only the figures that it changes', async () => {
  const { phone } = await renderWithSteps({ '2027-01-10T09:00': 4000 });
  const listProps = () =>
    ['Today', '2.82 km', '160 kcal', '40 min', 'F', 'Walk with a plan', 'of 8,000 steps'].map(
      (text) => screen.getByText(text).props,
    );
  const previousProps = listProps();
  await takeSteps(phone, 1);
  const isRendered = listProps().map((props, index) => props !== previousProps[index]);
  expect(isRendered).toEqual([false, false, false, false, false, false, true]);
});

test('the components of Home share their Intl instances', async () => {
  const numberFormatSpy = jest.spyOn(Intl, 'NumberFormat');
  await renderWithSteps({ '2027-01-10T09:00': 4000 });
  const instanceCount = numberFormatSpy.mock.calls.length;
  numberFormatSpy.mockRestore();
  expect(instanceCount).toBeLessThan(15);
});
