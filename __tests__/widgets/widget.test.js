import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { CARD_STYLES } from '@/constants/cardStyles';
import { TYPEFACES } from '@/constants/typography';
import english from '@/data/strings/en.json';
import { WIDGET_SIZES } from '@/widgets/sizes';
import { captureReports, draft, onboard, startProcess } from '../support/app';
import { DAY, daysAfter, device, setClock, wallClock } from '../support/device';
import { faceOf, firstReleaseEntry, LOOKS, SAMPLES } from '../support/widgetSamples';

const LIBRARY = dirname(require.resolve('expo-widgets/package.json'));
const BUNDLE = join(LIBRARY, 'bundle/build/ExpoWidgets.bundle');
const TEXT_SIZES = { systemSmall: 13, systemMedium: 16, systemLarge: 22 };
const LOCK_SCREEN = {
  widgetFamily: 'accessoryRectangular',
  widgetRenderingMode: 'vibrant',
  showsContainerBackground: false,
};

const runtime = createContext({});

// The very bundle that expo-widgets puts in the WidgetKit extension.
beforeAll(() => {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' };
  execFileSync(
    process.execPath,
    [join(LIBRARY, 'scripts/build-bundle.mjs'), join(__dirname, '../..')],
    { env, stdio: 'pipe' },
  );
  runInContext(readFileSync(BUNDLE, 'utf8'), runtime);
});

function renderScript(props, environment) {
  const full = {
    widgetFamily: 'systemSmall',
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    showsContainerBackground: true,
    widgetContentMargins: {},
    ...environment,
  };
  return `__expoWidgetLayout = (${device.iosWidget.layout});
    JSON.stringify(__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(full)}))`;
}

/** The root, then each text from top to bottom, with its modifiers by name. */
function viewsOf(json) {
  const flatten = ({ props }, inherited) => {
    const own = Object.fromEntries(props.modifiers.map((modifier) => [modifier.$type, modifier]));
    const view = { text: props.text, layoutPriority: inherited, ...own };
    const children = [props.children ?? []].flat().filter(Boolean);
    return [view, ...children.flatMap((child) => flatten(child, view.layoutPriority))];
  };
  return flatten(JSON.parse(json)).filter(({ text }, at) => at === 0 || text);
}

const render = (props, environment) =>
  viewsOf(runInContext(renderScript(props, environment), runtime));

/** What the entry draws in an extension whose clock is in that zone. */
function textInZone({ props, timestamp }, TZ) {
  const input = `${readFileSync(BUNDLE, 'utf8')};${renderScript(props, { timestamp })}`;
  const run = `vm.runInNewContext(fs.readFileSync(0, 'utf8'))`;
  return viewsOf(execFileSync(process.execPath, ['-p', run], { input, env: { TZ } }))[1].text;
}

function propsOf(quote, style, theme) {
  const entry = { date: '2027-03-01', startsAt: 0, face: faceOf(quote, style, theme) };
  return require('@/widgets/ios/entries').iosEntries([entry], entry)[0].props;
}

const entryAt = (instant) =>
  device.iosWidget.entries.findLast(({ timestamp }) => timestamp <= instant);
const textsOf = (views) => views.slice(1).map(({ text }) => text);
const colorOf = (view) => view.foregroundStyle.style.color;

