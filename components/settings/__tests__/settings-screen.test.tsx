import { act, screen } from '@testing-library/react-native';

import { listLatestWeightEntries } from '@/lib/database/repositories/weight';
import { flushUpdates, pressControl, renderApp, typeText } from '@/test/render-app';
import { createTestPhone } from '@/test/test-phone';

const openSettings = (options = {}) => renderApp({ initialUrl: '/settings', ...options });

function expectRow(name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

async function saveField(label, text) {
  await typeText(label, text);
  await pressControl('Save');
}

async function editField(label, text) {
  await pressControl(new RegExp(`^${label}, \\d`));
  await saveField(label, text);
}

test('field case 17: 135 lb reads 135.0 lb after ten changes of units', async () => {
  await openSettings({ profile: { units: 'imperial' } });
  await editField('Weight', '135');

  for (let count = 0; count < 10; count += 1) {
    await pressControl(/^Units/);
    await pressControl(count % 2 === 0 ? /^Metric/ : /^Imperial/, 'radio');
  }

  expectRow('Weight, 135.0 lb');
});

test.each([
  ['Steps', ['499', '100001'], ['500', '100,000'], 'steps'],
  ['Water', ['249', '10001'], ['250', '10,000'], 'ml'],
])('the %s goal rejects %j and accepts %j', async (label, rejected, [min, max], unit) => {
  await openSettings();
  await pressControl(new RegExp(`^${label}, \\d`));

  for (const text of rejected) {
    await saveField(label, text);
    expect(
      screen.getByText(`Please enter a goal from ${min} to ${max} ${unit}.`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  }
  await saveField(label, min);
  expectRow(`${label}, ${min} ${unit}`);
  await editField(label, max);
  expectRow(`${label}, ${max} ${unit}`);
});

test.each([
  ['Distance', ['0.09', '150.01'], 'Please enter a goal from 0.1 to 150 km.'],
  ['Calories', ['4', '25001'], 'Please enter a goal from 5 to 25,000 kcal.'],
])('the %s goal rejects %j', async (label, rejected, message) => {
  await openSettings();
  await pressControl(new RegExp(`^${label}, \\d`));

  for (const text of rejected) {
    await saveField(label, text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  }
});

test('the default distance and calorie goals follow the step goal', async () => {
  await openSettings();

  await editField('Steps', '10 000');

  expectRow('Distance, 7.10 km');
  expectRow('Calories, 400 kcal');
});

test('an edited distance goal stays when the step goal changes', async () => {
  await openSettings();
  await editField('Distance', '5');

  await editField('Steps', '10000');

  expectRow('Distance, 5.00 km');
});

test.each([
  ['Weight', '150', [{ date: '2027-01-10' }]],
  ['Age', '40', []],
])('%s %s in imperial units leaves the weight entries %j', async (label, text, expected) => {
  const { loadRuntime } = await openSettings({ profile: { units: 'imperial' } });
  const { database } = await loadRuntime();

  await editField(label, text);

  const entries = await database.read((session) => listLatestWeightEntries(session, 2));
  expect(entries).toMatchObject(expected);
});

test('the appearance and voice choices are stored', async () => {
  const { loadRuntime } = await openSettings();

  await pressControl('Voice coach', 'switch');
  await pressControl('Appearance, System');
  await pressControl('Dark', 'radio');

  const { preferences } = await loadRuntime();
  await act(() => preferences.load());
  expect(preferences.store.getState()).toMatchObject({ appearance: 'dark', isVoiceEnabled: false });
});

test('location that was never asked for shows the prompt', async () => {
  const phone = await createTestPhone();
  phone.locationTracker.state.access = 'unknown';
  await openSettings({ phone });

  await pressControl(/^Location, Off/);

  expectRow('Location, Allowed');
});

test('a denied permission opens the system settings and updates on return', async () => {
  const phone = await createTestPhone();
  phone.stepSensor.setPermission('denied');
  await openSettings({ phone });

  await pressControl(/^Motion, Not allowed/);
  phone.stepSensor.setPermission('granted');
  await act(() => phone.lifecycle.reopenApp());
  await flushUpdates();

  expect(phone.systemSettings.openCount).toBe(1);
  expectRow('Motion, Allowed');
});
