import { fireEvent, screen } from '@testing-library/react-native';

import { addDaysToKey } from '@/domain/date-keys';
import { weightEntries } from '@/lib/database/schema/weight';
import { flushUpdates, pressControl, renderApp, typeText } from '@/test/render-app';
import { createTestPhone, seedDatabase } from '@/test/test-phone';

const TWO_WEIGHTS = { '2027-01-10': 70, '2027-01-03': 72 };

async function renderBody(kgByDate = TWO_WEIGHTS, profile = {}) {
  const phone = await createTestPhone({ profile });
  const rows = Object.entries(kgByDate).map(([date, kg]) => ({ id: date, date, kg, bmi: 24.2 }));
  await seedDatabase(phone, (session) => session.insert(weightEntries).values(rows));
  return renderApp({ phone, initialUrl: '/body' });
}

/** Lists the history rows as "weight, date". */
function listRows() {
  return screen
    .getAllByRole('button', { name: /^[\d.]+ (kg|lb), BMI/ })
    .map((row) => row.props.accessibilityLabel.replace(/, BMI [\d.]+/, ''));
}

async function pickDate(dayPattern) {
  await pressControl(/^Date,/);
  await pressControl(dayPattern);
}

test('shows the BMI, its category and the change in weight', async () => {
  await renderBody();

  expect(screen.getByText('24.2')).toBeOnTheScreen();
  expect(screen.getByText('Normal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Down 2.0 kg since 3 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight chart. 3 Jan: 72.0 kg. Today: 70.0 kg')).toBeOnTheScreen();
});

test('adds a weight on a date from the calendar', async () => {
  await renderBody();
  await pressControl('Add weight');

  await typeText('Weight', '71,5');
  await pickDate(/^Wednesday,? 6 January/);
  await pressControl('Save');

  expect(listRows()).toEqual(['70.0 kg, Today', '71.5 kg, 6 Jan', '72.0 kg, 3 Jan']);
});

test('the calendar offers no future date', async () => {
  await renderBody();
  await pressControl('Add weight');

  await pressControl(/^Date,/);

  expect(screen.getByRole('button', { name: /11 January/ })).toBeDisabled();
});

describe.each([
  {
    units: 'metric',
    unit: 'kg',
    min: '20.0',
    max: '400.0',
    invalid: ['19.9', '400.1'],
    limits: '20 to 400',
  },
  {
    units: 'imperial',
    unit: 'lb',
    min: '44.1',
    max: '881.8',
    invalid: ['44', '881.9'],
    limits: '44.1 to 881.8',
  },
])('weight limits in $unit', ({ units, unit, min, max, invalid, limits }) => {
  async function submitWeight(text) {
    await renderBody({ '2027-01-03': 70 }, { units });
    await pressControl('Add weight');
    await typeText('Weight', text);
    await pressControl('Save');
  }

  test.each([min, max])('%s is saved', async (text) => {
    await submitWeight(text);

    expect(listRows()[0]).toBe(`${text} ${unit}, Today`);
  });

  test.each(invalid)('%s stays in the field with a message that names the limits', async (text) => {
    await submitWeight(text);

    expect(screen.getByText(`Please enter a weight from ${limits} ${unit}.`)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });
});

test('a date that has a weight says so before replacing it', async () => {
  await renderBody();
  await pressControl('Add weight');
  await typeText('Weight', '75');
  expect(screen.getByText(/You already have 70.0 kg for today/)).toBeOnTheScreen();

  await pressControl('Replace');

  expect(listRows()).toEqual(['75.0 kg, Today', '72.0 kg, 3 Jan']);
  expect(screen.getByText('Overweight')).toBeOnTheScreen();
});

test('Undo restores both entries after one was moved onto the date of the other', async () => {
  await renderBody();
  await pressControl(/^72.0 kg/);
  await pickDate(/10 January/);
  await pressControl('Replace');
  expect(listRows()).toEqual(['72.0 kg, Today']);

  await pressControl('Undo');

  expect(listRows()).toEqual(['70.0 kg, Today', '72.0 kg, 3 Jan']);
});

test('Undo restores a deleted weight and its BMI', async () => {
  await renderBody();
  await pressControl(/^70.0 kg/);
  await pressControl('Delete');
  expect(screen.getByText('24.9')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByText('24.2')).toBeOnTheScreen();
});

test('the only weight has no Delete button, and says why', async () => {
  await renderBody({ '2027-01-10': 70 });

  await pressControl(/^70.0 kg/);

  expect(screen.getByText(/This is your only weight/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a failed save keeps the typed weight for the retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { phone } = await renderBody();
  await pressControl(/^72.0 kg/);
  await typeText('Weight', '73');
  phone.databaseFaults.state.fault = 'write';
  await pressControl('Save');

  phone.databaseFaults.state.fault = 'none';
  await pressControl('Try again');

  expect(listRows()).toEqual(['70.0 kg, Today', '73.0 kg, 3 Jan']);
});

test('a save that succeeds withdraws the failure of the attempt before it', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { phone, loadRuntime } = await renderBody();
  await pressControl(/^72.0 kg/);
  phone.databaseFaults.state.fault = 'write';
  await pressControl('Save');

  phone.databaseFaults.state.fault = 'none';
  await pressControl('Save');

  expect((await loadRuntime()).failures.store.getState().failure).toBeNull();
});

test('a long history is read a page at a time', async () => {
  const dates = Array.from({ length: 500 }, (_, index) => addDaysToKey('2027-01-10', -7 * index));
  await renderBody(Object.fromEntries(dates.map((date) => [date, 70])));
  expect(screen.getByTestId('weight-history').props.data).toHaveLength(40);

  await fireEvent(screen.getByTestId('weight-history'), 'endReached');
  await flushUpdates();

  expect(screen.getByTestId('weight-history').props.data).toHaveLength(80);
});
