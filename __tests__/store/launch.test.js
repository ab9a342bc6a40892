import { captureReports, onboard, startProcess } from '../support/app';
import { DAY, device } from '../support/device';

test.each([
  ['shows at once if it was seen', 0, true],
  ['never shows if it was only planned', 1, false],
])('today’s quote, retired by an update, %s', async (_, days, shows) => {
  const before = await onboard({ library: { hope: 5 } });
  device.time += days * DAY;
  const { ref } = before.quoteOn();
  const app = startProcess();
  app.useLibrary({ hope: 5 });
  app.LIBRARY.get(ref).retired = true;
  let first;
  await app.launch(() => (first = app.daily()?.todayPick.ref));
  expect(first).toBe(shows ? ref : undefined);
});

test('the splash screen stays until the interface’s fonts have loaded', async () => {
  const app = startProcess();
  let finishLoading;
  const loading = new Promise((resolve) => (finishLoading = resolve));
  jest
    .spyOn(require('expo-font'), 'loadAsync')
    .mockImplementation(async (fonts) => 'Icons' in fonts && loading);
  const hideSplash = jest.fn();
  await app.did(void app.launch(hideSplash));
  expect(hideSplash).not.toHaveBeenCalled();
  await app.did(finishLoading());
  expect(hideSplash).toHaveBeenCalledTimes(1);
});

test('a database that will not open is told of in the device’s language, with the splash gone', async () => {
  captureReports();
  device.locales = ['fr-FR'];
  const app = startProcess();
  jest.spyOn(require('expo-sqlite'), 'openDatabaseAsync').mockRejectedValue(new Error());
  let shown;
  await app.launch(
    () => (shown = [app.useLaunch.getState(), app.useSettings.getState().pack.language]),
  );
  expect(shown).toEqual(['unreadable', 'fr']);
});
