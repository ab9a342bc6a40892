import { cardStyleOf } from '@/constants/cardStyles';
import english from '@/data/strings/en.json';
import { captureReports, draft, onboard, startProcess } from '../support/app';
import { DAY, device, setClock } from '../support/device';
import { query } from '../support/sqlite';
import { faceOf, LOOKS, SAMPLES } from '../support/widgetSamples';

const SMALL = { widgetName: 'DailyQuoteSmall', widgetId: 1, width: 150, height: 150 };
const MEDIUM = { widgetName: 'DailyQuoteMedium', widgetId: 2, width: 320, height: 150 };
const SQUAT = { ...SMALL, width: 110, height: 110 };
const UNSIZED = { ...SMALL, width: 0, height: 0 };

const textsOn = ({ widgetId }) =>
  device.drawn.get(widgetId).light.children.map(({ props }) => props.text);

/** Registers the headless tasks as the entry file does, and returns the library's own task. */
function headlessTask() {
  jest.doMock('@/tasks/backgroundRefresh', () => ({ registerBackgroundRefresh() {} }));
  const register = jest.spyOn(require('react-native').AppRegistry, 'registerHeadlessTask');
  require('@/tasks/register');
  const task = register.mock.calls[0][1]();
  return (widget, widgetAction = 'WIDGET_UPDATE') => task({ ...widget, widgetAction });
}

function inNewProcess(widget, action) {
  startProcess();
  return headlessTask()(widget, action);
}

test('every style, size, scheme and sample builds a tree in which the author stays in view', () => {
  startProcess();
  const { buildWidgetTree } = require('react-native-android-widget/src/api/build-widget-tree');
  const { drawAndroidWidget } = require('@/widgets/android/drawing');
  for (const { style, scheme } of LOOKS) {
    for (const size of [SMALL, MEDIUM, SQUAT]) {
      for (const [name, quote] of Object.entries(SAMPLES)) {
        const { props, children } = buildWidgetTree(
          drawAndroidWidget(faceOf(quote, style), size)[scheme],
        );
        const [text, author] = children.map((child) => child.props);
        expect(props).toMatchObject({
          backgroundGradient: { from: style[scheme].from, to: style[scheme].to },
          clickAction: 'OPEN_URI',
          clickActionData: { uri: 'dailyquotes://today' },
          accessibilityLabel: `${quote.text} — ${quote.author}`,
        });
        expect(text).toMatchObject({
          text: quote.text,
          color: style[scheme].text,
          truncate: 'END',
          allowFontScaling: false,
        });
        expect(text.fontFamily).toBe(
          ['short', 'long'].includes(name) ? style.fontFamily : undefined,
        );
        expect(author).toMatchObject({ text: quote.author, maxLines: 1 });
        expect(text.maxLines).toBeGreaterThanOrEqual(2);
        const authorHeight = author.margin.top + author.fontSize * 1.6;
        expect(
          text.maxLines * text.lineHeight + authorHeight + 2 * props.padding.top,
        ).toBeLessThanOrEqual(size.height);
      }
    }
  }
});

test('acceptance 3, Widget: through 365 midnights with the app closed, each day’s quote is Today’s', async () => {
  device.zone = 'Europe/Berlin';
  device.widgets = [SMALL];
  await onboard({ language: 'de' });
  const { instantOf, shiftDate } = require('@/lib/clock');
  const drawn = new Map();
  let run;
  for (let day = 1; day <= 365; day++) {
    if (day % 73 === 1) run = startProcess() && headlessTask();
    const date = shiftDate('2027-03-01', day);
    device.time = instantOf(date, '00:00', device.zone);
    await run(SMALL);
    drawn.set(date, textsOn(SMALL));
  }
  expect(new Set([...drawn.values()].map(String)).size).toBe(365);

  const app = startProcess();
  for (const [date, texts] of [...drawn].reverse()) {
    setClock(`${date}T12:00Z`);
    await app.open();
    expect(texts).toEqual([app.quoteOn().text, app.quoteOn().author]);
  }
});

test('Widget: after a reboot 40 days on, with the process dead, the quote is drawn', async () => {
  device.widgets = [MEDIUM];
  await onboard();
  device.time += 40 * DAY;
  await inNewProcess(MEDIUM);
  const [text] = textsOn(MEDIUM);
  const app = startProcess();
  await app.open();
  expect(text).toBe(app.quoteOn().text);
});

