import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { instantOf, now, wallClockAt } from '../clock';
import { parsePayload } from './payload';
import type { Permission, ReminderScheduler } from './types';

const CHANNEL_ID = 'daily-quote';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let channelName: string | undefined;

function permissionOf({
  granted,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

function triggerAt(date: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date, channelId: CHANNEL_ID };
  // With no zone named, iOS keeps to the wall clock even if the app never runs after a journey.
  const wall = wallClockAt(date.getTime(), now().zone);
  const [year, month, day, hour, minute] = `${wall.date} ${wall.time}`.split(/\D/).map(Number);
  return {
    type: CALENDAR,
    year,
    month,
    day,
    hour,
    minute,
    second: date.getUTCSeconds(),
    repeats: false,
  };
}

/** On iOS a journey moves the instant, since the trigger follows the wall clock. */
function dueDateOf({ dueAt, zone }: Record<string, unknown>): Date {
  const date = new Date(String(dueAt));
  const zoneNow = now().zone;
  if (Platform.OS === 'android' || typeof zone !== 'string' || zone === zoneNow) return date;
  const wall = wallClockAt(date.getTime(), zone);
  return new Date(instantOf(wall.date, wall.time, zoneNow));
}

export const scheduler: ReminderScheduler = {
  // Android tops up every day. iOS seldom lets a closed app run.
  daysAhead: Platform.OS === 'android' ? 7 : 30,

  async nameChannel(name) {
    if (Platform.OS !== 'android' || name === channelName) return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
    channelName = name;
  },

  async requestPermission() {
    const answer = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return permissionOf(answer) === 'granted' ? 'granted' : 'denied';
  },

  async readPermission() {
    const permission = permissionOf(await Notifications.getPermissionsAsync());
    if (permission !== 'granted' || Platform.OS !== 'android') return permission;
    // A reader can switch off the channel alone, which silences every reminder.
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  },

  async schedule(reminderId, date, title, body, payload) {
    const data = { ...payload, dueAt: date.toISOString(), zone: now().zone };
    await Notifications.scheduleNotificationAsync({
      identifier: reminderId,
      content: { title, body, sound: true, data },
      trigger: triggerAt(date),
    });
  },

  cancel: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  async listPending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      date: dueDateOf(content.data ?? {}),
      title: content.title ?? '',
      body: content.body ?? '',
      payload: parsePayload(content.data),
    }));
  },

  onTap(listener) {
    const takeTap = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(parsePayload(notification.request.content.data));
    };
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) takeTap(launchTap);
    const subscription = Notifications.addNotificationResponseReceivedListener(takeTap);
    return () => subscription.remove();
  },
};