test('every style, size, scheme and sample renders in the extension’s runtime', async () => {
  await onboard();
  for (const { style, scheme } of LOOKS) {
    for (const [widgetFamily, size] of Object.entries(TEXT_SIZES)) {
      for (const quote of Object.values(SAMPLES)) {
        const views = render(propsOf(quote, style), { widgetFamily, colorScheme: scheme });
        const [root, text] = views;
        const author = views.find((view) => view.text === quote.author);
        const isLarge = widgetFamily === 'systemLarge';
        expect(textsOf(views)).toEqual(
          [quote.text, isLarge && quote.original, quote.author, isLarge && quote.work].filter(
            Boolean,
          ),
        );
        expect(root).toMatchObject({
          containerBackground: {
            style: { colors: [style[scheme].from, style[scheme].to] },
            container: 'widget',
          },
          widgetURL: { url: 'dailyquotes://today' },
        });
        expect(root.padding.horizontal).toBeGreaterThanOrEqual(12);
        const { design, bold, italic } = TYPEFACES[style.fontFamily];
        const isLatin = !quote.original;
        expect(text).toMatchObject({
          font: { design, size, weight: bold && isLatin ? 'semibold' : 'regular' },
          multilineTextAlignment: { alignment: style.align === 'left' ? 'leading' : 'center' },
          truncationMode: { mode: 'tail' },
          lineSpacing: { value: isLarge ? 3 : 0 },
          privacySensitive: { sensitive: quote === SAMPLES.own },
        });
        expect(author.font.size).toBe(isLarge ? 13 : 11);
        expect('italic' in text).toBe(Boolean(italic && isLatin));
        expect([text, author].map(colorOf)).toEqual([style[scheme].text, style[scheme].accent]);
        // Neither has a limit on its lines, and the author is given its height first.
        expect([text.lineLimit, author.lineLimit]).toEqual([undefined, undefined]);
        expect(author.layoutPriority.priority).toBeGreaterThan(text.layoutPriority.priority);
      }
    }
  }
});

test.each([
  ['StandBy', { showsContainerBackground: false }],
  ['a tinted Home Screen', { widgetRenderingMode: 'accented' }],
])('in %s every style reads on black, even with the Light theme', async (_, environment) => {
  await onboard();
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
      const level = parseInt(hex.slice(1 + 2 * at, 3 + 2 * at), 16) / 255;
      return sum + weight * ((level + 0.055) / 1.055) ** 2.4;
    }, 0);
  for (const style of CARD_STYLES) {
    const props = propsOf(SAMPLES.hindi, style, 'light');
    const [, ...texts] = render(props, { ...environment, widgetFamily: 'systemLarge' });
    expect(colorOf(texts[0])).toBe(style.dark.text);
    for (const text of texts) expect((luminance(colorOf(text)) + 0.05) / 0.05).toBeGreaterThan(4.5);
  }
});

test('the lock screen shows a library quote and its author, plain and white, in every style', async () => {
  await onboard();
  for (const { style, scheme } of LOOKS) {
    for (const quote of [SAMPLES.short, SAMPLES.japanese]) {
      const views = render(propsOf(quote, style), { ...LOCK_SCREEN, colorScheme: scheme });
      const [root, text, author] = views;
      expect(textsOf(views)).toEqual([quote.text, quote.author]);
      expect(root).toMatchObject({
        containerBackground: { style: { color: '#00000000' } },
        padding: { horizontal: 0, vertical: 0 },
        accessibilityLabel: { label: `${quote.text} — ${quote.author}` },
      });
      expect([text, author].map(colorOf)).toEqual(['#FFFFFF', '#FFFFFF']);
      expect(text).toMatchObject({
        font: { size: 13, design: 'default', weight: 'regular' },
        multilineTextAlignment: { alignment: 'leading' },
        privacySensitive: { sensitive: false },
      });
      expect(text.italic).toBeUndefined();
    }
  }
});

test('an own quote never reaches the lock screen, and is private everywhere else', async () => {
  const app = await onboard({ library: {} });
  await app.did(app.saveOwnQuote('a', draft('A secret hope', { author: 'A secret friend' })));
  const { props } = entryAt(device.time);
  const locked = render(props, LOCK_SCREEN);
  expect(JSON.stringify(locked)).not.toContain('secret');
  expect(textsOf(locked)).toEqual([expect.stringContaining('one of your own')]);
  expect(locked[1].privacySensitive.sensitive).toBe(false);

  for (const widgetFamily of Object.keys(TEXT_SIZES)) {
    const [root, ...texts] = render(props, { widgetFamily });
    expect(JSON.stringify(root)).not.toContain('secret');
    expect(texts).toMatchObject([
      { text: 'A secret hope', privacySensitive: { sensitive: true } },
      { text: 'A secret friend', privacySensitive: { sensitive: true } },
    ]);
  }
});

