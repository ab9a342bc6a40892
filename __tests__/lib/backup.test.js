import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { TOPIC_IDS } from '@/constants/topics';
import { captureReports, draft, idle, onboard, startProcess } from '../support/app';
import { DAY, device, localDate, resetDevice } from '../support/device';
import { choose, resetSharedFiles, shared } from '../support/sharedFiles';
import { installDatabase, query } from '../support/sqlite';

jest.mock('expo-file-system', () => require('../support/sharedFiles').fileSystem);
jest.mock('expo-document-picker', () => require('../support/sharedFiles').documentPicker);
jest.mock('expo-sharing', () => require('../support/sharedFiles').sharing);

beforeEach(resetSharedFiles);

const FIXTURE = readFileSync(require.resolve('../fixtures/backup-version-1.json'), 'utf8');
const TABLES = 'settings user_quote favorite hidden reminder daily_pick replaced_pick'.split(' ');

const store = () => require('@/store/backup');
const dump = () => Object.fromEntries(TABLES.map((name) => [name, query(`SELECT * FROM ${name}`)]));
const ownTexts = (app) => [...app.useOwnQuotes.getState().values()].map(({ text }) => text);

async function saveBackup() {
  expect(await store().saveBackup()).toBe(true);
  return shared.sent.at(-1).text;
}

function open(content) {
  choose(content);
  return store().openBackup(() => {});
}

async function restore(content) {
  const backup = await open(content);
  expect(backup.refused).toBeUndefined();
  const restored = await store().restoreBackup(backup);
  await idle();
  return restored;
}

function fixtureWith(edit) {
  const file = JSON.parse(FIXTURE);
  edit(file);
  return JSON.stringify(file);
}

/** Another phone at the same moment, with the app just installed. */
async function newPhone(library) {
  const { time } = device;
  resetDevice();
  device.time = time;
  await installDatabase();
  const app = startProcess();
  if (library) app.useLibrary(library);
  await app.open();
  return app;
}

async function finishOnboarding(app) {
  await app.did(app.changeSettings({ onboardingDone: true }));
  await app.look();
}

