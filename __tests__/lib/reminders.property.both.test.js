import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { captureReports, draft, seedRandom, startProcess } from '../support/app';
import { daysAfter, device, HOUR, localDate, wallClock } from '../support/device';
import { deliverDue } from '../support/notifications';

const id = fc.constantFrom('a', 'b', 'c');
const step = fc.record({
  failAfterCalls: fc.oneof(
    { weight: 4, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.nat(10) },
  ),
  action: fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        save: fc.record({
          id,
          time: fc.constantFrom('00:00', '08:00', '12:30', '23:59'),
          enabled: fc.constantFrom(true, true, false),
        }),
      }),
    },
    { weight: 3, arbitrary: fc.record({ hours: fc.oneof(fc.nat(30), fc.nat(300)) }) },
    fc.record({ remove: id }),
    fc.record({
      zone: fc.constantFrom('UTC', 'Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'),
    }),
    fc.record({ granted: fc.constantFrom(true, true, false) }),
    fc.record({
      settings: fc.record({
        language: fc.constantFrom('en', 'hi'),
        selectedTopicIds: fc.constantFrom(['hope'], ['love']),
      }),
    }),
    fc.record({ write: id, text: fc.constantFrom('One', 'Two') }),
    fc.record({ erase: id }),
  ),
});

async function act(app, action) {
  if (action.save) await app.saveReminder(action.save);
  if (action.remove) await app.removeReminder(action.remove);
  if (action.hours) device.time += action.hours * HOUR;
  if (action.zone) device.zone = action.zone;
  if ('granted' in action) device.permission = { granted: action.granted, canAskAgain: false };
  if (action.settings) await app.changeSettings(action.settings);
  if (action.write) await app.saveOwnQuote(action.write, draft(action.text));
  if (action.erase) await app.removeOwnQuote(action.erase);
  if (action.hours || action.zone) deliverDue();
  if (action.hours || action.zone || 'granted' in action) await app.open();
}

/** One whose time a journey passed over goes out within seconds, and the open app tops up. */
async function deliverLateOnes(app) {
  const before = device.delivered.length;
  device.time += 11_000;
  deliverDue();
  if (device.delivered.length > before) await app.open();
}

/** "date time title body" of all that should be pending, worked out from the spec. */
function expectedList(app) {
  const { t } = app.useSettings.getState().pack;
  const delivered = new Set(device.delivered.map((notice) => notice.id));
  const dates = Array.from({ length: 31 }, (_, n) => daysAfter(localDate(), n));
  const enabledCount = app.useReminders
    .getState()
    .reminders.filter(({ enabled }) => enabled).length;
  const ahead = Platform.OS === 'android' ? 7 : enabledCount === 3 ? 20 : 30;
  const lines = app.useReminders
    .getState()
    .reminders.filter(({ enabled }) => enabled && device.permission.granted)
    .flatMap(({ id: reminderId, time }) =>
      dates
        .filter(
          (date) =>
            `${date} ${time}` > wallClock() && !delivered.has(`${reminderId}/${date}T${time}`),
        )
        .slice(0, ahead)
        .map(
          (date) =>
            `${date} ${time} ${t('notification.title')} ${app.quoteOn(date).text} — ${app.quoteOn(date).author}`,
        ),
    )
    .sort();
  const [date, time] = lines.at(-1)?.split(' ') ?? [];
  return date
    ? [
        ...lines,
        `${daysAfter(date, 1)} ${time} ${t('notification.lastTitle')} ${t('notification.lastBody')}`,
      ]
    : [];
}

function pendingList() {
  const when = ({ date, year, month, day, hour, minute }) =>
    date
      ? wallClock(date)
      : new Date(Date.UTC(year, month - 1, day, hour, minute))
          .toISOString()
          .slice(0, 16)
          .replace('T', ' ');
  return [...device.pending.values()]
    .map(({ trigger, content }) => `${when(trigger)} ${content.title} ${content.body}`)
    .sort();
}

test('after any edits, days, journeys, permission flips and failures, a refresh leaves exactly the expected list', async () => {
  captureReports();
  const app = startProcess();
  app.useLibrary({ hope: 4, love: 12 });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.array(step, { minLength: 8, maxLength: 25 }),
      async (seed, steps) => {
        seedRandom(seed);
        await app.reinstall();
        await app.did(app.changeSettings({ onboardingDone: true }));
        for (const { action, failAfterCalls } of steps) {
          device.schedulerCallsUntilFailure = failAfterCalls;
          await app.did(act(app, action));
          await deliverLateOnes(app);
          if (app.reminderStatus().access !== 'failed')
            expect(pendingList()).toEqual(expectedList(app));
        }
        device.schedulerCallsUntilFailure = Infinity;
        await app.open();
        await deliverLateOnes(app);
        expect(pendingList()).toEqual(expectedList(app));
        const quoteIds = device.delivered
          .map((notice) => notice.id)
          .filter((name) => !name.startsWith('last'));
        expect(new Set(quoteIds).size).toBe(quoteIds.length);
      },
    ),
    { seed: 8, numRuns: Number(process.env.PROPERTY_RUNS ?? 50) },
  );
});
