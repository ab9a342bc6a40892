// A stand-in for expo-notifications, written from its source: not the system itself.
import { device, localDate, step, wallClock } from './device';

export const SchedulableTriggerInputTypes = { DATE: 'date', CALENDAR: 'calendar' };
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };

const wallTimeOf = ({ year, month, day, hour, minute, second }) =>
  Date.UTC(year, month - 1, day, hour, minute, second);

function duePredicate() {
  const wall = Date.parse(`${wallClock().replace(' ', 'T')}Z`) + (device.time % 60_000);
  return ({ trigger }) =>
    trigger.type === 'date' ? trigger.date.getTime() <= device.time : wallTimeOf(trigger) <= wall;
}

function deliver(request) {
  device.pending.delete(request.identifier);
  device.delivered.push({ id: request.identifier, at: wallClock(), ...request.content });
}

/** Delivers what is due, up to `most` of them. */
export function deliverDue(most = Infinity) {
  const armed = [...device.pending.values()].filter((one) => !device.lostAlarms.has(one));
  armed.filter(duePredicate()).slice(0, most).forEach(deliver);
}

/** As after Android's force stop or a revoked exact-alarm grant: still listed, but never firing. */
export function loseAlarms(which = () => true) {
  for (const request of device.pending.values()) if (which(request)) device.lostAlarms.add(request);
}

/** iOS does not fire a wall-clock time that a change of zone has passed over. */
export const skipPassedTimes = () => loseAlarms(duePredicate());

/** The library's work at an Android boot, as patches/ changes it. */
export function restoreAfterBoot() {
  device.lostAlarms.clear();
  for (const request of [...device.pending.values()].filter(duePredicate())) {
    if (wallClock(request.trigger.date).startsWith(localDate())) deliver(request);
    else device.lostAlarms.add(request);
  }
}

/** Taps a delivered notification, or delivers a pending one and taps it. */
export function tap(identifier) {
  if (device.pending.has(identifier)) deliver(device.pending.get(identifier));
  const content = device.delivered.findLast(({ id }) => id === identifier) ?? {};
  device.lastTap = { notification: { request: { identifier, content } } };
  device.tapListeners.forEach((listener) => listener(device.lastTap));
}

/** Keeps the running app's next call of that name waiting. Returns a function that lets it through. */
export function holdNextCall(name) {
  const library = require('expo-notifications');
  const call = library[name];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  library[name] = (...args) => {
    library[name] = call;
    return released.then(() => call(...args));
  };
  return release;
}

function mayFail() {
  step();
  if (device.schedulerCallsUntilFailure-- <= 0) throw new Error('The scheduler failed');
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  mayFail();
  const onIos = request.trigger.type === 'calendar';
  if (!duePredicate()(request)) device.pending.set(request.identifier, request);
  else if (onIos) throw new Error('The date has passed');
  else device.pending.delete(request.identifier);
  device.mostPending = Math.max(device.mostPending, device.pending.size);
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