test('Widget: at 0×0, 500 characters get a sensible size, an ellipsis and the author', async () => {
  const app = await onboard({ library: {} });
  await app.did(app.saveOwnQuote('a', draft(SAMPLES.long.text)));
  await headlessTask()(UNSIZED, 'WIDGET_ADDED');
  const [text, author] = device.drawn.get(1).light.children.map(({ props }) => props);
  expect(text).toMatchObject({ maxLines: 4, fontSize: 14, truncate: 'END' });
  expect(author.text).toBe('Me');
});

test('Widget: removing the last widget loses nothing', async () => {
  const app = await onboard();
  await app.did(app.saveOwnQuote('a', draft('Mine')));
  const stored = () =>
    ['user_quote', 'daily_pick', 'settings'].map((table) => query(`SELECT * FROM ${table}`));
  const before = stored();
  await inNewProcess(SMALL, 'WIDGET_DELETED');
  expect(stored()).toEqual(before);
});

test('Widget: the heart still saves after the task has run while the app is open', async () => {
  const app = await onboard();
  const open = jest.spyOn(require('expo-sqlite'), 'openDatabaseAsync');
  await Promise.all([headlessTask()(SMALL), app.favorite('lib:hope-001')]);
  expect(await app.favorite('lib:hope-002')).toBe(true);
  expect(query('SELECT * FROM favorite')).toHaveLength(2);
  expect(open).not.toHaveBeenCalled();
});

test('with no quote for the date, the invitation shows and never an old quote', async () => {
  device.widgets = [SMALL];
  await inNewProcess(SMALL, 'WIDGET_ADDED');
  expect(textsOn(SMALL)).toEqual([english.widget.invitation]);
  const app = await onboard({ library: {} });
  await app.did(app.saveOwnQuote('a', draft('Mine')));
  expect(textsOn(SMALL)).toEqual(['Mine', 'Me']);
  await app.did(app.removeOwnQuote('a'));
  expect(textsOn(SMALL)).toEqual([english.widget.invitation]);
});

test('a change of language, theme or widget style reaches both sizes at once', async () => {
  device.widgets = [SMALL, MEDIUM];
  const app = await onboard();
  await app.did(
    app.changeSettings({ language: 'ja', theme: 'dark', widgetStyleId: 7, textScale: 1.45 }),
  );
  for (const [widget, fontSize] of [
    [SMALL, 14],
    [MEDIUM, 16],
  ]) {
    const { props, children } = device.drawn.get(widget.widgetId).light;
    expect(props.backgroundGradient.from).toBe(cardStyleOf(7).dark.from);
    expect(children[0].props).toMatchObject({ text: app.quoteOn().text, fontSize });
  }
});

test('with the database full, the widget still turns over from its stored timeline', async () => {
  captureReports();
  const { text } = (await onboard()).quoteOn('2027-03-02');
  Object.assign(device, { time: device.time + DAY, writesUntilFailure: 0 });
  await inNewProcess(SMALL);
  expect(textsOn(SMALL)[0]).toBe(text);
});

test('a timeline file that was cut short is written again', async () => {
  captureReports();
  device.widgets = [SMALL];
  const { text } = (await onboard()).quoteOn();
  device.files.forEach((contents, uri) => device.files.set(uri, contents.slice(0, 50)));
  await inNewProcess(SMALL);
  expect(textsOn(SMALL)[0]).toBe(text);
});

test('with no widget placed, the midnight task still moves the reminders to a new zone', async () => {
  const app = await onboard();
  await app.did(app.addReminder('23:00'));
  device.zone = 'Asia/Tokyo';
  await inNewProcess({});
  expect([...device.pending.values()][0].trigger.date).toEqual(new Date('2027-03-01T14:00Z'));
  expect(device.drawn.size).toBe(0);
});

test('the midnight task keeps the notification channel’s name in the reader’s language', async () => {
  const app = await onboard({ language: 'de' });
  await app.did(app.addReminder('23:00'));
  await inNewProcess({});
  expect(require('expo-notifications').setNotificationChannelAsync).toHaveBeenLastCalledWith(
    'daily-quote',
    expect.objectContaining({ name: require('@/data/strings/de.json').notification.channel }),
  );
});

test('without the native module, as in Expo Go, the app runs and the widget is unavailable', async () => {
  const app = startProcess({ widgets: false });
  await app.open();
  expect(app.useLaunch.getState()).toBe('ready');
  expect(require('@/widgets/host').widgetHost.isAvailable).toBe(false);
  expect(device.files.size).toBe(0);
});