describe('Backup: saving', () => {
  test('one dated JSON file goes to the share dialog, and the date is kept', async () => {
    const app = await onboard();
    await app.did(app.saveOwnQuote('a', draft('Walk on.')));
    await saveBackup();
    device.time += DAY;
    const file = JSON.parse(await saveBackup());

    const uri = 'file:///cache/outgoing/daily-quotes-backup-2027-03-02.json';
    expect(shared.sent[1]).toMatchObject({ uri, mimeType: 'application/json' });
    expect([...shared.cache.keys()].filter((name) => name.endsWith('.json'))).toEqual([uri]);
    expect(file.ownQuotes).toMatchObject([{ createdAt: '2027-03-01T10:00:00.000Z' }]);
    expect(file.seenDays.map(({ date }) => date)).toEqual(['2027-03-01']);
    expect(query('SELECT last_backup_date AS date FROM settings')).toEqual([
      { date: '2027-03-02' },
    ]);
  });

  test('a failure is shown, and does not count as a backup', async () => {
    const app = await onboard();
    captureReports();
    shared.shareFails = true;
    expect(await store().saveBackup()).toBe(false);
    expect(app.message()).toBe('backup.saveFailed');
    expect(app.useSettings.getState().lastBackupDate).toBeNull();
  });

  test('it works on a full database, with the day that could not be stored', async () => {
    const app = await onboard();
    captureReports();
    device.writesUntilFailure = 0;
    await app.readOn(1);
    const { seenDays } = JSON.parse(await saveBackup());
    expect(seenDays.at(-1)).toMatchObject({ date: localDate(), ref: app.todayRef() });
    expect(app.message()).toBeUndefined();
    expect(app.useSettings.getState().lastBackupDate).toBe(localDate());
  });

  test.each(['favorite', 'reminder', 'settings', 'daily_pick'])(
    'Storage: with the %s table damaged, the rest is backed up and restores',
    async (table) => {
      const app = await onboard({ theme: 'light' });
      await app.did(app.saveOwnQuote('a', draft('Walk on.')));
      captureReports();
      query(`DROP TABLE ${table}`);
      await startProcess().open();
      const file = await saveBackup();

      const next = await newPhone();
      await next.did(next.changeSettings({ theme: 'dark', onboardingDone: true }));
      await next.did(next.addReminder('09:00'));
      await restore(file);
      expect(ownTexts(next)).toEqual(['Walk on.']);
      expect(next.useSettings.getState().theme).toBe(table === 'settings' ? 'dark' : 'light');
      expect(next.useReminders.getState().reminders).toHaveLength(table === 'reminder' ? 1 : 0);
    },
  );

  test('data that no restore would accept for its size is refused when saving', async () => {
    const app = await onboard();
    query(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 5300)
      INSERT INTO user_quote SELECT i, hex(zeroblob(5000)), NULL, NULL, 0, 0 FROM n`);
    expect(await store().saveBackup()).toBe(false);
    expect([app.message(), shared.sent]).toEqual(['backup.tooLargeToSave', []]);
  });
});

describe('Backup: restoring', () => {
  test('the version 1 file restores in place of onboarding, and everything follows', async () => {
    const app = await newPhone();
    device.permission = { granted: false, canAskAgain: true };
    expect(await restore(FIXTURE)).toBe(true);

    const file = JSON.parse(FIXTURE);
    const today = file.ownQuotes[0].text;
    expect(app.useSettings.getState()).toMatchObject({
      ...file.settings,
      onboardingDone: true,
      lastBackupDate: '2027-03-01',
    });
    expect(app.quoteOn().text).toBe(today);
    expect(app.history()).toEqual(['2027-02-28', '2027-02-27']);
    expect(JSON.stringify(device.iosWidget.entries)).toContain('Water the garden first.');
    expect(device.prompts).toBe(1);
    expect(app.reminderStatus().access).toBe('granted');
    expect(device.pending.size).toBeGreaterThanOrEqual(7);
    expect(shared.cache.size).toBe(0);
    expect(JSON.parse(await saveBackup())).toEqual(file);
  });

  test('random data makes the round trip whole, and a second restore changes nothing', async () => {
    const instant = fc.integer({ min: 0, max: 4e12 });
    const words = (maxLength) =>
      fc
        .string({ unit: 'grapheme', minLength: 1, maxLength })
        .map((text) => `'${text}"\\\n,[]`.replace(/[\0-\x08\x0b-\x1f\x7f]/g, ''));
    const refs = (kinds) =>
      fc.uniqueArray(
        fc.tuple(
          fc.tuple(fc.constantFrom(...kinds), fc.nat(40)).map((parts) => parts.join('')),
          instant,
        ),
        { selector: ([ref]) => ref },
      );
    const reader = fc.record({
      user_quote: fc.uniqueArray(
        fc.tuple(
          fc.uuid(),
          words(60),
          fc.option(words(20)),
          fc.option(fc.constantFrom(...TOPIC_IDS)),
          instant,
          instant,
        ),
        { selector: ([id]) => id },
      ),
      favorite: refs(['lib:hope-', 'lib:newer-']),
      hidden: refs(['lib:newer-', 'author:Nobody ']),
      reminder: fc
        .subarray(['00:00', '08:00', '23:59'])
        .map((times) => times.map((time, at) => [`id-${at}`, time, at % 2])),
      days: fc.nat(12),
      settings: fc.record({
        theme: fc.constantFrom('light', 'dark'),
        cardStyleId: fc.integer({ min: 1, max: 12 }),
        includeUserQuotes: fc.boolean(),
        drawFrom: fc.constantFrom('topics', 'mine', 'favorites'),
      }),
    });
    const app = await onboard({ library: { hope: 5 } });
    const lasting = () => ({
      ...dump(),
      daily_pick: query('SELECT date, quote_ref, cycle_no, status FROM daily_pick WHERE status'),
    });

    await fc.assert(
      fc.asyncProperty(reader, async ({ days, settings, ...tables }) => {
        await app.reinstall();
        for (const [name, rows] of Object.entries(tables))
          for (const row of rows) query(`INSERT INTO ${name} VALUES (${row.map(() => '?')})`, row);
        await app.did(app.changeSettings({ ...settings, onboardingDone: true }));
        await app.look();
        await app.readOn(days);
        const file = await saveBackup();
        const [before, today, { time }] = [lasting(), app.todayRef(), device];

        await app.reinstall();
        device.time = time;
        await restore(file);
        expect([lasting(), app.todayRef()]).toEqual([before, today]);

        const once = dump();
        device.time += 1000;
        await restore(file);
        expect(dump()).toEqual(once);
      }),
      { seed: 18, numRuns: 30 },
    );
  });

  test('quotes that release 1.0.0 accepted come back whole', async () => {
    const texts = ['\u2060\u2060\u2060', `a${'\n '.repeat(249)}b`, `abc${'\u0301'.repeat(9990)}`];
    texts.push('👨‍👩‍👧‍👦'.repeat(500), '123', 'null', '{"a": 1}');
    await onboard();
    texts.forEach((text, id) =>
      query('INSERT INTO user_quote VALUES (?, ?, NULL, NULL, 0, 0)', [`q${id}`, text]),
    );
    const file = await saveBackup();
    const app = await newPhone();
    await restore(file);
    expect(ownTexts(app).reverse()).toEqual(texts);
  });

  test('half a surrogate pair in a file becomes the replacement character', async () => {
    const app = await newPhone();
    await restore(fixtureWith(({ ownQuotes }) => (ownQuotes[1].text = '🌱 Grow \ud83c')));
    expect(ownTexts(app)[0]).toBe('🌱 Grow \ufffd');
  });

  test('the newer edit wins, nothing is deleted, and quotes sort by when they were written', async () => {
    const old = await onboard();
    for (const id of ['a', 'b', 'c']) await old.did(old.saveOwnQuote(id, draft(`${id} at first`)));
    const early = await saveBackup();
    device.time += 2000;
    await old.did(old.saveOwnQuote('a', draft('a edited on the old phone')));
    await old.did(old.saveOwnQuote('b', draft('b edited on the old phone')));
    await old.did(old.removeOwnQuote('c'));
    await old.did(old.favorite('user:a'));
    const late = await saveBackup();

    device.time += 2000;
    const app = await newPhone();
    await app.did(app.saveOwnQuote('d', draft('d written here')));
    await app.did(app.favorite('user:d'));
    await restore(early);
    await app.did(app.saveOwnQuote('b', draft('b edited here')));
    await restore(late);

    expect(ownTexts(app)).toEqual([
      'd written here',
      'c at first',
      'b edited here',
      'a edited on the old phone',
    ]);
    expect([...app.useFavorites.getState().keys()].sort()).toEqual(['user:a', 'user:d']);
  });

  test('the file’s settings and reminders replace the phone’s, but for those of the device', async () => {
    const mine = { widgetOfferDismissed: true, lastBackupDate: '2027-04-01' };
    const app = await onboard({ theme: 'light', ...mine });
    for (const time of ['06:00', '07:30', '12:00']) await app.did(app.addReminder(time));
    await restore(
      fixtureWith(({ settings }) =>
        Object.assign(settings, { onboardingDone: false, widgetOfferDismissed: false, theme: 'x' }),
      ),
    );
    expect(app.useSettings.getState()).toMatchObject({
      ...mine,
      onboardingDone: true,
      language: 'de',
      theme: 'system',
    });
    expect(app.useReminders.getState().reminders).toEqual(JSON.parse(FIXTURE).reminders);
  });

  test('the file’s pick wins today, and the phone’s still counts as seen', async () => {
    const app = await onboard({ library: { hope: 6 } });
    const lost = app.todayRef();
    await restore(FIXTURE);
    expect(app.quoteOn().author).toBe('Aunt Ilse');
    // The file's two own quotes, and the one that lost its date.
    expect(app.daily().progress).toEqual({ seen: 3, total: 8 });
    const next = await app.readOn(5);
    expect(new Set([lost, ...next]).size).toBe(6);
  });

  test.each([
    ['is from a newer library', 'lib:newer'],
    ['is hidden here', 'lib:peace-0'],
  ])('Today keeps its quote if the file’s %s', async (_, ref) => {
    const app = await onboard({ library: { hope: 50, peace: 1 }, selectedTopicIds: ['hope'] });
    await app.did(app.hide('lib:peace-0'));
    const today = app.todayRef();
    const file = fixtureWith(({ seenDays }) => (seenDays[2].ref = ref));
    await restore(file);
    await restore(file);
    expect(app.todayRef()).toBe(today);
    expect(JSON.parse(await saveBackup()).alsoSeen).toContainEqual(
      expect.objectContaining({ ref }),
    );
  });

  test('a quote that is planned for today but seen in the file is drawn again', async () => {
    const app = await newPhone({ hope: 6 });
    await app.did(app.changeSettings({ onboardingDone: true }));
    const ref = app.todayRef();
    const seenDays = [{ date: '2027-02-01', ref, cycle: 1, status: 'seen' }];
    await restore(fixtureWith((file) => Object.assign(file, { seenDays })));
    expect(app.todayRef()).not.toBe(ref);
  });

  test('on a phone in use, the old phone’s cycle carries on without a repeat', async () => {
    const POOL = 12;
    const app = await onboard({ library: { hope: POOL } });
    const days = fc.record({ old: fc.nat(40), gap: fc.nat(2), used: fc.nat(3) });
    await fc.assert(
      fc.asyncProperty(days, async ({ old, gap, used }) => {
        await app.reinstall();
        await finishOnboarding(app);
        const read = [app.todayRef(), ...(await app.readOn(old))];
        const [file, { time }] = [await saveBackup(), device];

        await app.reinstall();
        device.time = time + gap * DAY;
        await finishOnboarding(app);
        const readHere = [app.todayRef(), ...(await app.readOn(used))];
        await restore(file);
        const once = dump();
        await restore(file);
        expect(dump()).toEqual(once);

        const inCycle = new Set([...read.slice(Math.floor(old / POOL) * POOL), ...readHere]);
        const rest = await app.readOn(POOL - inCycle.size);
        expect(new Set([...inCycle, ...rest]).size).toBe(POOL);
      }),
      { seed: 18, numRuns: 25 },
    );
  });

  test('a restore that fails at any write changes nothing, and says so', async () => {
    const app = await onboard();
    await app.did(app.addReminder('06:00'));
    captureReports();
    const before = dump();
    let failures = 0;
    for (; ; failures++) {
      device.writesUntilFailure = failures;
      if (await restore(FIXTURE)) break;
      expect(dump()).toEqual(before);
      expect([ownTexts(app), app.message()]).toEqual([[], 'problem.saveFailed']);
    }
    expect(failures).toBeGreaterThan(5);
    expect(ownTexts(app)).toHaveLength(2);
  });
});

