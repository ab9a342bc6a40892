// A stand-in for expo-notifications, written from its source: not the system itself.
import { device, wallClock } from './device';

export const SchedulableTriggerInputTypes = { DATE: 'date', CALENDAR: 'calendar' };
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };

function isDue({ type, date, year, month, day, hour, minute, second }) {
  if (type === 'date') return date.getTime() <= device.time;
  const wall = Date.parse(`${wallClock().replace(' ', 'T')}Z`) + (device.time % 60_000);
  return Date.UTC(year, month - 1, day, hour, minute, second) <= wall;
}

export function deliverDue() {
  for (const request of device.pending.values()) {
    if (!isDue(request.trigger)) continue;
    device.pending.delete(request.identifier);
    device.delivered.push({ id: request.identifier, at: wallClock(), ...request.content });
  }
}

export function tap(identifier) {
  device.lastTap = { notification: { request: { identifier } } };
  device.tapListeners.forEach((listener) => listener(device.lastTap));
}

function mayFail() {
  if (device.schedulerCallsUntilFailure-- <= 0) throw new Error('The scheduler failed');
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  mayFail();
  if (!isDue(request.trigger)) device.pending.set(request.identifier, request);
  else if (request.trigger.type === 'date') device.pending.delete(request.identifier);
  else throw new Error('The date has passed');
});

export async function cancelScheduledNotificationAsync(identifier) {
  mayFail();
  device.pending.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  mayFail();
  device.pending.clear();
}

export const requestPermissionsAsync = jest.fn(async () => {
  if (!device.permission.granted && device.permission.canAskAgain) {
    device.prompts += 1;
    device.permission = { ...device.permission, granted: device.answerToPrompt };
  }
  return device.permission;
});

export const setNotificationChannelAsync = jest.fn(async (id, channel) => {
  device.channel ??= channel;
});

export const setNotificationHandler = (handler) => (device.notificationHandler = handler);
export const getNotificationChannelAsync = async () => device.channel;
export const getPermissionsAsync = async () => device.permission;
export const getAllScheduledNotificationsAsync = async () => [...device.pending.values()];
export const getLastNotificationResponse = () => device.lastTap;
export const clearLastNotificationResponse = () => (device.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  device.tapListeners.add(listener);
  return { remove: () => device.tapListeners.delete(listener) };
}
