import { device, DAY, localDate, resetDevice } from './device';
import { query } from './sqlite';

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
    require('@/store/overlays'),
  );
  return Object.assign(app, {
    settled: () => app.refreshOutcome.getState().settled,
    reminderStatus: () => app.refreshOutcome.getState().reminders,
    todayRef: () => app.settled().picks.get(localDate()),
    message: () => app.useOverlays.getState().message?.key,

    /** What Today shows, or would show on that date. */
    quoteOn: (date = localDate()) =>
      app.findQuote(
        app.settled().picks.get(date),
        app.useSettings.getState().pack,
        app.useOwnQuotes.getState(),
      ),

    async open() {
      await app.launch();
      await app.refresh();
    },

    /** Waits for the change and for the refresh that follows it. */
    async did(change) {
      const result = await change;
      await app.refresh();
      return result;
    },

    /** Opens the app on each of the next days, and lists what Today showed. */
    async readOn(days) {
      const refs = [];
      while (refs.length < days) {
        device.time += DAY;
        await app.refresh();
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
