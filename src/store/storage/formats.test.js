// Every later release must open these fixtures whole. Add to them; never edit them.
import { storedKeys } from '../../../test/journals';
import { createMemorySpare, createMemoryStorage } from '../../../test/memoryStorage';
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

  test.each(VERSIONS)('has lists that open under settings of format %d', async (other) => {
    const keys = {
      ...stored,
      settings: require(`../../../test/fixtures/journal-${other}.json`).settings,
    };
    const app = await openStore(null, { storage: createMemoryStorage(keys) });
    expect(app.records()).toEqual({
      drinks,
      rates,
      settings: expect.objectContaining({ formatVersion: FORMAT_VERSION }),
    });
  });

  test.each([0, 9])(
    'is recovered whole from a spare copy that lacks %d characters',
    async (cut) => {
      const drinksPerKey = [drinks.length, ...Array(19).fill(0)];
      const text = JSON.stringify({ ...exported, drinksPerKey });
      const spareFile = createMemorySpare();
      await spareFile.replace(
        () => text.slice(0, text.length - cut),
        ['settings', 'rates', 'drinks'],
      );
      const app = await openStore(null, { storage: createMemoryStorage(), spareFile });
      await app.recoverAsOffered();
      expect((await app.relaunch()).records()).toEqual({ drinks, settings, rates });
    },
  );

  test.each([
    ['an export', exported],
    ['raw text', { raw: stored, unreadable: [] }],
    ['the spare in a raw text', { raw: {}, unreadable: ['drinks'], spare: exported }],
  ])('restores whole from %s', async (_, file) => {
    const app = await openStore({ settings: null });
    await app.restore((await app.pick(file)).records);
    expect((await app.relaunch()).records()).toEqual({
      drinks,
      settings: { ...settings, lastExportedAt: null, lastImport: null },
      rates,
    });
  });
});

test('a journal from a newer version says to update, and cannot be recovered over', async () => {
  const keys = { ...storedKeys({ settings: { formatVersion: FORMAT_VERSION + 1 } }), drinks: '{}' };
  const app = await openStore(null, { storage: createMemoryStorage(keys) });
  expect(app.state().readFailure).toEqual({
    cause: expect.stringMatching(/Update the app/),
    canRecover: false,
  });
  expect(await app.recoverAsOffered()).toBe(false);
  expect(app.storage.keys).toEqual(keys);
});
