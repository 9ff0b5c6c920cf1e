import { fireEvent, screen } from '@testing-library/react-native';

import { createEmptyDay } from '@/domain/activity/day';
import { getLocalDayRange } from '@/domain/date-keys';
import { toStoredValue } from '@/domain/units/conversions';
import { saveDay } from '@/lib/database/repositories/days';
import { getProfile } from '@/lib/database/repositories/profile';

import { advanceTime, flushUpdates, pressControl, renderApp, typeText } from '../render-app';
import { createTestPhone, seedDatabase } from '../test-phone';

const openWater = (options = {}) => renderApp({ initialUrl: '/water', ...options });

function expectTotal(text) {
  expect(screen.getByTestId('water-total')).toHaveTextContent(text);
}

async function addCustomAmount(text) {
  await pressControl('Add a custom amount');
  await typeText('Amount', text);
  await pressControl('Add');
}

test('acceptance 9: deleting the 250 ml entry leaves 500 ml', async () => {
  await openWater();
  await pressControl('Add 250 ml');
  await pressControl('Add 500 ml');

  await pressControl(/^250 ml/);
  await pressControl('Delete');

  expectTotal('500');
});

test('field case 19: four 16 fl oz drinks meet a 64 fl oz goal', async () => {
  const waterGoalMl = toStoredValue('water', 64, 'imperial');
  await openWater({ profile: { units: 'imperial', waterGoalMl } });

  for (let count = 0; count < 4; count += 1) await pressControl('Add 16 fl oz');

  expect(screen.getByText('Goal reached')).toBeOnTheScreen();
  expect(screen.getByText(/You reached your water goal/)).toBeOnTheScreen();
});

test('Undo restores a deleted entry with its time', async () => {
  await openWater();
  await pressControl('Add 250 ml');
  await advanceTime(120_000);
  await pressControl('250 ml, 12:00');
  await pressControl('Delete');

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: '250 ml, 12:00' })).toBeOnTheScreen();
});

test('every rapid tap counts and plays a haptic', async () => {
  const { phone, loadRuntime } = await openWater();
  const { database } = await loadRuntime();
  const button = screen.getByRole('button', { name: 'Add 250 ml' });
  // A slow operation holds the database, so that no tap is saved before the next one.
  void database.read(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  for (let count = 0; count < 3; count += 1) await fireEvent.press(button);
  await advanceTime(2000);
  await flushUpdates();

  expectTotal('750');
  expect(phone.haptics.playedEffects).toEqual(['impact', 'impact', 'impact']);
});

test('an edited amount replaces the entry', async () => {
  await openWater();
  await pressControl('Add 250 ml');

  await pressControl(/^250 ml/);
  await typeText('Amount', '330');
  await pressControl('Save');

  expectTotal('330');
});

test('an edited time moves the entry', async () => {
  await openWater();
  await pressControl('Add 250 ml');

  await pressControl(/^250 ml/);
  await typeText('Time', '10:15');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: '250 ml, 10:15' })).toBeOnTheScreen();
});

test('amounts at both limits are added', async () => {
  await openWater();

  await addCustomAmount('1');
  await addCustomAmount('3,000');

  expectTotal('3,001');
});

test.each(['0', '3001'])('the amount %s names the limits and stays in the field', async (text) => {
  await openWater();

  await addCustomAmount(text);

  expect(screen.getByText('Please enter an amount from 1 to 3,000 ml.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
});

test('a drink on an earlier day counts against the goal of that day', async () => {
  const phone = await createTestPhone();
  await seedDatabase(phone, async (session) => {
    const range = { date: '2027-01-09', ...getLocalDayRange('2027-01-09') };
    const settings = { ...(await getProfile(session)), waterGoalMl: 1500 };
    await saveDay(session, createEmptyDay(range, settings));
  });
  await openWater({ phone });

  await pressControl('Previous day');
  await pressControl('Add 500 ml');

  expect(screen.getByText('1,000 ml short')).toBeOnTheScreen();
  await pressControl('Next day');
  expectTotal('0');
});

test('a failed save is added once on retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { phone } = await openWater();
  phone.databaseFaults.state.fault = 'write';
  await pressControl('Add 250 ml');

  phone.databaseFaults.state.fault = 'none';
  await pressControl('Try again');

  expectTotal('250');
});

test('the total starts again at midnight', async () => {
  await openWater({ now: '2027-01-10T23:59' });
  await pressControl('Add 250 ml');

  await advanceTime(61_000);
  await flushUpdates();

  expectTotal('0');
});

test('the tile on Home shows a new drink', async () => {
  await renderApp();
  await pressControl(/^Water, 0 ml/);

  await pressControl('Add 500 ml');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Water, 500 ml, of 2,000 ml' })).toBeOnTheScreen();
});
