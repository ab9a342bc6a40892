import { Platform } from 'react-native';
import english from '@/data/strings/en.json';
import { onboard } from '../support/app';
import { DAY, device, HOUR } from '../support/device';
import { deliverDue, tap } from '../support/notifications';
import { mountApp } from '../support/screens';
import { choose, shared } from '../support/sharedFiles';

let phone;
let warnings;

beforeEach(() => {
  warnings = ['error', 'warn'].map((level) => jest.spyOn(console, level));
});

afterEach(() => {
  phone.view.unmount();
  jest.useRealTimers();
  expect(warnings.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

const role = (name, label) => phone.view.getByRole(name, { name: label });

/** As a screen reader gets it, without the marks that steer line breaks. */
function todaysQuote() {
  const { props } = phone.id('today-quote');
  return props['aria-label'] ?? props.accessibilityLabel ?? props.children;
}

function expectToSee(...texts) {
  expect(texts.filter((text) => !phone.shows(text))).toEqual([]);
}

async function setTime(time) {
  const date = new Date(`2000-01-01T${time}Z`);
  const { onValueChange } =
    Platform.OS === 'android'
      ? device.clockDialog
      : phone.view.UNSAFE_getByType('DateTimePicker').props;
  await phone.outside(() => onValueChange({}, date));
  await phone.press('Save');
}

async function openAsReader() {
  await onboard();
  phone = await mountApp();
  return phone;
}

test('onboarding leads to a real quote on Today, and to a reminder at the chosen time', async () => {
  device.locales = ['es-419'];
  phone = await mountApp();
  const { app, id, press } = phone;
  expect(id('language-es')).toBeChecked();
  await press(id('language-en'));
  expectToSee('Choose your language', 'Restore from a backup');
  await press(id('onboarding-next'));
  await press(id('topic-love'));
  expect(id('topic-love')).not.toBeChecked();
  await press(id('onboarding-next'));
  await press(/Change the time/);
  await setTime('06:45');
  await press(id('onboarding-reminder'));
  await press(id('onboarding-next'));

  const { textEn, author } = app.LIBRARY.get(app.todayRef());
  expect(todaysQuote()).toBe(textEn);
  expect(id('today-author')).toHaveTextContent(author);
  expectToSee('Monday, March 1', /^1 of 1,\d+ quotes seen/);
  device.time += DAY;
  deliverDue();
  expect(device.delivered.map(({ id: name }) => name.slice(-16))).toEqual(['2027-03-02T06:45']);
});

test('Today: the heart, both sheets, the detail, "Not for me" and History', async () => {
  const { app, id, press } = await openAsReader();
  const first = app.quoteOn();
  await press(id('heart'));
  expect(id('heart')).toBeChecked();
  await press('Share');
  expectToSee('Story', 'Square', 'Share image', 'Copy text', 'Share as text');
  await press('Close');
  await press('Style');
  await press('Next style');
  expectToSee('Dawn', 'Use for widget');
  await press('Use this style');
  expect([phone.shows('Use this style'), app.useSettings.getState().cardStyleId]).toEqual([
    false,
    2,
  ]);

  await press(/about this quote/);
  expect(role('button', `All quotes by ${first.author}`)).toBeOnTheScreen();
  await press('Back');
  await press('Not for me');
  await press('Hide this quote');
  expect(todaysQuote()).not.toBe(first.text);
  await press('Undo');
  expect(todaysQuote()).toBe(first.text);

  device.time += DAY;
  await phone.pass(10_000);
  expectToSee('Tuesday, March 2', english.widget.offer);
  expect(todaysQuote()).not.toBe(first.text);
  await press('Previous days');
  expectToSee('Monday, March 1', first.author, english.history.onlySeen);
});

test('the lists: Browse, Favorites, My quotes, the editor and Import', async () => {
  const { id, press, fire, view } = await openAsReader();
  await press(id('heart'));
  await press(id('tab-browse'));
  await fire(id('search-field'), 'changeText', 'zzzz');
  await phone.pass(3000);
  expectToSee('No quotes match');
  await press('Clear filters');
  expect(view.getAllByTestId('quote-row').length).toBeGreaterThan(3);

  await press(id('tab-favorites'));
  await press('Remove from favorites');
  expectToSee(english.favorites.empty);
  await press('Undo');
  expect(view.getAllByTestId('quote-row')).toHaveLength(1);

  await press(id('tab-mine'));
  expectToSee(english.mine.empty);
  await press(id('editor-open'));
  await press(id('editor-save'));
  expectToSee('Write at least 3 characters.');
  await fire(id('editor-text'), 'changeText', 'A line of my own');
  await press('Cancel');
  expectToSee('Discard your changes?');
  await press('Keep editing');
  await press(id('editor-save'));
  await press(id('quote-row'));
  await press('Delete');
  expectToSee('Delete this quote?');
  await press(view.getAllByRole('button', { name: 'Delete' }).at(-1));
  expectToSee(english.mine.empty);

  await press(id('import-open'));
  await fire(id('import-text'), 'changeText', 'Walk on gladly — Gran\nRest well — Gran');
  expectToSee('2 new quotes');
  await press(id('import-confirm'));
  expect(view.getAllByTestId('quote-row')).toHaveLength(2);
});

test('Settings: each page, the reminder dialog, the widget, a backup and its restore', async () => {
  const { app, id, press } = await openAsReader();
  await phone.outside(() => app.hide('author:Mark Twain'));
  await press(id('tab-settings'));
  expect(role('radio', 'Only my quotes')).toBeDisabled();
  expectToSee(english.daily.noMine, 'No backup yet');
  for (const [row, words] of [
    [/Language/, 'Deutsch'],
    [/Topics/, 'Just one'],
    [/Hidden/, 'All quotes by Mark Twain'],
    [/About/, 'Privacy'],
  ]) {
    await press(row);
    expectToSee(words);
    await press('Back');
  }

  await press('Add reminder');
  await setTime('08:00');
  await press('Add reminder');
  await setTime('08:00');
  expectToSee('Reminder time', 'You already have a reminder at this time');
  await setTime('21:00');
  await press('Delete the reminder at 21:00');
  await press('Undo');
  expect(phone.view.getAllByTestId('reminder-row')).toHaveLength(2);
  await press('Send a test now');
  expect(device.pending.get('test').content.data.quoteRef).toBe(app.todayRef());
  expect(phone.view.getByLabelText(/^Widget preview/)).toBeOnTheScreen();

  await press(id('backup-save'));
  await press(role('radio', 'Dark'));
  choose(shared.sent[0].text);
  await press(id('backup-restore'));
  expectToSee('Restore this backup?');
  await press(id('restore-confirm'));
  expect(role('radio', 'System')).toBeChecked();
});

test('Reminders: one tapped while the time dialog is open leaves Today alone', async () => {
  const { id, press, view } = await openAsReader();
  await press(id('tab-settings'));
  await press('Add reminder');
  await setTime('12:00');
  await press('Add reminder');
  await phone.outside(() => tap([...device.pending.keys()][0]));
  expect([view.getPathname(), phone.shows('Reminder time'), device.clockDialog ?? null]).toEqual([
    '/',
    false,
    null,
  ]);
});

test('Reminders: yesterday’s, tapped after midnight, opens its quote above Today', async () => {
  const before = await onboard();
  await before.did(before.addReminder('12:00'));
  const tapped = before.todayRef();
  device.time += 15 * HOUR;
  tap([...device.pending.keys()][0]);
  phone = await mountApp();
  expect(decodeURIComponent(phone.view.getPathname())).toBe(`/quote/${tapped}`);
  await phone.press('Back');
  expectToSee('Tuesday, March 2');
});

test('a day is seen only with Today in front of the reader', async () => {
  const { app, id, press, setAppState } = await openAsReader();
  async function passDay() {
    device.time += DAY;
    await phone.pass(10_000);
  }
  await press(id('tab-settings'));
  await passDay();
  await passDay();
  await press(id('tab-today'));
  await phone.outside(() => setAppState('background'));
  await passDay();
  device.time += DAY;
  await phone.outside(() => setAppState('active'));
  expectToSee('Friday, March 5');
  expect(app.history()).toEqual(['2027-03-03', '2027-03-01']);
});
