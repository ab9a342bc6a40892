/** The pretend phone. It outlives `jest.resetModules()`, as a phone outlives the app's process. */
export const device = (globalThis.device ??= {});

export function resetDevice() {
  Object.assign(device, {
    time: Date.parse('2027-03-01T10:00Z'),
    zone: 'UTC',
    locales: ['en-US'],
    uses24hourClock: true,
    files: new Map(),
    widgets: [],
    drawn: new Map(),
    iosWidget: {},
    widgetFails: false,
    permission: { granted: true, canAskAgain: true },
    answerToPrompt: true,
    prompts: 0,
    channel: null,
    pending: new Map(),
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

/** "2027-03-01 10:00", worked out apart from the app's own clock module. */
export function wallClock(instant = device.time) {
  return new Date(instant).toLocaleString('sv-SE', { timeZone: device.zone }).slice(0, 16);
}

export const localDate = () => wallClock().slice(0, 10);

export const daysAfter = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
