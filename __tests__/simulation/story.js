import { seedRandom } from '../support/app';
import { DAY, daysAfter, device, localDate, resetDevice, wallClock } from '../support/device';
import { createPhone, ON_ANDROID } from '../support/phone';
import { installDatabase } from '../support/sqlite';
import { createOracle } from './oracle';
import { createReader, quoteIn, storedIn, TOPICS } from './reader';

const ZONES = ['Asia/Tokyo', 'Pacific/Honolulu', 'Europe/Berlin', 'Pacific/Auckland'];
const WRONG_BY_DAYS = [-20_880, -30, -6, 6, 45, 4750];
const HOURS_A_STEP = 4;

function createDice(seed) {
  let state = Math.imul(seed + 1, 2654435761);
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const below = (limit) => Math.floor(next() * limit);
  return { below, chance: (odds) => next() < odds, pick: (list) => list[below(list.length)] };
}

const datesFrom = (first, days) => Array.from({ length: days }, (_, n) => daysAfter(first, n));
const datesBetween = (first, last) =>
  datesFrom(first, Math.min(32, 1 + (Date.parse(last) - Date.parse(first)) / DAY));

const datesAfter = (first, last) =>
  datesFrom(daysAfter(first, 1), (Date.parse(last) - Date.parse(first)) / DAY);

