import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { now, wallClockAt } from '../clock';
import { latestPack } from '../library/languagePack';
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

/** Android shows its prompt only once a channel exists. */
async function nameChannel(): Promise<void> {
  const name = latestPack().t('notification.channel');
  if (Platform.OS !== 'android' || name === channelName) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
  channelName = name;
}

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

export const scheduler: ReminderScheduler = {
  async requestPermission() {
    await nameChannel();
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

  async schedule(reminderId, date, title, body) {
    await nameChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: reminderId,
      content: { title, body, sound: true, data: { dueAt: date.toISOString() } },
      trigger: triggerAt(date),
    });
  },

  cancel: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  async listPending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      date: new Date(String(content.data?.dueAt)),
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },

  onTap(listener) {
    const takeTap = (): void => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) takeTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(takeTap);
    return () => subscription.remove();
  },
};
