import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  type SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { PermissionState } from '@/domain/profile';
import { REMINDER_ID_PREFIX, type ReminderTrigger } from '@/domain/reminders/notification';

import type { Unsubscribe } from '../../emitter';
import { createChannel, getChannelId } from './channels';
import type { Reminders, ScheduledReminder } from './reminders';

/**
 * Reads `status`, not `granted`: on Android 13 and later, `granted` stays true when the
 * permission is held but the app's notifications are switched off.
 */
async function getPermission(): Promise<PermissionState> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'unknown' : 'denied';
}

async function requestPermission(): Promise<PermissionState> {
  // Expo documents that Android 13 shows its prompt only once a channel exists.
  await createChannel('walk');
  const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return status === 'granted' ? 'granted' : 'denied';
}

function toNativeTrigger(trigger: ReminderTrigger): SchedulableNotificationTriggerInput {
  switch (trigger.type) {
    case 'once':
      return { type: SchedulableTriggerInputTypes.DATE, date: trigger.atMs };
    case 'daily':
      return { ...trigger, type: SchedulableTriggerInputTypes.DAILY };
    case 'weekly':
      // expo-notifications numbers Sunday 1.
      return {
        ...trigger,
        type: SchedulableTriggerInputTypes.WEEKLY,
        weekday: trigger.weekday + 1,
      };
  }
}

async function schedule({ id, title, body, path, trigger }: ScheduledReminder): Promise<void> {
  const channelId = getChannelId(id);
  await createChannel(channelId);
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: { ...toNativeTrigger(trigger), channelId },
  });
}

async function listPendingIds(): Promise<string[]> {
  return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
}

function watchTaps(listener: (path: string) => void): Unsubscribe {
  let lastDeliveryKey: string | undefined;

  function handleResponse({ notification: { request, date } }: NotificationResponse): void {
    // The library keeps its last response, which the next subscriber would otherwise report again.
    clearLastNotificationResponse();
    // The launching tap can arrive both as the last response and as an event.
    const deliveryKey = `${request.identifier}@${date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;
    const path = request.content.data?.path;
    if (typeof path === 'string') listener(path);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Also sets the handler without which a notification stays hidden while the app is open. */
export function createPhoneReminders(): Reminders {
  setNotificationHandler({
    async handleNotification({ request }) {
      // The open app announces a session's segments itself.
      const isShown = request.identifier.startsWith(REMINDER_ID_PREFIX);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Android shows no banner for a silent notification.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
  return {
    getPermission,
    requestPermission,
    schedule,
    cancel: (id) => cancelScheduledNotificationAsync(id),
    listPendingIds,
    dismissDelivered: () => dismissAllNotificationsAsync(),
    watchTaps,
  };
}
