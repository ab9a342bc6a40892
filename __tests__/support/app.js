import { device, DAY, localDate, resetDevice } from './device';
import { query } from './sqlite';

const { setImmediate } = require('node:timers');

/** The pretend phone answers at once, so one turn of the event loop ends all that was begun. */
export const idle = () => new Promise((resolve) => setImmediate(resolve));

/** Starts a new process of the app, with nothing in memory and no screen. */
export function startProcess({ widgets = true } = {}) {
  jest.resetModules();
  require('react-native').NativeModules.AndroidWidget = !widgets
    ? undefined
    : {
        getWidgetInfo: async (name) =>
          device.widgets.filter(({ widgetName }) => widgetName === name),
        drawWidgetById: (trees, _name, id) => device.drawn.set(id, trees),
      };
  const app = Object.assign(
    {},
    require('@/lib/refresh'),
    require('@/lib/library/quotes'),
    require('@/store/launch'),
    require('@/store/settings'),
    require('@/store/favorites'),
    require('@/store/ownQuotes'),
    require('@/store/reminders'),
    require('@/store/hidden'),
    require('@/store/seen'),
    require('@/store/load'),
    require('@/lib/db/connection'),
    require('@/store/overlays'),
  );
  return Object.assign(app, {
    daily: () => app.refreshState.getState().daily,
    reminderStatus: () => app.refreshState.getState().reminders,
    todayRef: () => app.daily().todayPick?.ref,
    history: () => require('@/lib/picks/decide').pastDates(app.daily()),
    lastMessage: () => app.useOverlays.getState().message,
    message: () => app.lastMessage()?.key,

    /** What Today shows, or would show on that date. */
    quoteOn: (date = localDate()) =>
      app.findQuote(
        app.daily().picks.get(date),
        app.useSettings.getState().pack,
        app.useOwnQuotes.getState(),
      ),

    /** Has the Today screen in front of the reader. */
    async look() {
      const pick = app.daily()?.todayPick;
      if (pick) app.markSeen(pick);
      await idle();
    },

    /** Launches the app on Today. */
    async open() {
      await app.launch(() => void app.look());
      await app.look();
    },

    /** Waits for the change, and for whatever the app then does by itself. */
    async did(change) {
      const result = await change;
      await idle();
      return result;
    },

    /** Opens the app on each of the next days, and lists what Today showed. */
    async readOn(days, everyDays = 1) {
      const refs = [];
      while (refs.length < days) {
        device.time += everyDays * DAY;
        await app.open();
        refs.push(app.todayRef());
      }
      return refs;
    },

    /** Swaps the bundled library for one with that many quotes in each topic. */
    useLibrary(sizes) {
      app.LIBRARY.clear();
      for (const [topicId, size] of Object.entries(sizes)) {
        for (let n = 0; n < size; n++) {
          const id = `${topicId}-${n}`;
          app.LIBRARY.set(`lib:${id}`, { id, topicId, textEn: `Quote ${id}`, author: 'An author' });
        }
      }
    },

    /** A fresh install in the same process, which is far quicker than a new one. */
    async reinstall() {
      await app.open();
      for (const { name } of query("SELECT name FROM sqlite_master WHERE type = 'table'"))
        query(`DELETE FROM ${name}`);
      resetDevice();
      app.refreshState.setState(app.refreshState.getInitialState());
      await app.open();
    },
  });
}

/** A reader who has just finished onboarding. */
export async function onboard({ library, ...settings } = {}) {
  const app = startProcess();
  if (library) app.useLibrary(library);
  await app.open();
  await app.did(app.changeSettings({ ...settings, onboardingDone: true }));
  await app.look();
  return app;
}

export const draft = (text, more) => ({ text, author: '', topicId: null, ...more });

/** For tests that make something fail: returns what `report` printed. */
export function captureReports() {
  const spy = jest.spyOn(console, 'error').mockImplementation(() => {});
  return () => spy.mock.calls.flat().join('\n');
}

/** Makes the app's own draws repeat with the seed. */
export function seedRandom(seed) {
  let state = seed;
  Math.random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}
