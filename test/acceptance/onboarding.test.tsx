import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { findProfile, getProfile } from '@/lib/database/repositories/profile';

import { pressControl, renderApp, typeText } from '../render-app';

async function openBodyStep() {
  const app = await renderApp({ profile: null });
  await pressControl('Get started');
  return { ...app, database: (await app.loadRuntime()).database };
}

async function submitBody(texts = {}) {
  for (const entry of Object.entries({ Height: '170', Weight: '70', Age: '37', ...texts })) {
    await typeText(...entry);
  }
  await pressControl('Female', 'radio');
  await pressControl('Continue');
}

async function requestPermissions() {
  await pressControl('Allow motion access');
  await pressControl(/^Connect /);
  await pressControl('Allow notifications');
}

async function skipPermissions() {
  for (let count = 0; count < 3; count += 1) await pressControl('Not now');
}

test('acceptance 1: 170 cm and 70 kg give 0 of 8,000 steps and a normal BMI of 24.2', async () => {
  await openBodyStep();
  await submitBody();
  await pressControl('Continue');
  await requestPermissions();

  expect(await screen.findByText('0 steps today')).toBeOnTheScreen();
  expect(screen.getByText('of 8,000 steps')).toBeOnTheScreen();
  await pressControl(/70\.0 kg/);
  expect(screen.getByText('24.2')).toBeOnTheScreen();
  expect(screen.getByText('Normal')).toBeOnTheScreen();
});

test('field case 18: "93,5" is 93.5 kg and "8,000" is 8,000 steps', async () => {
  const { database } = await openBodyStep();

  await submitBody({ Weight: '93,5' });
  await pressControl('Increase Steps');
  await typeText('Steps', '8,000');
  await pressControl('Continue');
  await skipPermissions();

  expect(await database.read(getProfile)).toMatchObject({ weightKg: 93.5, stepGoal: 8000 });
});

test('refusals are recorded and onboarding continues', async () => {
  const { phone, database, getPathname } = await openBodyStep();
  for (const source of [phone.stepSensor, phone.healthStore, phone.reminders]) {
    source.state.promptAnswer = 'denied';
  }
  await submitBody();
  await pressControl('Continue');

  await requestPermissions();

  expect(getPathname()).toBe('/');
  expect(await database.read(getProfile)).toMatchObject({
    motionPermission: 'denied',
    healthPermission: 'denied',
    notificationPermission: 'denied',
  });
});

test('allowing notifications schedules the daily walk reminder', async () => {
  const { phone } = await openBodyStep();
  await submitBody();
  await pressControl('Continue');

  await requestPermissions();

  expect(await phone.reminders.listPendingIds()).toEqual([expect.stringContaining('walk')]);
});

test('a skipped permission is not requested', async () => {
  const { phone } = await openBodyStep();
  await submitBody();
  await pressControl('Continue');

  await skipPermissions();

  expect(await phone.stepSensor.getPermission()).toBe('unknown');
});

test.each([
  { Height: '99.9', Weight: '19.9', Age: '12' },
  { Height: '250.1', Weight: '400.1', Age: '121' },
])('%o names the limits and stays in the fields', async (texts) => {
  await openBodyStep();

  await submitBody(texts);

  expect(screen.getByText('Please enter a height from 100 cm to 250 cm.')).toBeOnTheScreen();
  expect(screen.getByText('Please enter a weight from 20 to 400 kg.')).toBeOnTheScreen();
  expect(screen.getByText('Please enter an age from 13 to 120 years.')).toBeOnTheScreen();
  for (const [label, text] of Object.entries(texts)) {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  }
});

test.each([
  { Height: '100', Weight: '20', Age: '13' },
  { Height: '250', Weight: '400', Age: '120' },
])('%o is accepted', async (texts) => {
  await openBodyStep();

  await submitBody(texts);

  expect(screen.getByText('Set your daily goals')).toBeOnTheScreen();
});

test('an empty form names each missing answer', async () => {
  await openBodyStep();

  await pressControl('Continue');

  expect(screen.getAllByText(/^Please (enter|choose)/)).toHaveLength(4);
});

test('going back and switching units keeps what was typed', async () => {
  await openBodyStep();
  await typeText('Weight', '70');
  await typeText('Age', '3');

  await pressControl('Back');
  await pressControl(/^Imperial/, 'radio');
  await pressControl('Get started');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('154.3');
  expect(screen.getByLabelText('Age')).toHaveDisplayValue('3');
});

test('a failed save stores nothing and succeeds on retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { phone, database, getPathname } = await openBodyStep();
  await submitBody();
  await pressControl('Continue');
  phone.databaseFaults.state.fault = 'write';
  await skipPermissions();
  expect(await database.read(findProfile)).toBeNull();

  phone.databaseFaults.state.fault = 'none';
  await pressControl('Try again');

  expect(getPathname()).toBe('/');
});

if (Platform.OS === 'android') {
  test('the back button goes one step back', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openBodyStep();
    await submitBody();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(() => handleBackPress());

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('170');
  });
}
