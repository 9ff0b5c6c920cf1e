import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveWeight } from '@/lib/body/save-weight';

import { advanceTime, flushUpdates, pressControl, renderApp } from '../render-app';
import { createTestPhone, seedDatabase } from '../test-phone';
import { insertStraightWalk } from '../walks';

async function navigateTo(route) {
  await act(() => router.navigate(route));
  await flushUpdates();
}

test('acceptance 10: in imperial units a 5,000 m walk shows 3.11 mi and weight shows in lb', async () => {
  const phone = await createTestPhone();
  await seedDatabase(phone, async (session) => {
    const walk = { id: 'long', start: '2027-01-10T08:00', distanceM: 5000, durationSec: 3600 };
    await insertStraightWalk(session, walk);
    await saveWeight(session, { id: 'weight', date: '2027-01-10', kg: 70 }, '2027-01-10');
  });
  await renderApp({ phone, initialUrl: '/settings' });

  await pressControl(/^Units/);
  await pressControl(/^Imperial/, 'radio');

  await navigateTo('/summary/long');
  expect(screen.getByLabelText('Distance: 3.11 mi')).toBeOnTheScreen();
  await navigateTo('/body');
  expect(screen.getByRole('button', { name: /^154\.3 lb/ })).toBeOnTheScreen();
});

test('acceptance 12: offline, water and a walk work, and a new plan shows the offline message', async () => {
  const phone = await createTestPhone();
  phone.network.setOnline(false);
  await renderApp({ phone, initialUrl: '/water' });

  await pressControl('Add 250 ml');
  expect(screen.getByTestId('water-total')).toHaveTextContent('250');

  await navigateTo('/walk');
  await pressControl('Start walk');
  await advanceTime(5000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:05');

  await navigateTo('/plans');
  await pressControl('Create my first plan');
  expect(screen.getByText(/You.re offline/)).toBeOnTheScreen();
});
