// Every later release must open these fixtures whole. Add to them; never edit them.
import { storedKeys } from '../../../test/journals';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { openStore, withFakeTime } from '../../../test/stores';
import { FORMAT_VERSION } from '../../journal/records/formatVersion';

withFakeTime();

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

const ADDED_SINCE_FORMAT_1 = {
  dayEndsAt: 0,
  usualByRegion: {},
  lastExportedAt: null,
  lastImport: null,
};

describe.each(VERSIONS)('format %d', (version) => {
  const stored = require(`../../../test/fixtures/journal-${version}.json`);
  const exported = require(`../../../test/fixtures/export-${version}.json`);
  const { drinks, rates } = exported;
  const settings = { ...ADDED_SINCE_FORMAT_1, ...exported.settings, formatVersion: FORMAT_VERSION };

  test('opens whole, and is not rewritten until it is changed', async () => {
    const app = await openStore(null, { storage: createMemoryStorage(stored) });
    expect(app.records()).toEqual({ drinks, settings, rates });
    expect(app.storage.keys).toEqual(stored);
    await app.saveSettings({ weeklyIntention: 3 });
    expect(JSON.parse(app.storage.keys.settings)).toEqual({ ...settings, weeklyIntention: 3 });
  });

  test.each([
    ['an export', exported],
    ['raw text', { raw: stored, unreadable: [] }],
  ])('restores whole from %s', async (_, file) => {
    const app = await openStore({ settings: null });
    await app.restore((await app.pick(file)).records);
    expect((await app.relaunch()).records()).toEqual({ drinks, settings, rates });
  });
});

test('a journal from a newer version says to update, and cannot be recovered over', async () => {
  const keys = { ...storedKeys({ settings: { formatVersion: FORMAT_VERSION + 1 } }), drinks: '{}' };
  const app = await openStore(null, { storage: createMemoryStorage(keys) });
  expect(app.state().readFailure).toEqual({
    cause: expect.stringMatching(/Update the app/),
    canRecover: false,
  });
  expect(await app.recover()).toBe(false);
  expect(app.storage.keys).toEqual(keys);
});
