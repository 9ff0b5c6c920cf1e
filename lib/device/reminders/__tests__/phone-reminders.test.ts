import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneReminders } from '../phone-reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Title', body: 'Body', path: '/water' };
const DAILY_TRIGGER = { type: 'daily', hour: 8, minute: 30 };

let reminders;

beforeEach(() => {
  jest.resetAllMocks();
  reminders = createPhoneReminders();
});

describe('permission', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['unknown', { status: 'undetermined', granted: false, canAskAgain: true }],
    // Android 13 before the first prompt.
    ['unknown', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    // Android 13 with the permission held and the app's notifications switched off.
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for %j', async (expected, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await reminders.getPermission()).toBe(expected);
  });

  it('is denied after a refused prompt that Android could show again', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    });
    expect(await reminders.requestPermission()).toBe('denied');
  });
});

describe('scheduling', () => {
  it.each([
    [
      { type: 'once', atMs: 5000 },
      { type: 'date', date: 5000 },
    ],
    [DAILY_TRIGGER, DAILY_TRIGGER],
    [
      { type: 'weekly', weekday: 0, hour: 8, minute: 0 },
      { type: 'weekly', weekday: 1, hour: 8, minute: 0 },
    ],
  ])('converts the trigger %j', async (trigger, expected) => {
    await reminders.schedule({ ...CONTENT, id: 'reminder-water-1', trigger });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-water-1',
      content: { title: 'Title', body: 'Body', sound: true, data: { path: '/water' } },
      trigger: { ...expected, channelId: 'water' },
    });
  });

  it('creates the high-importance session channel on Android only', async () => {
    await reminders.schedule({ ...CONTENT, id: 'session-main', trigger: DAILY_TRIGGER });
    const androidCalls = [['session', { name: 'Plan sessions', importance: 6 }]];
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.OS === 'android' ? androidCalls : [],
    );
  });

  it('lists the pending ids', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'first' }]);
    expect(await reminders.listPendingIds()).toEqual(['first']);
  });

  it.each([
    ['reminder-water-1', true],
    ['session-main', false],
  ])('in the foreground, shows a banner for %s: %s', async (identifier, expected) => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect((await handleNotification({ request: { identifier } })).shouldShowBanner).toBe(expected);
  });
});

describe('taps', () => {
  const listener = jest.fn();
  let lastResponse;

  function createResponse(date, data = { path: '/water' }) {
    return {
      notification: { date, request: { identifier: 'reminder-water-1', content: { data } } },
    };
  }

  function emitResponse(response) {
    lastResponse = response;
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  }

  beforeEach(() => {
    lastResponse = null;
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  });

  it('reports the launching tap to the first subscriber only', () => {
    lastResponse = createResponse(1);
    reminders.watchTaps(listener)();
    reminders.watchTaps(listener);
    expect(listener.mock.calls).toEqual([['/water']]);
  });

  it('reports the launching tap once when it also arrives as an event', () => {
    lastResponse = createResponse(1);
    reminders.watchTaps(listener);
    emitResponse(createResponse(1));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports each delivery of a repeating reminder', () => {
    reminders.watchTaps(listener);
    emitResponse(createResponse(1));
    emitResponse(createResponse(2));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a notification without a path', () => {
    reminders.watchTaps(listener);
    emitResponse(createResponse(1, null));
    expect(listener).not.toHaveBeenCalled();
  });
});
