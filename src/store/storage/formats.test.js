// Every later release must open these fixtures whole. Add to them; never edit them.
import exported from '../../../test/fixtures/export-1.json';
import stored from '../../../test/fixtures/journal-1.json';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { openStore, withFakeTime } from '../../../test/stores';
import { recordsOf } from './chunks';

withFakeTime();

const { drinks, settings, rates } = exported;

test('a format 1 journal opens whole', async () => {
  const app = await openStore(null, { storage: createMemoryStorage(stored) });
  expect(recordsOf(app.state().journal)).toEqual({ drinks, settings, rates });
});

test('a format 1 export restores whole', async () => {
  const app = await openStore({ settings: { region: 'US' } });
  app.files.picked = JSON.stringify(exported);
  await app.restore((await app.chooseBackup()).backup);
  expect(recordsOf(app.state().journal)).toEqual({ drinks, settings, rates });
});
