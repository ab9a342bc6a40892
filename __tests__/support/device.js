/** The pretend phone. It outlives `jest.resetModules()`, as a phone outlives the app's process. */
export const device = (globalThis.device ??= {});

/** Called before anything lasting is done. Once the process is killed, nothing more gets through. */
export function step() {
  if (device.stepsUntilKill-- <= 0) throw new Error('The process was killed');
}

class LastingMap extends Map {
  set(key, value) {
    step();
    return super.set(key, value);
  }
}

export function resetDevice() {
  Object.assign(device, {
    time: Date.parse('2027-03-01T10:00Z'),
    zone: 'UTC',
    locales: ['en-US'],
    uses24hourClock: true,
    stepsUntilKill: Infinity,
    files: new LastingMap(),
    widgets: [],
    drawn: new LastingMap(),
    iosWidget: {},
    widgetFails: false,
    permission: { granted: true, canAskAgain: true },
    answerToPrompt: true,
    prompts: 0,
    channel: null,
    pending: new Map(),
    lostAlarms: new Set(),
    mostPending: 0,
    delivered: [],
    schedulerCallsUntilFailure: Infinity,
    lastTap: null,
    tapListeners: new Set(),
    writes: 0,
    writesUntilFailure: Infinity,
  });
}

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

export function setClock(iso, zone = device.zone) {
  Object.assign(device, { time: Date.parse(iso), zone });
}

const formats = {};

/** "2027-03-01 10:00", worked out apart from the app's own clock module. */
export function wallClock(instant = device.time, timeZone = device.zone) {
  formats[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return formats[timeZone].format(instant);
}

export const localDate = () => wallClock().slice(0, 10);

export const daysAfter = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