/** Lives one reader's days. `onFault(rule, excuse, details)` hears of each thing that went wrong. */
export async function liveStory(seed, days, onFault) {
  resetDevice();
  await installDatabase();
  seedRandom(seed);
  const dice = createDice(seed);
  const log = [];
  const note = (event) => log.push(`${wallClock()} ${event}`);
  const oracle = createOracle((rule, excuse, details) =>
    onFault(rule, excuse, { seed, ...details, log: log.slice(-25) }),
  );
  const reader = createReader(dice, oracle);
  const opensEvery = dice.pick([1, 1, 7, 7, 40, Infinity]);
  const troubles = new Set(
    ['journeys', 'clocks', 'disk', 'kills', 'widgets', 'updates'].filter(() => dice.chance(0.4)),
  );
  const strikes = (trouble, odds) => troubles.has(trouble) && dice.chance(odds);
  device.zone = dice.pick(ZONES);
  const phone = createPhone(reader.installLibrary);

  let [lastOpened, heard, fed] = [localDate(), 0, {}];
  let unrecorded = [];
  let [widgetMoved, outOfStep] = [false, false];
  const wrongDates = [];

  function watch() {
    if (fed.entries !== device.iosWidget.entries)
      fed = { entries: device.iosWidget.entries, zone: device.zone };
    const { text, since } = phone.widget() ?? {};
    const date = since ? wallClock(since, fed.zone).slice(0, 10) : localDate();
    if (quoteIn(text)) oracle.saw(date, quoteIn(text));
    for (const { data, body } of device.delivered.slice(heard))
      if (quoteIn(body)) oracle.saw(data.date, quoteIn(body));
    heard = device.delivered.length;
  }

  function endProcess() {
    oracle.markUncertain(unrecorded, 'ended before a seen day could be stored');
    unrecorded = [];
    phone.restart();
  }

  /** The reader is on Today. */
  async function look() {
    const { app } = phone;
    await app.look();
    const daily = app.daily();
    if (daily?.today === localDate() && app.quoteOn())
      oracle.saw(daily.today, quoteIn(app.quoteOn().text));
    if (device.stepsUntilKill < 0 || device.writesUntilFailure <= 0) unrecorded.push(localDate());
    else {
      unrecorded = [];
      oracle.appRan(localDate());
    }
    if (device.stepsUntilKill >= 0) watch();
  }

  async function open(clockIsRight = true) {
    note('open');
    const today = localDate();
    if (widgetMoved)
      oracle.markUncertain(
        datesBetween(lastOpened, daysAfter(today, 1)),
        'iOS widget placed or removed unseen',
      );
    for (const date of wrongDates.filter((wrong) => lastOpened < wrong && wrong <= today))
      if (!ON_ANDROID)
        oracle.markUncertain(
          [...datesBetween(lastOpened, date), ...datesBetween(date, today)],
          'clock set forward',
        );
    await phone.app.open();
    await look();
    if (unrecorded.length > 0) return;
    [lastOpened, widgetMoved, outOfStep] = [today, false, false];
    const { picks, progress, todayPick } = phone.app.daily();
    oracle.checkHistory(today, picks);
    if (todayPick && clockIsRight) oracle.checkCount(today, progress);
    if (String(storedIn(phone.app)) !== String(reader.stored()))
      onFault('lost data', undefined, { seed, today });
  }

  async function visit() {
    if (strikes('kills', 0.02 * Math.min(opensEvery, 7))) device.stepsUntilKill = dice.below(40);
    await open();
    while (device.stepsUntilKill >= 0 && dice.chance(0.25)) {
      note(await reader.edit(phone.app));
      oracle.setPool(reader.pool());
      await look();
    }
    if (device.stepsUntilKill < 0) {
      note('killed');
      outOfStep = true;
      endProcess();
    }
    device.stepsUntilKill = Infinity;
  }

  async function haveWrongClock() {
    const [before, days] = [localDate(), dice.pick(WRONG_BY_DAYS)];
    note(`clock wrong by ${days} days`);
    if (days > 0) {
      const wrongDate = daysAfter(before, days);
      wrongDates.push(wrongDate);
      // Reaching a date already seen, now or later, looks like the return from a clock set back.
      const passesOne = wrongDates.some((date) => before < date && date < wrongDate);
      if (device.pending.size > 0)
        for (const date of passesOne ? [before, wrongDate] : [wrongDate])
          oracle.markUncertain([daysAfter(date, -1)], 'clock set forward');
      if (device.widgets.length + device.pending.size > 0)
        oracle.markUncertain(
          [before, ...wrongDates.filter((date) => date > before)].flatMap((date) =>
            datesBetween(date, wrongDate),
          ),
          'clock set forward',
        );
    }
    // On iOS no code of ours has recorded the days since the last opening.
    if (days < 0 && !ON_ANDROID)
      oracle.markUncertain(datesAfter(lastOpened, before), 'iOS clock set back');
    // With the widget gone, it looks like a clock that had been set forward over these days.
    if (days < 0 && widgetMoved && device.widgets.length === 0)
      oracle.markUncertain(datesBetween(daysAfter(before, days), before), 'iOS clock set back');
    for (const shift of [days, -days]) {
      device.time += shift * DAY;
      await phone.announceChange();
      await open(shift !== days);
    }
  }

  async function travel() {
    const lost = device.lostAlarms.size;
    await phone.travel(dice.pick(ZONES));
    note(`landed in ${device.zone}`);
    if (device.lostAlarms.size > lost)
      oracle.markUncertain([localDate()], 'iOS skipped a reminder on a journey');
    watch();
    if (dice.chance(0.5)) await visit();
  }

  async function moveWidget() {
    note(device.widgets.length > 0 ? 'widget removed' : 'widget placed');
    await (device.widgets.length > 0 ? phone.removeWidget() : phone.placeWidget());
    widgetMoved = !ON_ANDROID;
    if (widgetMoved) oracle.markUncertain([localDate()], 'iOS widget placed or removed unseen');
  }

  await phone.app.open();
  if (dice.chance(0.5)) await phone.placeWidget();
  for (const time of dice.pick([[], [], ['08:00'], ['08:00', '19:00']]))
    await phone.app.addReminder(time);
  oracle.setPool(reader.pool());
  await phone.app.did(phone.app.changeSettings({ selectedTopicIds: TOPICS, onboardingDone: true }));
  await look();

  for (let day = 1; day <= days; day++) {
    const diskIsFull = device.writesUntilFailure <= 0;
    if (diskIsFull ? dice.chance(0.4) : strikes('disk', 0.03)) {
      note(diskIsFull ? 'disk freed' : 'disk full');
      device.writesUntilFailure = diskIsFull ? Infinity : 0;
    }
    const visitStep = day % opensEvery === 0 ? dice.below(24 / HOURS_A_STEP) : -1;
    for (let step = 0; step < 24 / HOURS_A_STEP; step++) {
      await phone.pass(HOURS_A_STEP);
      if (widgetMoved) oracle.markUncertain([localDate()], 'iOS widget placed or removed unseen');
      if (outOfStep) oracle.markUncertain([localDate()], 'killed before the outlets were updated');
      watch();
      if (step === visitStep) await visit();
      if (strikes('journeys', 0.01)) await travel();
    }
    if (strikes('clocks', 0.015)) await haveWrongClock();
    if (strikes('widgets', 0.02)) await moveWidget();
    if (strikes('updates', 0.01)) {
      note('library updated');
      reader.updateLibrary();
      oracle.setPool(reader.pool());
      endProcess();
      await phone.announceChange();
    }
    watch();
  }
  device.writesUntilFailure = Infinity;
  await open();
}
