import { HOUR_MS } from '@/domain/time';
import { createTestPhone, seedDatabase } from '@/test/test-phone';

import { updateReminder } from '../../database/repositories/reminders';
import { createRuntimeLoader } from '../../runtime/runtime';
import { runBackgroundRefresh } from '../run-background-refresh';

let phone;
let loadRuntime;

function listTitles() {
  return [...phone.reminders.pending.values()].map(({ title }) => title);
}

beforeEach(async () => {
  phone = await createTestPhone({ now: '2027-01-10T15:00' });
  await seedDatabase(phone, (session) => updateReminder(session, 'progress', { enabled: true }));
  phone.lifecycle.setForeground(false);
  phone.stepSensor.recordSteps(4200, Date.now() - HOUR_MS);
  loadRuntime = createRuntimeLoader(phone);
});

afterEach(async () => (await loadRuntime()).stop());

it('publishes the synced steps to the widget before it resolves', async () => {
  await runBackgroundRefresh(loadRuntime);
  expect(phone.widgetPublisher.publishedSnapshots).toMatchObject([{ steps: 4200 }]);
});

it('puts the synced steps in the next progress update before it resolves', async () => {
  await runBackgroundRefresh(loadRuntime);
  expect(listTitles()).toContain('4,200 steps as of 15:00');
});

it('updates the reminders and then rejects when the widget fails', async () => {
  jest.spyOn(phone.widgetPublisher, 'publish').mockRejectedValueOnce(new Error('No layout'));
  await expect(runBackgroundRefresh(loadRuntime)).rejects.toThrow('No layout');
  expect(listTitles()).toContain('4,200 steps as of 15:00');
});
