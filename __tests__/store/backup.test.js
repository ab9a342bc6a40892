import { captureReports, onboard, startProcess } from '../support/app';
import { device } from '../support/device';
import { choose, resetSharedFiles } from '../support/sharedFiles';

jest.mock('expo-file-system', () => require('../support/sharedFiles').fileSystem);
jest.mock('expo-document-picker', () => require('../support/sharedFiles').documentPicker);
jest.mock('expo-sharing', () => require('../support/sharedFiles').sharing);

const FIXTURE = require('../fixtures/backup-version-1.json');

const store = () => require('@/store/backup');

beforeEach(resetSharedFiles);

test('Backup: the wait shows once a file is chosen, and closing the picker does nothing', async () => {
  startProcess();
  const showWait = jest.fn();
  expect(await store().openBackup(showWait)).toBeNull();
  expect(showWait).not.toHaveBeenCalled();
  choose(JSON.stringify(FIXTURE));
  await store().openBackup(showWait);
  expect(showWait).toHaveBeenCalledTimes(1);
});

test('Backup: a file is called unreadable if the code that reads it fails to load', async () => {
  captureReports();
  startProcess();
  jest.doMock('@/lib/backup', () => {
    throw new Error('Cannot load');
  });
  choose(JSON.stringify(FIXTURE));
  const opened = await store().openBackup(() => {});
  jest.dontMock('@/lib/backup');
  expect(opened).toEqual({ refused: 'unreadable' });
});

test('Backup: a restore is confirmed, and asks no permission for reminders that are off', async () => {
  device.permission = { granted: false, canAskAgain: true };
  const app = await onboard();
  choose(JSON.stringify({ ...FIXTURE, reminders: [{ id: 'a', time: '08:00', enabled: false }] }));
  await app.did(store().restoreBackup(await store().openBackup(() => {})));
  expect([app.message(), device.prompts]).toEqual(['backup.restored', 0]);
});
