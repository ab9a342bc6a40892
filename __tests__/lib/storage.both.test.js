import { captureReports, draft, onboard, startProcess } from '../support/app';
import { DAY, device, HOUR } from '../support/device';
import { createPhone } from '../support/phone';
import { installDatabase, query } from '../support/sqlite';

beforeEach(captureReports);

test.each(['cold', 'with the app open'])(
  'Storage: a new day on a full disk, %s, shows the planned quote everywhere',
  async (how) => {
    const phone = createPhone();
    await phone.app.open();
    await phone.placeWidget();
    await phone.app.addReminder('12:00');
    await phone.app.did(phone.app.changeSettings({ onboardingDone: true }));
    const planned = phone.app.quoteOn('2027-03-02');
    device.writesUntilFailure = 0;
    if (how === 'cold') phone.restart();
    await phone.pass(24);
    await (how === 'cold' ? phone.app.open() : phone.app.refresh());
    await phone.pass(2);

    expect(phone.app.quoteOn()).toEqual(planned);
    expect(phone.widget().text).toContain(planned.text);
    expect(device.delivered.at(-1).data).toMatchObject({
      date: '2027-03-02',
      quoteRef: planned.ref,
    });
    expect([phone.app.message(), phone.app.reminderStatus().access]).toEqual([
      undefined,
      'granted',
    ]);
  },
);

test.each([1, 40])(
  'a day seen on a full disk %i days on keeps its quote, and is stored later',
  async (days) => {
    let app = await onboard();
    device.writesUntilFailure = 0;
    const [shown] = await app.readOn(1, days);
    device.time += HOUR;
    await app.open();
    expect(app.todayRef()).toBe(shown);
    device.writesUntilFailure = Infinity;
    await app.readOn(1);
    app = startProcess();
    await app.open();
    expect(app.quoteOn(app.history()[0]).ref).toBe(shown);
  },
);

test.each([
  ["theme = 'sepia'", { theme: 'system' }],
  ["language = 'xx'", { language: 'en' }],
  ['text_scale = 0', { textScale: 1 }],
  ['card_style_id = 13', { cardStyleId: 1 }],
  ["draw_from = 'nowhere'", { drawFrom: 'topics' }],
  ["include_user_quotes = 'maybe'", { includeUserQuotes: true }],
  [`selected_topic_ids = '["gone", "work"]'`, { selectedTopicIds: ['work'] }],
])(
  'Storage: settings with %s give that setting’s default, and keep the rest',
  async (bad, mended) => {
    const chosen = {
      language: 'fr',
      theme: 'dark',
      textScale: 1.3,
      cardStyleId: 4,
      includeUserQuotes: false,
    };
    await onboard(chosen);
    query(`UPDATE settings SET ${bad}`);
    const app = startProcess();
    await app.open();
    expect(app.useSettings.getState()).toMatchObject({ ...chosen, ...mended });
    expect(app.quoteOn().text).toEqual(expect.any(String));
  },
);

/** Overwrites the table's first page in the file, as a failing disk would. */
async function damage(table) {
  const [{ rootpage }] = query('SELECT rootpage FROM sqlite_master WHERE name = ?', [table]);
  const [{ page_size: size }] = query('PRAGMA page_size');
  await installDatabase(
    device.database.export().fill(0xff, (rootpage - 1) * size, rootpage * size),
  );
}

const SIDE_TABLES = [
  'favorite',
  'reminder',
  'plan_basis',
  'hidden',
  'last_refresh',
  'replaced_pick',
];

test.each(SIDE_TABLES)(
  'Storage: with the %s table damaged the rest works, and the reader is told',
  async (table) => {
    let app = await onboard();
    await app.did(app.addReminder('12:00'));
    const planned = app.quoteOn('2027-03-02').ref;
    await damage(table);
    device.time += DAY;
    app = startProcess();
    await app.open();
    expect([app.useLaunch.getState(), app.todayRef(), app.message()]).toEqual([
      'ready',
      planned,
      'problem.damaged',
    ]);
    expect(device.pending.size).toBeGreaterThan(6);
    expect(await app.did(app.saveOwnQuote('a', draft('Still works')))).toBe(true);
    expect(await app.did(app.removeOwnQuote('a'))).toBe(true);

    device.time += DAY;
    app = startProcess();
    await app.open();
    expect(app.history()).toEqual(['2027-03-02', '2027-03-01']);
  },
);

test('Storage: a language pack that fails to load gives English, and a message', async () => {
  await onboard({ language: 'de' });
  jest.doMock('@/lib/library/packs/de', () => {
    throw new Error('Cannot load');
  });
  const app = startProcess();
  await app.open();
  jest.dontMock('@/lib/library/packs/de');
  expect([app.useLaunch.getState(), app.message()]).toEqual(['ready', 'problem.languageFailed']);
  expect(app.quoteOn().text).toBe(app.LIBRARY.get(app.todayRef()).textEn);
  expect(query('SELECT language FROM settings')).toEqual([{ language: 'de' }]);
});

test('after a write from outside the stores, a change alters only its own field, and a load shows the rest', async () => {
  const app = await onboard({ library: {} });
  query("UPDATE settings SET language = 'fr', theme = 'dark'");
  query("INSERT INTO user_quote VALUES ('a', 'From outside', NULL, NULL, 0, 0)");
  await app.did(app.changeSettings({ textScale: 1.3 }));
  await app.transaction(app.loadStores);
  expect(app.useSettings.getState()).toMatchObject({
    language: 'fr',
    theme: 'dark',
    textScale: 1.3,
  });
  expect(app.quoteOn()).toMatchObject({ text: 'From outside', author: 'Moi' });
});
