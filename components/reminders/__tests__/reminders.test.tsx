import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, flushUpdates, pressControl, renderApp, typeText } from '@/test/render-app';
import { createTestPhone } from '@/test/test-phone';

const WATER_SWITCH = 'Remind me to drink';
const FIRST_PUBLISH_MS = 5000;

function listTriggers(phone) {
  return [...phone.reminders.pending.values()].map(({ trigger }) => trigger);
}

async function renderWaterWith(permissionState) {
  const phone = await createTestPhone({
    profile: { notificationPermission: permissionState.current },
  });
  Object.assign(phone.reminders.state, permissionState);
  return renderApp({ phone, initialUrl: '/water' });
}

async function openWaterSchedule() {
  const app = await renderApp({ initialUrl: '/water' });
  await pressControl(WATER_SWITCH, 'switch');
  await pressControl('Water reminders: Interval, Every 2 hours');
  return app;
}

async function tapNotification(phone, path) {
  await act(() => phone.reminders.taps.emit(path));
  await flushUpdates();
}

describe('on Water', () => {
  it('schedules a changed interval and waking hours', async () => {
    const { phone } = await openWaterSchedule();
    await fireEvent(screen.getByLabelText('Interval').children[0], 'change', {
      nativeEvent: { selectedSegmentIndex: 3 },
    });
    await typeText('From', '17:30');
    await typeText('Until', '02:00');
    await pressControl('Save');
    expect(listTriggers(phone).map(({ hour }) => hour)).toEqual([17, 21, 1]);
    expect(screen.getByText('Every 4 hours')).toBeOnTheScreen();
  });

  it('refuses waking hours that end when they start', async () => {
    await openWaterSchedule();
    await typeText('Until', '08:00');
    expect(screen.getByText('Choose an end time that differs from the start.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks for an unknown permission and then schedules', async () => {
    const { phone } = await renderWaterWith({ current: 'unknown', promptAnswer: 'granted' });
    await pressControl(WATER_SWITCH, 'switch');
    expect(screen.getByRole('switch', { name: WATER_SWITCH })).toBeChecked();
    expect(listTriggers(phone)).toHaveLength(8);
  });

  it('disables the switch and shows a hint when the prompt is refused', async () => {
    await renderWaterWith({ current: 'unknown', promptAnswer: 'denied' });
    await pressControl(WATER_SWITCH, 'switch');
    expect(screen.getByRole('switch', { name: WATER_SWITCH, checked: false })).toBeDisabled();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('opens the phone’s settings from the hint', async () => {
    const { phone } = await renderWaterWith({ current: 'denied' });
    await pressControl('Allow notifications');
    expect(phone.systemSettings.openCount).toBe(1);
  });
});

describe('in Settings', () => {
  it('schedules the weigh-in on the chosen day and time', async () => {
    const { phone } = await renderApp({ initialUrl: '/settings' });
    await pressControl('Weekly weigh-in', 'switch');
    await pressControl(/Monday, 0?8:00/);
    await pressControl('Sunday', 'radio');
    await typeText('Time', '09:15');
    await pressControl('Save');
    expect(listTriggers(phone)).toEqual([{ type: 'weekly', weekday: 0, hour: 9, minute: 15 }]);
  });

  it('publishes the chosen widget style', async () => {
    const { phone } = await renderApp({ initialUrl: '/settings' });
    await advanceTime(FIRST_PUBLISH_MS);
    await pressControl(/^Steps only/, 'radio');
    expect(screen.getByRole('radio', { name: /^Steps only/ })).toBeChecked();
    expect(phone.widgetPublisher.publishedSnapshots.at(-1)).toMatchObject({ style: 'steps' });
  });
});

describe('a tapped notification', () => {
  it('opens its screen', async () => {
    const { phone, getPathname } = await renderApp();
    await tapNotification(phone, '/body');
    expect(getPathname()).toBe('/body');
  });

  it('opens its screen above Home from a cold start', async () => {
    const phone = await createTestPhone();
    phone.reminders.launchPath = '/water';
    const { getPathname } = await renderApp({ phone });
    expect(getPathname()).toBe('/water');
    await pressControl('Back');
    expect(getPathname()).toBe('/');
  });

  it('returns to Home without stacking a second copy', async () => {
    const { phone, getPathname } = await renderApp({ initialUrl: '/reports' });
    await tapNotification(phone, '/water');
    await tapNotification(phone, '/');
    expect(getPathname()).toBe('/');
    expect(router.canDismiss()).toBe(false);
  });
});
