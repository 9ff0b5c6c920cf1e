import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getProfile, updateProfile } from '@/lib/database/repositories/profile';
import { flushUpdates, pressControl, renderApp } from '@/test/render-app';
import { createTestPhone } from '@/test/test-phone';

test('a fresh install opens onboarding', async () => {
  const { getPathname } = await renderApp({ profile: null });

  expect(getPathname()).toBe('/onboarding');
});

test('an unknown link opens Home', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/no-such-screen' });

  expect(getPathname()).toBe('/');
});

test('a database that failed to open keeps its data for the retry', async () => {
  const phone = await createTestPhone();
  phone.databaseFaults.state.fault = 'open';
  await renderApp({ phone });
  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();

  phone.databaseFaults.state.fault = 'none';
  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const phone = await createTestPhone();
  await phone.connection.execute('PRAGMA user_version = 999');

  await renderApp({ phone });

  expect(screen.getByText(/newer version of Paceful/)).toBeOnTheScreen();
});

test('a failed write is shown and succeeds on retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { phone, loadRuntime } = await renderApp();
  const { database, failures } = await loadRuntime();
  const saveGoal = () => database.write((session) => updateProfile(session, { stepGoal: 9000 }));
  phone.databaseFaults.state.fault = 'write';
  await act(() => failures.attempt(saveGoal));
  await flushUpdates();
  expect(screen.getByText(/^Couldn.t save/)).toBeOnTheScreen();

  phone.databaseFaults.state.fault = 'none';
  await pressControl('Try again');

  expect((await database.read(getProfile)).stepGoal).toBe(9000);
});

test('a cleared failure removes its toast', async () => {
  const { failures } = await (await renderApp()).loadRuntime();
  await act(() => failures.store.setState({ failure: { message: 'Failed', retry: jest.fn() } }));
  expect(screen.getByText('Failed')).toBeOnTheScreen();

  await act(() => failures.store.setState({ failure: null }));

  expect(screen.queryByText('Failed')).not.toBeOnTheScreen();
});

test('an open sheet is hidden only while another screen covers its own', async () => {
  await renderApp({ initialUrl: '/water' });
  await pressControl('Add a custom amount');
  const querySheet = () => screen.queryByText('Amount', { includeHiddenElements: true });

  await act(() => router.navigate('/privacy'));
  expect(querySheet()).toBeNull();

  await act(() => router.back());
  expect(querySheet()).toBeOnTheScreen();
});