test('an entry stored by release 1.0.0 renders in every size', async () => {
  await onboard();
  const { face } = firstReleaseEntry('2027-03-01', 'Old');
  for (const widgetFamily of [...Object.keys(TEXT_SIZES), LOCK_SCREEN.widgetFamily])
    expect(textsOf(render(face, { widgetFamily }))).toEqual(['Old', 'An author']);
  expect(colorOf(render(face, { showsContainerBackground: false })[1])).toBe(face.dark.text);
});

test('each size has its padding and gap, and the invitation leaves no gap for an author', async () => {
  await onboard();
  const props = propsOf(null, CARD_STYLES[0]);
  for (const { iosFamily: widgetFamily, metrics } of Object.values(WIDGET_SIZES)) {
    const json = runInContext(renderScript(props, { widgetFamily }), runtime);
    const { spacing, children } = JSON.parse(json).props;
    expect([viewsOf(json)[0].padding.vertical, spacing]).toEqual([metrics.paddingY, metrics.gap]);
    expect([children].flat().filter(Boolean)).toHaveLength(1);
  }
});

test('where the system names no mode, a light widget keeps its dark text', async () => {
  await onboard();
  const environment = { showsContainerBackground: undefined, widgetRenderingMode: undefined };
  const [, text] = render(propsOf(SAMPLES.short, CARD_STYLES[0]), environment);
  expect(colorOf(text)).toBe(CARD_STYLES[0].light.text);
});

test('Widget: after a flight west it is yesterday’s date again, and that quote shows', async () => {
  setClock('2027-03-01T01:00Z', 'Asia/Tokyo');
  const app = await onboard();
  await app.readOn(1);
  const [first, second] = ['2027-03-01', '2027-03-02'].map((date) => app.quoteOn(date).text);
  expect(entryAt(device.time - DAY).props.text).toBe(first);

  const entry = entryAt(device.time);
  expect(textInZone(entry, 'Pacific/Honolulu')).toBe(first);
  expect(textInZone(entryAt(device.time - DAY), 'Pacific/Honolulu')).toBe(first);
  expect(textInZone(entry, 'Asia/Tokyo')).toBe(second);
  expect(textInZone(entry, 'Asia/Bangkok')).toBe(second);

  device.zone = 'Pacific/Honolulu';
  await app.open();
  expect(textInZone(entryAt(device.time), device.zone)).toBe(first);
});

test('the gallery, which shows the first entry, has today’s quote and not yesterday’s', async () => {
  const app = await onboard();
  await app.readOn(1);
  const { entries } = device.iosWidget;
  expect(entries[0].props.text).toBe(app.quoteOn().text);
  entries
    .slice(1)
    .forEach((entry, at) => expect(entry.timestamp).toBeGreaterThan(entries[at].timestamp));
});

test('the gallery turns over too when a full disk keeps the timeline as it was', async () => {
  captureReports();
  const app = await onboard();
  device.writesUntilFailure = 0;
  await app.readOn(1);
  expect(device.iosWidget.entries[0].props.text).toBe(app.quoteOn().text);
});

test('a date with no quote shows the invitation, and cuts off none of the later ones', async () => {
  const app = await onboard();
  const daily = {
    today: '2027-03-01',
    settings: app.useSettings.getState(),
    pack: app.useSettings.getState().pack,
    quotes: new Map([
      ['2027-03-02', SAMPLES.short],
      ['2027-03-04', SAMPLES.hindi],
    ]),
  };
  await require('@/lib/widget/sync').syncWidget(daily);
  const { invitation } = english.widget;
  expect(device.iosWidget.entries.map(({ props }) => props.text)).toEqual([
    invitation,
    SAMPLES.short.text,
    invitation,
    SAMPLES.hindi.text,
    invitation,
  ]);
});

