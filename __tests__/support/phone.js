import { Platform } from 'react-native';
import { idle, startProcess } from './app';
import { device, HOUR, localDate } from './device';
import { deliverDue, restoreAfterBoot, skipPassedTimes } from './notifications';

export const ON_ANDROID = Platform.OS === 'android';

const WIDGET = { widgetName: 'DailyQuoteSmall', widgetId: 1, width: 160, height: 160 };
const DAILY_JOB_EVERY = 24 * HOUR;

/**
 * What the system does by itself around the app: it delivers notifications, and on Android runs
 * the widget's task and the daily job. `prepare` is given each new process.
 */
export function createPhone(prepare = () => {}) {
  let task;
  let date = localDate();
  let lastJob = device.time;

  async function runTask(widget, widgetAction = 'WIDGET_UPDATE') {
    if (!ON_ANDROID) return;
    // A killed process fails its task.
    await task({ ...widget, widgetAction }).catch(() => {});
    await idle();
  }

  async function updateWidgets() {
    date = localDate();
    for (const widget of device.widgets) await runTask(widget);
  }

  const phone = {
    /** How many more alarms Android allows the app. */
    alarmsLeft: Infinity,

    restart() {
      phone.app = startProcess();
      prepare(phone.app);
      if (!ON_ANDROID) return;
      const register = jest.spyOn(require('react-native').AppRegistry, 'registerHeadlessTask');
      require('react-native-android-widget').registerWidgetTaskHandler(
        require('@/tasks/widgetTask').runWidgetTask,
      );
      task = register.mock.calls[0][1]();
    },

    async pass(hours) {
      device.time += hours * HOUR;
      const before = device.delivered.length;
      deliverDue(phone.alarmsLeft);
      phone.alarmsLeft -= device.delivered.length - before;
      if (localDate() !== date) await updateWidgets();
      if (device.time - lastJob < DAILY_JOB_EVERY) return;
      lastJob = device.time;
      await runTask({});
    },

    /** After a change of clock or zone, or a boot. */
    async announceChange() {
      lastJob = Math.min(lastJob, device.time);
      await updateWidgets();
      await runTask({});
    },

    async travel(zone) {
      device.zone = zone;
      if (!ON_ANDROID) skipPassedTimes();
      await phone.announceChange();
    },

    async switchOffFor(hours) {
      device.time += hours * HOUR;
      restoreAfterBoot();
      phone.restart();
      await phone.announceChange();
    },

    async placeWidget() {
      device.widgets = [WIDGET];
      await runTask(WIDGET, 'WIDGET_ADDED');
    },

    async removeWidget() {
      device.widgets = [];
      await runTask(WIDGET, 'WIDGET_DELETED');
      device.drawn.clear();
    },

    /** What a placed widget shows now. On iOS, `since` is when that entry began. */
    widget() {
      if (device.widgets.length === 0) return undefined;
      if (ON_ANDROID) return { text: device.drawn.get(1)?.light.props.accessibilityLabel };
      const entry = device.iosWidget.entries?.findLast(({ timestamp }) => timestamp <= device.time);
      return { text: entry?.props.text, since: entry?.timestamp };
    },
  };
  phone.restart();
  return phone;
}
