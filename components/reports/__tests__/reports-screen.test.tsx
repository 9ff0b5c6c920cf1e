import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { insertSampleHistory } from '@/dev/sample-data/history';
import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { findDay, saveDay } from '@/lib/database/repositories/days';
import { changeProfile } from '@/lib/steps/change-profile';
import { flushUpdates, pressControl, renderApp } from '@/test/render-app';
import { createTestPhone, seedDatabase } from '@/test/test-phone';

const TODAY = '2027-01-10';
const PERIOD_NAMES = ['Day', 'Week', 'Month', 'Year'];

async function renderReports({ dayCount = 14, ...phoneOptions } = {}) {
  const phone = await createTestPhone({ now: `${TODAY}T17:30`, ...phoneOptions });
  await seedDatabase(phone, (session) =>
    insertSampleHistory(session, { nowMs: Date.now(), dayCount, profile: SAMPLE_PROFILE }),
  );
  const app = await renderApp({ phone, initialUrl: '/reports' });
  return { ...app, database: (await app.loadRuntime()).database };
}

async function selectPeriod(name) {
  const nativeEvent = { selectedSegmentIndex: PERIOD_NAMES.indexOf(name) };
  await fireEvent(screen.getByLabelText('Period').children[0], 'change', { nativeEvent });
  await flushUpdates();
}

async function writeTodaySteps(database, steps) {
  await act(() =>
    database.write(async (session) =>
      saveDay(session, { ...(await findDay(session, TODAY)), steps }),
    ),
  );
}

test('the week shows its average, total, best day and goal days', async () => {
  await renderReports();

  expect(screen.getByText('8,139 a day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: 56,970')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best day: 11,020')).toBeOnTheScreen();
  expect(screen.getByLabelText('Goal days: 5 of 7')).toBeOnTheScreen();
  expect(screen.getByText(/% (more|less) than this time last week/)).toBeOnTheScreen();
});

test('the chart has a text alternative with each day', async () => {
  await renderReports();

  expect(
    screen.getByRole('img', {
      name: /Mon 4 Jan: 5,120 steps\. Tue 5 Jan: 8,410 steps, goal reached/,
    }),
  ).toBeOnTheScreen();
});

test('a tap on the chart shows the value of the nearest bar', async () => {
  await renderReports();
  const [canvasFrame] = screen
    .getByRole('img', { name: /Steps chart/ })
    .queryAll((node) => node.props.onLayout);
  await fireEvent(canvasFrame, 'layout', { nativeEvent: { layout: { width: 350, height: 204 } } });
  await flushUpdates();

  await act(() =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x: 225 }]),
  );

  expect(
    screen.getByText('Fri 8 Jan: 11,020 steps', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a week that starts on Sunday leaves its future days out of the average', async () => {
  await renderReports({ locale: { firstWeekday: 0 } });

  expect(screen.getByText('10 – 16 January')).toBeOnTheScreen();
  expect(screen.getByText('6,240 a day')).toBeOnTheScreen();
});

test('paging stops at the first record and at today', async () => {
  await renderReports();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();

  await pressControl('Previous week');

  expect(screen.getByText('28 Dec 2026 – 3 Jan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('a goal day in the calendar opens hour by hour', async () => {
  await renderReports();
  await selectPeriod('Month');

  await pressControl(/ 8 January 2027, goal reached/);

  expect(screen.getByText('11,020 steps')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: /Friday, 8 Jan\. 0?0:00: 0 steps.*23:00: 0 steps$/ }),
  ).toBeOnTheScreen();
});

test('the year averages only the days since the first record', async () => {
  await renderReports({ dayCount: 7 });

  await selectPeriod('Year');

  expect(screen.getByText('8,139 a day')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to compare with')).toBeOnTheScreen();
});

test('a higher goal does not change earlier goal days', async () => {
  const { database } = await renderReports();

  await act(() => database.write((session) => changeProfile(session, { stepGoal: 20_000 }, TODAY)));
  await flushUpdates();

  expect(screen.getByText('Goal: as it was on each day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Goal days: 5 of 7')).toBeOnTheScreen();
});

test.each([
  ['Distance', '2.74 mi'],
  ['Calories', '250 kcal'],
  ['Water', '42.3 fl oz'],
  ['Weight', '154.3 lb'],
  ['Active minutes', '62 min'],
])('today’s %s reads %s in imperial units', async (metricName, expectedText) => {
  await renderReports({ profile: { units: 'imperial' } });
  await selectPeriod('Day');

  await pressControl(metricName, 'radio');

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test('a month of weights has an average and no total', async () => {
  await renderReports();
  await selectPeriod('Month');

  await pressControl('Weight', 'radio');

  expect(screen.getByText('70.3 kg average')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Total/)).toBeNull();
});

test('new steps update the visible report without a skeleton', async () => {
  const { database } = await renderReports();

  await writeTodaySteps(database, 6270);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  await flushUpdates();

  expect(screen.getByLabelText('Total: 57,000')).toBeOnTheScreen();
});

test('a hidden Reports tab reads new steps only when it is shown again', async () => {
  const { database, phone } = await renderReports();
  await pressControl('Plans', 'tab');
  const querySpy = jest.spyOn(phone.connection, 'query');

  await writeTodaySteps(database, 6270);
  await flushUpdates();
  const comparisonReads = querySpy.mock.calls.filter(([, parameters]) =>
    parameters.includes('2026-12-28'),
  );
  await pressControl('Reports', 'tab');

  expect(comparisonReads).toEqual([]);
  expect(screen.getByLabelText('Total: 57,000')).toBeOnTheScreen();
});

test('a metric with no record leads to where it is logged', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/reports' });
  await pressControl('Water', 'radio');
  expect(screen.getByText('No water yet')).toBeOnTheScreen();

  await pressControl('Log water');

  expect(getPathname()).toBe('/water');
});

test('a failed read can be retried', async () => {
  const { phone } = await renderReports();
  phone.databaseFaults.state.fault = 'read';
  await selectPeriod('Day');
  expect(screen.getByText('Couldn’t load this report')).toBeOnTheScreen();

  phone.databaseFaults.state.fault = 'none';
  await pressControl('Try again');

  expect(screen.getByText('6,240 steps')).toBeOnTheScreen();
});
