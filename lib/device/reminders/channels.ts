import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { getIdPrefix } from '@/domain/reminders/notification';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/reminders/reminder';

type ChannelId = ReminderKind | 'session';

const CHANNELS: Record<ChannelId, { name: string; importance: AndroidImportance }> = {
  walk: { name: 'Daily walk nudge', importance: AndroidImportance.DEFAULT },
  progress: { name: 'Step progress', importance: AndroidImportance.DEFAULT },
  water: { name: 'Water reminders', importance: AndroidImportance.DEFAULT },
  weighin: { name: 'Weekly weigh-in', importance: AndroidImportance.DEFAULT },
  session: { name: 'Plan sessions', importance: AndroidImportance.HIGH },
};

export function getChannelId(notificationId: string): ChannelId {
  return REMINDER_KINDS.find((kind) => notificationId.startsWith(getIdPrefix(kind))) ?? 'session';
}

/** Creates Android's notification channel. For an existing one it keeps the user's settings. */
export async function createChannel(channelId: ChannelId): Promise<void> {
  if (Platform.OS === 'android') await setNotificationChannelAsync(channelId, CHANNELS[channelId]);
}