test('an unchanged timeline is not handed over again, and one that failed is', async () => {
  captureReports();
  const app = await onboard();
  const { entries } = device.iosWidget;
  await app.refresh();
  expect(device.iosWidget.entries).toBe(entries);

  device.widgetFails = true;
  await app.did(app.changeSettings({ widgetStyleId: 4 }));
  device.widgetFails = false;
  await app.refresh();
  expect(entryAt(device.time).props.light).toEqual(CARD_STYLES[3].light);
});

test('iOS has no prompt to add a widget, so the reader gets its steps', async () => {
  const { promptToAddWidget, WIDGET_STEPS } = require('@/lib/widget/add');
  expect([await promptToAddWidget('small'), WIDGET_STEPS]).toEqual([false, 'widget.helpIos']);
});

test('empty props, and the timeline before onboarding, show the invitation', async () => {
  await startProcess().open();
  expect(device.iosWidget.entries).toHaveLength(1);
  for (const props of [{}, device.iosWidget.entries[0].props]) {
    for (const environment of [{}, LOCK_SCREEN])
      expect(textsOf(render(props, environment))).toEqual([english.widget.invitation]);
    expect(render(props)[0]).toMatchObject({
      padding: { horizontal: 12 },
      widgetURL: { url: 'dailyquotes://today' },
      accessibilityLabel: { label: english.widget.invitation },
    });
  }
});

test('iOS 16, which has no container background, gets a plain one', async () => {
  await onboard();
  expect(render({}, { widgetContentMargins: undefined })[0].background.style.colors).toHaveLength(
    2,
  );
});

test('acceptance 3, Widget: one timeline covers 30 midnights and a clock change, each matching Today', async () => {
  setClock('2027-03-15T10:00Z', 'Europe/Berlin');
  await onboard({ language: 'hi' });
  const { entries } = device.iosWidget;
  const dates = Array.from({ length: 32 }, (_, n) => daysAfter('2027-03-15', n));
  expect(entries.map(({ timestamp }) => wallClock(timestamp))).toEqual(
    dates.map((date) => `${date} 00:00`),
  );
  JSON.stringify(entries, (key, value) => expect(value ?? null).not.toBeNull() ?? value);

  const shown = dates.map((date) => render(entryAt(Date.parse(`${date}T12:00Z`)).props)[1].text);
  expect(shown.pop()).toBe(require('@/data/strings/hi.json').widget.invitation);
  expect(new Set(shown).size).toBe(31);
  const app = startProcess();
  for (const [day, text] of shown.entries()) {
    setClock(`${dates[day]}T12:00Z`);
    await app.open();
    expect(app.quoteOn().text).toBe(text);
  }
});

test('a change of topics reaches tomorrow’s entry at once, and leaves today’s', async () => {
  const app = await onboard({ selectedTopicIds: ['hope'] });
  const today = app.quoteOn().text;
  await app.did(app.changeSettings({ selectedTopicIds: ['work'] }));
  const tomorrow = app.quoteOn('2027-03-02');
  expect(tomorrow.topicId).toBe('work');
  expect(device.iosWidget.entries.slice(0, 2).map(({ props }) => props.text)).toEqual([
    today,
    tomorrow.text,
  ]);
});

test('without the native module, as in Expo Go, the app runs and leaves the widget alone', async () => {
  jest.resetModules();
  const expo = require('expo');
  const { requireOptionalNativeModule: find } = expo;
  expo.requireOptionalNativeModule = (name) => (name === 'ExpoWidgets' ? null : find(name));
  const requireModule = jest.spyOn(expo, 'requireNativeModule');
  const { launch, useLaunch } = require('@/store/launch');
  await launch();
  expect([useLaunch.getState(), device.iosWidget]).toEqual(['ready', {}]);
  expect(requireModule).not.toHaveBeenCalledWith('Housekeeping');
});
