import { exportOf } from '../../../test/journals';
import { FAILS } from '../../../test/memoryStorage';
import { british } from '../../../test/rules';
import { openStore, settle, withFakeTime } from '../../../test/stores';

withFakeTime();

let app;
beforeEach(async () => {
  app = await openStore();
});

test('an export waits for taps that are still being written, and is named for its minute', async () => {
  app.logDrink();
  const records = app.records();
  app.exportJournal();
  await settle();
  expect(app.shared().name).toBe('drink-journal-2027-01-08-2000.json');
  expect(app.shared().text).toBe(
    JSON.stringify({ ...exportOf(records), exportedAt: '2027-01-08T20:00:00.040+00:00' }),
  );
});

test.each(['exportJournal', 'exportToFolder'])('%s notes its date', async (action) => {
  app.files.saveToFolder = async () => true;
  await app[action]();
  const dates = [app, await app.relaunch()].map((each) => each.records().settings.lastExportedAt);
  expect(dates).toEqual(Array(2).fill('2027-01-08T20:00:00.000+00:00'));
});

test('no date is noted for a spreadsheet, raw text, or an export that was cancelled or failed', async () => {
  app.files.saveToFolder = async () => false;
  await app.exportCsv(british);
  await app.exportRawText();
  await app.exportToFolder();
  expect(app.state().toast).toBeNull();
  app.files.share.mockRejectedValueOnce(new Error('No share sheet'));
  await app.exportJournal();
  expect(app.errors()).toEqual(["Couldn't export your journal."]);
  expect(app.storage.setItem).not.toHaveBeenCalled();
});

test('failing to note the date fails no export', async () => {
  app.storage.plan('setItem', FAILS);
  expect(await app.exportJournal()).toBe(true);
  expect([app.errors(), app.records().settings.lastExportedAt]).toEqual([[], null]);
});

test('neither a spreadsheet nor raw text is named like a backup', async () => {
  await app.exportCsv(british);
  await app.exportRawText();
  expect(app.files.share.mock.calls.flat()).toMatchObject([
    { name: 'drink-journal-2027-01-08-2000.csv', type: 'csv' },
    { name: 'drink-journal-raw-2027-01-08-2000.json', type: 'json' },
  ]);
});
