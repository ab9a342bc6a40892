import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { TYPEFACES } from '@/constants/typography';
import english from '@/data/strings/en.json';
import { onboard, startProcess } from '../support/app';
import { daysAfter, device, setClock, wallClock } from '../support/device';
import { faceOf, LOOKS, SAMPLES } from '../support/widgetSamples';

const runtime = createContext({});

// The very bundle that expo-widgets puts in the WidgetKit extension.
beforeAll(() => {
  const library = dirname(require.resolve('expo-widgets/package.json'));
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' };
  execFileSync(
    process.execPath,
    [join(library, 'scripts/build-bundle.mjs'), join(__dirname, '../..')],
    { env, stdio: 'pipe' },
  );
  runInContext(readFileSync(join(library, 'bundle/build/ExpoWidgets.bundle'), 'utf8'), runtime);
});

function render(props, environment) {
  runInContext(`__expoWidgetLayout = (${device.iosWidget.layout})`, runtime);
  const full = {
    widgetFamily: 'systemSmall',
    colorScheme: 'light',
    widgetContentMargins: {},
    ...environment,
  };
  const root = JSON.parse(
    runInContext(
      `JSON.stringify(__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(full)}))`,
      runtime,
    ),
  );
  const flatten = (node) => ({
    text: node.props.text,
    ...Object.fromEntries(node.props.modifiers.map((modifier) => [modifier.$type, modifier])),
  });
  return [root, ...root.props.children.filter(Boolean)].map(flatten);
}

const entryAt = (instant) =>
  device.iosWidget.entries.findLast(({ timestamp }) => timestamp <= instant);

test('every style, size, scheme and sample renders in the extension’s runtime', async () => {
  await onboard();
  for (const { style, scheme } of LOOKS) {
    for (const widgetFamily of ['systemSmall', 'systemMedium']) {
      for (const quote of Object.values(SAMPLES)) {
        const [root, text, author] = render(faceOf(quote, style), {
          widgetFamily,
          colorScheme: scheme,
        });
        expect(root).toMatchObject({
          containerBackground: {
            style: { colors: [style[scheme].from, style[scheme].to] },
            container: 'widget',
          },
          widgetURL: { url: 'dailyquotes://today' },
          accessibilityLabel: { label: `${quote.text} — ${quote.author}` },
        });
        expect(text).toMatchObject({
          text: quote.text,
          font: {
            design: TYPEFACES[style.fontFamily].design,
            size: widgetFamily === 'systemSmall' ? 14 : 16,
          },
          foregroundStyle: { style: { color: style[scheme].text } },
          truncationMode: { mode: 'tail' },
        });
        expect(author).toMatchObject({
          text: quote.author,
          layoutPriority: { priority: 1 },
          lineLimit: { limit: 1 },
        });
      }
    }
  }
});

test('empty props, and the timeline before onboarding, show the invitation', async () => {
  await startProcess().open();
  expect(device.iosWidget.entries).toHaveLength(1);
  for (const props of [{}, device.iosWidget.entries[0].props]) {
    expect(render(props).map(({ text }) => text)).toEqual([undefined, english.widget.invitation]);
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
