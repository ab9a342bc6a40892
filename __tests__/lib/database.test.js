import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { captureReports, draft, onboard, startProcess } from '../support/app';
import { device, setClock } from '../support/device';
import { installDatabase, query } from '../support/sqlite';

const FIXTURES = join(__dirname, '../fixtures');
const DATABASES = readdirSync(FIXTURES).filter((name) => name.endsWith('.db'));
const VERSION_1 = readFileSync(join(FIXTURES, 'version-1.db'));
const unchanged = (bytes) => Buffer.from(device.database.export()).equals(bytes);

/** Every fixture holds the same reader, and what its format added. */
const ADDED = {
  'version-1.db': { settings: { drawFrom: 'topics' }, hidden: [], seen: 4 },
  'version-2.db': {
    settings: { drawFrom: 'mine', lastBackupDate: '2027-03-04', widgetOfferDismissed: true },
    hidden: ['author:Mark Twain', 'lib:work-001'],
    seen: 4,
  },
};

test('there is a fixture of every format', () => {
  const { MIGRATIONS } = require('@/lib/db/schema');
  expect(DATABASES).toEqual(MIGRATIONS.map((_, at) => `version-${at + 1}.db`));
});

test.each(DATABASES)('%s opens whole', async (name) => {
  await installDatabase(readFileSync(join(FIXTURES, name)));
  setClock('2027-03-04T10:00Z');
  const picks = query('SELECT date, quote_ref FROM daily_pick ORDER BY date').map(Object.values);
  const app = startProcess();
  await app.open();

  const { settings, hidden, seen } = ADDED[name];
  expect(app.useSettings.getState()).toMatchObject({
    language: 'de',
    selectedTopicIds: ['hope', 'work'],
    includeUserQuotes: true,
    theme: 'dark',
    textScale: 1.3,
    cardStyleId: 4,
    widgetStyleId: 9,
    onboardingDone: true,
    ...settings,
  });
  expect([...app.useOwnQuotes.getState().values()]).toEqual([
    { id: 'second', text: 'धीरे चलो 🐢', author: null, topicId: null },
    { id: 'first', text: 'It’s "fine"; DROP TABLE favorite', author: 'Me, 2027', topicId: 'hope' },
  ]);
  expect([...app.useFavorites.getState().keys()].sort()).toEqual(['lib:hope-001', 'user:first']);
  expect([...app.useHidden.getState()]).toEqual(hidden);
  expect(app.useReminders.getState().reminders).toMatchObject([
    { time: '08:00', enabled: true },
    { time: '21:30', enabled: false },
  ]);
  expect([...app.daily().picks].slice(0, seen)).toEqual(picks.slice(0, seen));
  expect(app.history().map(app.quoteOn)).not.toContain(null);
  expect(device.pending.size).toBe(31);
});

test('the planned days that format 1 counted as seen stay seen', async () => {
  await installDatabase(Buffer.from(VERSION_1));
  query('DELETE FROM scheduled_notification');
  setClock('2027-03-20T10:00Z');
  const app = startProcess();
  await app.open();
  expect(app.history()).toHaveLength(19);
});

test.each([
  ['newer', 'is from a newer release', () => Buffer.from(VERSION_1).fill(99, 63, 64)],
  [
    'unreadable',
    'is not a database',
    () => Buffer.from('not a database, but somebody’s file'.repeat(40)),
  ],
])(
  'the reader is told "%s" of a file that %s, and it is left untouched',
  async (problem, _, makeFile) => {
    captureReports();
    await installDatabase(makeFile());
    const exec = jest.spyOn(device.database, 'exec');
    const app = startProcess();
    await app.open();
    expect(app.useLaunch.getState()).toBe(problem);
    expect([exec.mock.calls, device.writes]).toEqual([[], 0]);
  },
);

test('a migration that fails halfway changes nothing', async () => {
  captureReports();
  await installDatabase(Buffer.from(VERSION_1));
  const app = startProcess();
  require('@/lib/db/schema').MIGRATIONS.push(() => 'DELETE FROM favorite; SELECT * FROM nowhere');
  await app.open();
  expect(app.useLaunch.getState()).toBe('unreadable');
  expect(unchanged(VERSION_1)).toBe(true);
});

test.each([
  ['a heart', (app) => app.favorite('lib:hope-001')],
  ['a setting', (app) => app.changeSettings({ theme: 'dark', language: 'fr' })],
  ['an own quote', (app) => app.saveOwnQuote('a', draft('My secret line'))],
  ['a hidden quote', (app) => app.hide('lib:hope-001')],
  ['a reminder', (app) => app.addReminder('09:00')],
])(
  'a failed write of %s shows a message, changes no screen and prints no quote',
  async (_, change) => {
    const reports = captureReports();
    const app = await onboard();
    const screens = () => [
      app.useFavorites.getState(),
      app.useSettings.getState(),
      app.useOwnQuotes.getState(),
      app.useHidden.getState(),
      app.useReminders.getState(),
    ];
    const before = screens();
    device.writesUntilFailure = 0;
    expect(await app.did(change(app))).toBe(false);
    expect(app.message()).toBe('problem.saveFailed');
    expect(screens()).toEqual(before);
    expect(reports()).toContain('database or disk is full');
    expect(reports()).not.toContain('secret');
  },
);

test.each([
  new Error('near "secret": syntax error'),
  new Error('line one\n    at secret (words:1:2)'),
  Object.assign(new TypeError('wrapped'), { cause: new Error('secret'), quote: 'secret' }),
  'a secret string',
  { text: 'secret' },
])('report prints nothing that an error carries (%#)', (error) => {
  const reports = captureReports();
  require('@/lib/report').report(error);
  expect(reports()).toMatch(/Error|Thrown/);
  expect(reports()).not.toContain('secret');
});
