import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import Mine from '@/app/(tabs)/mine';
import Import from '@/app/import';
import { BackupSettings } from '@/components/backup/BackupSettings';
import { damagedTables } from '@/lib/db/selectRows';
import { launch } from '@/store/launch';
import { captureReports } from '../support/app';
import { device } from '../support/device';
import { choose, resetSharedFiles, shared } from '../support/sharedFiles';
import { installDatabase, query } from '../support/sqlite';

jest.mock('expo-file-system', () => require('../support/sharedFiles').fileSystem);
jest.mock('expo-document-picker', () => require('../support/sharedFiles').documentPicker);
jest.mock('expo-sharing', () => require('../support/sharedFiles').sharing);
jest.mock('expo-haptics', () => ({ selectionAsync: async () => {} }));

const FIXTURE = JSON.stringify(require('../fixtures/backup-version-1.json'));

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await pass();
}

// One process serves every test here, and it creates its tables only once.
let freshDatabase;

beforeEach(async () => {
  resetSharedFiles();
  damagedTables.setState(new Set(), true);
  if (freshDatabase) await installDatabase(freshDatabase.slice());
  await launch();
  freshDatabase ??= device.database.export();
});

afterEach(() => jest.useRealTimers());

test('Storage: Settings tells of a damaged table, and still saves a backup', async () => {
  renderRouter({ index: BackupSettings });
  expect(screen.queryByText(/data is damaged/)).toBeNull();
  captureReports();
  query('DROP TABLE favorite');
  await press('backup-save');
  expect(shared.sent).toHaveLength(1);
  expect(screen.getByText(/data is damaged/)).toBeOnTheScreen();
  expect(screen.getByText('Last backup: March 1, 2027')).toBeOnTheScreen();

  choose(FIXTURE);
  await press('backup-restore');
  await press('restore-confirm');
  expect(screen.getByText(/reinstall the app/)).toBeOnTheScreen();
  expect(query('SELECT * FROM user_quote')).toEqual([]);
});

test('Backup: a failed restore says so in its dialog, and can be tried again', async () => {
  renderRouter({ index: BackupSettings });
  captureReports();
  choose(FIXTURE);
  await press('backup-restore');
  device.writesUntilFailure = 2;
  await press('restore-confirm');
  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();

  device.writesUntilFailure = Infinity;
  await press('restore-confirm');
  expect(screen.queryByTestId('restore-confirm')).toBeNull();
  expect(query('SELECT * FROM user_quote')).toHaveLength(2);
});

test('Import: a chosen file is previewed, survives a failed save, and reaches My quotes', async () => {
  renderRouter({ mine: Mine, import: Import }, { initialUrl: '/mine' });
  captureReports();
  await press('import-open');
  choose('Walk on.\tAna\nLook up.\tBo', 'cells.tsv');
  await press('import-file');
  await pass(200);
  expect(screen.getAllByTestId('import-quote')).toHaveLength(2);
  expect(query('SELECT * FROM user_quote')).toEqual([]);

  device.writesUntilFailure = 0;
  await press('import-confirm');
  expect(screen).toHavePathname('/import');

  device.writesUntilFailure = Infinity;
  await press('import-confirm');
  expect(screen).toHavePathname('/mine');
  expect(screen.getAllByTestId('quote-row')[0]).toHaveTextContent('Walk on.Ana');
});
