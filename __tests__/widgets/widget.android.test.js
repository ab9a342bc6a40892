import { cardStyleOf } from '@/constants/cardStyles';
import english from '@/data/strings/en.json';
import { captureReports, draft, onboard, startProcess } from '../support/app';
import { DAY, device, setClock } from '../support/device';
import { query } from '../support/sqlite';
import { faceOf, firstReleaseEntry, LOOKS, SAMPLES } from '../support/widgetSamples';

const SMALL = { widgetName: 'DailyQuoteSmall', widgetId: 1, width: 150, height: 150 };
const MEDIUM = { widgetName: 'DailyQuoteMedium', widgetId: 2, width: 320, height: 150 };
const LARGE = { widgetName: 'DailyQuoteLarge', widgetId: 3, width: 320, height: 330 };
const SQUAT = { ...SMALL, width: 110, height: 110 };
const UNSIZED = { ...SMALL, width: 0, height: 0 };

const TIMELINE_FILE = 'file:///documents/widget-timeline.json';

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

/** The ids of the widgets drawn, and the files written, from now on. */
function watch() {
  const [draws, writes] = [jest.spyOn(device.drawn, 'set'), jest.spyOn(device.files, 'set')];
  return {
    draws: () => draws.mock.calls.map(([id]) => id),
    texts: () => draws.mock.calls.map(([, { light }]) => light.children[0].props.text),
    files: () => writes.mock.calls.map(([uri]) => uri),
  };
}

/** As a real full disk does, it empties the file before it refuses the rest. */
function fillDiskForFiles() {
  device.files.set = (uri) => {
    Map.prototype.set.call(device.files, uri, '');
    throw new Error('No space left on device');
  };
}