describe('Backup: a file that is refused', () => {
  const reminder = (time, id = time.replace(':', '')) => ({ id, time, enabled: true });

  test('cut off at any byte, it is called cut off', async () => {
    await onboard();
    const bytes = Buffer.from(FIXTURE.trimEnd());
    for (let length = 0; length < bytes.length; length++)
      expect(await open(bytes.subarray(0, length))).toEqual({ refused: 'cutOff' });
  });

  test.each([
    ['foreign', 'quote,author\nWalk on.,Ana'],
    ['foreign', '{"version": 9, "quotes": []}'],
    ['foreign', 'null'],
    ['foreign', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff])],
    ['newer', '{"format": "daily-quotes-backup", "version": 2}'],
  ])('%s: %s', async (refused, content) => {
    await onboard();
    expect(await open(content)).toEqual({ refused });
  });

  test.each([
    ['ownQuotes 2 text', (file) => (file.ownQuotes[1].text = 'x'.repeat(501))],
    ['ownQuotes 2 text', (file) => (file.ownQuotes[1].text = 'cut\0here')],
    ['ownQuotes 2 text', (file) => (file.ownQuotes[1].text = '  ')],
    ['ownQuotes 1 author', (file) => (file.ownQuotes[0].author = { name: 'Ana' })],
    ['ownQuotes 1 id', (file) => (file.ownQuotes[0].id = '../editor')],
    ['ownQuotes 1 updatedAt', (file) => (file.ownQuotes[0].updatedAt = 'yesterday')],
    ['ownQuotes 1 createdAt', (file) => (file.ownQuotes[0].createdAt = 1e300)],
    ['ownQuotes 2', (file) => (file.ownQuotes[1] = null)],
    ['ownQuotes', (file) => file.ownQuotes.push(file.ownQuotes[0])],
    ['favorites', (file) => delete file.favorites],
    ['seenDays 1 date', (file) => (file.seenDays[0].date = '2027-02-30')],
    ['seenDays 1 status', (file) => (file.seenDays[0].status = 'planned')],
    ['reminders', (file) => (file.reminders = [reminder('24:00')])],
    ['reminders', (file) => file.reminders.push(reminder('07:30'))],
    ['reminders', (file) => file.reminders.push(reminder('01:00'), reminder('02:00'))],
  ])('a bad entry is named: %s (%#)', async (place, edit) => {
    await onboard();
    expect(await open(fixtureWith(edit))).toEqual({ refused: 'invalid', place });
  });

  test('past 50 MB it is not read, and its copy is removed', async () => {
    await onboard();
    expect(await open(Buffer.alloc(50 * 1024 * 1024 + 1))).toEqual({ refused: 'tooLarge' });
    expect([shared.reads, shared.cache.size]).toEqual([0, 0]);
  });
});
