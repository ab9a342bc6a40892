import { startProcess } from '../support/app';

test('the entry file starts to open the database, and the launch uses that connection', async () => {
  const app = startProcess();
  const open = jest.spyOn(require('expo-sqlite'), 'openDatabaseAsync');
  require('@/tasks/openEarly');
  expect(open).toHaveBeenCalledTimes(1);
  await app.open();
  expect([app.useLaunch.getState(), open.mock.calls.length]).toEqual(['ready', 1]);
});