test('every style, size, scheme and sample builds the tree that its layout describes', () => {
  startProcess();
  const { buildWidgetTree } = require('react-native-android-widget/src/api/build-widget-tree');
  const { drawAndroidWidget } = require('@/widgets/android/drawing');
  const { layOutFace } = require('@/lib/widget/layout');
  for (const { style, scheme } of LOOKS) {
    for (const size of [SMALL, MEDIUM, LARGE, SQUAT]) {
      for (const [name, quote] of Object.entries(SAMPLES)) {
        const face = faceOf(quote, style);
        const layout = layOutFace(face, size);
        const { props, children } = buildWidgetTree(drawAndroidWidget(face, layout)[scheme]);
        const { paddingX, paddingY, blocks } = layout;
        const { from, to, text, accent } = style[scheme];
        expect(props).toMatchObject({
          backgroundGradient: { from, to },
          padding: { left: paddingX, right: paddingX, top: paddingY, bottom: paddingY },
          clickAction: 'OPEN_URI',
          clickActionData: { uri: 'dailyquotes://today' },
          accessibilityLabel: `${quote.text} — ${quote.author}`,
        });
        const shown = [
          [quote.text, text],
          [size === LARGE && quote.original, text],
          [quote.author, accent],
          [size === LARGE && quote.work, accent],
        ].filter(([words]) => words);
        expect(children.map((child) => child.props)).toMatchObject(
          shown.map(([words, color], at) => ({
            text: words,
            color,
            textAlign: style.align,
            truncate: 'END',
            allowFontScaling: false,
            fontSize: blocks[at].fontSize,
            lineHeight: blocks[at].lineHeight,
            maxLines: blocks[at].maxLines,
            padding: { bottom: blocks[at].gapBelow },
          })),
        );
        const isLatin = ['short', 'own'].includes(name);
        const fontOf = (words) => children.find((one) => one.props.text === words).props.fontFamily;
        expect(fontOf(quote.text)).toBe(isLatin ? style.fontFamily : undefined);
        expect(fontOf(quote.author)).toBe(isLatin ? 'Inter_600SemiBold' : undefined);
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
  const seen = watch();
  await inNewProcess(MEDIUM);
  const texts = seen.texts();
  const app = startProcess();
  await app.open();
  expect(texts).toEqual([app.quoteOn().text]);
});

test('Widget: at 0×0, 500 characters get a sensible size, an ellipsis and the author', async () => {
  const app = await onboard({ library: {} });
  await app.did(app.saveOwnQuote('a', draft(SAMPLES.own.text)));
  await headlessTask()(UNSIZED, 'WIDGET_ADDED');
  const [text, author] = device.drawn.get(1).light.children.map(({ props }) => props);
  expect(text).toMatchObject({ maxLines: 6, fontSize: 13, truncate: 'END' });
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
  expect(await app.did(app.favorite('lib:hope-002'))).toBe(true);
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
  expect(device.drawn.get(1).light.props.accessibilityLabel).toBe(english.widget.invitation);
});

test('a change of language, theme or widget style reaches every size at once', async () => {
  device.widgets = [SMALL, MEDIUM, LARGE];
  const app = await onboard();
  await app.did(
    app.changeSettings({ language: 'ja', theme: 'dark', widgetStyleId: 9, textScale: 1.45 }),
  );
  for (const [widget, fontSize] of [
    [SMALL, 13],
    [MEDIUM, 16],
    [LARGE, 22],
  ]) {
    const { props, children } = device.drawn.get(widget.widgetId).light;
    expect(props.backgroundGradient.from).toBe(cardStyleOf(9).dark.from);
    expect(children[0].props).toMatchObject({ text: app.quoteOn().text, fontSize });
  }
});

test.each(['light', 'dark'])('the %s theme holds whichever the system is in', async (theme) => {
  device.widgets = [SMALL];
  await onboard({ theme, widgetStyleId: 3 });
  for (const { props } of Object.values(device.drawn.get(SMALL.widgetId)))
    expect(props.backgroundGradient.from).toBe(cardStyleOf(3)[theme].from);
});

test('the large widget adds the English line, and the work in the reader’s language', async () => {
  device.widgets = [LARGE];
  const app = await onboard({ language: 'de', library: { hope: 1 } });
  const [id, text] = ['hope-0', 'Ein Zitat'];
  Object.assign(app.LIBRARY.get(`lib:${id}`), {
    original: { language: 'de', text },
    work: 'Poems',
  });
  require('@/data/works/de.json').Poems = 'Gedichte';
  await app.did(app.changeSettings({ widgetStyleId: 2 }));
  expect(textsOn(LARGE)).toEqual([text, `Quote ${id}`, 'An author', 'Gedichte']);
});

test('Widget: a tick with nothing to change draws once, writes nothing and sets no alarm', async () => {
  device.widgets = [SMALL, MEDIUM];
  const app = await onboard();
  await app.did(app.addReminder('23:00'));
  const [seen, writes, pending] = [watch(), device.writes, [...device.pending.values()]];
  await inNewProcess(SMALL);
  expect([seen.draws(), seen.files(), device.writes]).toEqual([[SMALL.widgetId], [], writes]);
  expect(pending.length).toBeGreaterThan(0);
  [...device.pending.values()].forEach((alarm, at) => expect(alarm).toBe(pending[at]));
});

test('a tick after midnight draws its own widget once, and turns the others too', async () => {
  device.widgets = [SMALL, MEDIUM];
  const { text } = (await onboard()).quoteOn('2027-03-02');
  device.time += DAY;
  const seen = watch();
  await inNewProcess(SMALL);
  expect(seen.draws()).toEqual([SMALL.widgetId, MEDIUM.widgetId]);
  expect(seen.texts()).toEqual([text, text]);
});

test('a launch draws every widget again, as after a force stop, and writes no file', async () => {
  device.widgets = [SMALL, MEDIUM];
  await onboard();
  const seen = watch();
  await startProcess().open();
  expect([seen.draws(), seen.files()]).toEqual([[SMALL.widgetId, MEDIUM.widgetId], []]);
});

test('a widget that is resized is drawn for its new room', async () => {
  device.widgets = [SMALL];
  await onboard();
  await headlessTask()({ ...SMALL, width: 320, height: 330 }, 'WIDGET_RESIZED');
  expect(device.drawn.get(1).light.children[0].props.fontSize).toBe(22);
});

test('Widget: after a flight west it is yesterday’s date again, and that quote is drawn', async () => {
  setClock('2027-03-01T01:00Z', 'Asia/Tokyo');
  device.widgets = [SMALL];
  const { text } = (await onboard()).quoteOn('2027-03-01');
  setClock('2027-03-02T01:00Z');
  await inNewProcess(SMALL);
  device.zone = 'Pacific/Honolulu';
  const seen = watch();
  const task = inNewProcess(SMALL);
  expect(seen.texts()).toEqual([text]);
  await task;
  expect(seen.texts()).toEqual([text]);
});

test('Seen: days count from when a widget is added until it is removed', async () => {
  const app = await onboard();
  const run = headlessTask();
  device.time += 2 * DAY;
  device.widgets = [SMALL];
  await run(SMALL, 'WIDGET_ADDED');
  expect(app.refreshState.getState().widgetPlaced).toBe(true);
  device.time += DAY;
  await run(SMALL);
  // The system still lists it.
  await run(SMALL, 'WIDGET_DELETED');
  expect(app.refreshState.getState().widgetPlaced).toBe(false);
  device.time += 3 * DAY;
  await app.open();
  expect(app.history()).toEqual(['2027-03-04', '2027-03-03', '2027-03-01']);
  await run(SMALL, 'WIDGET_ADDED');
  expect(app.refreshState.getState().widgetPlaced).toBe(true);
});

test('Seen: the daily job counts no day while no widget is placed', async () => {
  await onboard();
  device.time += DAY;
  await inNewProcess({});
  const app = startProcess();
  await app.readOn(1);
  expect(app.history()).toEqual(['2027-03-01']);
});

test('a widget added after an unseen day keeps the quote that it first drew', async () => {
  const { text } = (await onboard({ library: { hope: 2 } })).quoteOn('2027-03-03');
  Object.assign(device, { time: device.time + 2 * DAY, widgets: [SMALL] });
  const seen = watch();
  await headlessTask()(SMALL, 'WIDGET_ADDED');
  expect(seen.texts()).toEqual([text]);
});

test('Storage: when the timeline cannot be written, the widget still draws the right quote', async () => {
  const reports = captureReports();
  device.widgets = [SMALL];
  const app = await onboard();
  const stored = device.files.get(TIMELINE_FILE);
  fillDiskForFiles();
  await app.did(app.changeSettings({ language: 'de' }));
  const seen = watch();
  await headlessTask()(SMALL);
  expect(seen.texts()).toEqual([app.quoteOn().text]);
  expect(device.files.get(TIMELINE_FILE)).toBe(stored);
  expect(reports()).toContain('Error');

  device.time += DAY;
  await inNewProcess(SMALL);
  expect(textsOn(SMALL)[0]).toBe(app.quoteOn('2027-03-02').text);
});

test('a timeline that could not be written is written at the next refresh', async () => {
  captureReports();
  const app = await onboard();
  fillDiskForFiles();
  await app.did(app.changeSettings({ language: 'de' }));
  delete device.files.set;
  await app.refresh();
  expect(JSON.parse(device.files.get(TIMELINE_FILE))[0].face.text).toBe(app.quoteOn().text);
});

test('on a full disk, a change that is taken back is drawn back too', async () => {
  captureReports();
  device.widgets = [SMALL];
  const app = await onboard();
  fillDiskForFiles();
  for (const widgetStyleId of [4, 1]) {
    await app.did(app.changeSettings({ widgetStyleId }));
    const { backgroundGradient } = device.drawn.get(SMALL.widgetId).light.props;
    expect(backgroundGradient.from).toBe(cardStyleOf(widgetStyleId).light.from);
  }
});

test('a widget that is placed on a full disk counts no earlier day', async () => {
  captureReports();
  const app = await onboard();
  device.writesUntilFailure = 0;
  device.time += 3 * DAY;
  device.widgets = [SMALL];
  await headlessTask()(SMALL, 'WIDGET_ADDED');
  await app.open();
  expect(app.history()).toEqual(['2027-03-01']);
});

test('a launcher that fails does not keep the timeline from being stored', async () => {
  captureReports();
  const app = await onboard();
  require('react-native').NativeModules.AndroidWidget.getWidgetInfo = () =>
    Promise.reject(new Error());
  await app.did(app.changeSettings({ language: 'de' }));
  expect(JSON.parse(device.files.get(TIMELINE_FILE))[0].face.text).toBe(app.quoteOn().text);
});

test('a timeline stored by release 1.0.0 is drawn in every size, then replaced', async () => {
  device.widgets = [SMALL, MEDIUM, LARGE];
  const { text } = (await onboard()).quoteOn();
  const seen = watch();
  for (const widget of device.widgets) {
    device.files.set(TIMELINE_FILE, JSON.stringify([firstReleaseEntry('2027-03-01', 'Old')]));
    const task = inNewProcess(widget);
    expect(seen.texts().at(-1)).toBe('Old');
    await task;
    expect(textsOn(widget)[0]).toBe(text);
  }
});

test('with the database unreadable, a date outside the timeline gets the invitation', async () => {
  captureReports();
  await onboard({ language: 'de' });
  const unreadable = () => {
    startProcess();
    jest.spyOn(require('expo-sqlite'), 'openDatabaseAsync').mockRejectedValue(new Error());
    return headlessTask()(SMALL);
  };
  for (const days of [-5, 45]) {
    device.time += days * DAY;
    await unreadable();
    expect(textsOn(SMALL)).toEqual([require('@/data/strings/de.json').widget.invitation]);
    device.drawn.clear();
  }
  device.files.clear();
  device.locales = ['fr-FR'];
  await unreadable();
  expect(textsOn(SMALL)).toEqual([require('@/data/strings/fr.json').widget.invitation]);
});

test('Add widget opens the launcher’s prompt for that size, and tells when there is none', async () => {
  captureReports();
  startProcess();
  const prompt = jest.fn().mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  require('react-native').NativeModules.AndroidWidget.requestPinWidget = prompt;
  const { promptToAddWidget, WIDGET_STEPS } = require('@/lib/widget/add');
  expect([await promptToAddWidget('large'), await promptToAddWidget('small')]).toEqual([
    true,
    false,
  ]);
  expect(prompt.mock.calls).toEqual([['DailyQuoteLarge'], ['DailyQuoteSmall']]);
  prompt.mockRejectedValue(new Error());
  expect(await promptToAddWidget('small')).toBe(false);
  expect(WIDGET_STEPS).toBe('widget.helpAndroid');
});

test('with the database full, the widget still turns over, and that day counts as seen', async () => {
  captureReports();
  device.widgets = [SMALL];
  const { text } = (await onboard()).quoteOn('2027-03-02');
  Object.assign(device, { time: device.time + DAY, writesUntilFailure: 0 });
  await inNewProcess(SMALL);
  expect(textsOn(SMALL)[0]).toBe(text);
  device.writesUntilFailure = Infinity;
  const app = startProcess();
  await app.readOn(1);
  expect(app.history()).toEqual(['2027-03-02', '2027-03-01']);
});

test.each(['[{"date":"2027', '{}'])(
  'a timeline file that holds %s is written again',
  async (damaged) => {
    device.widgets = [SMALL];
    const { text } = (await onboard()).quoteOn();
    const stored = device.files.get(TIMELINE_FILE);
    device.files.set(TIMELINE_FILE, damaged);
    const seen = watch();
    await inNewProcess(SMALL);
    expect(seen.texts()).toEqual([text]);
    expect(device.files.get(TIMELINE_FILE)).toBe(stored);
  },
);

test('with no widget placed, the midnight task still moves the reminders to a new zone', async () => {
  const app = await onboard();
  await app.did(app.addReminder('23:00'));
  device.zone = 'Asia/Tokyo';
  await inNewProcess({});
  expect([...device.pending.values()][0].trigger.date).toEqual(new Date('2027-03-01T14:00Z'));
  expect(device.drawn.size).toBe(0);
});

test('the task with no widget sets every alarm again, since a system event may have lost them', async () => {
  const app = await onboard();
  await app.did(app.addReminder('23:00'));
  const before = new Map(device.pending);
  await inNewProcess({});
  expect([...device.pending.keys()]).toEqual([...before.keys()]);
  device.pending.forEach((alarm, id) => expect(alarm).not.toBe(before.get(id)));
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
