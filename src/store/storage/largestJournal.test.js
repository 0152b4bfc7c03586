// The stand-in for storage refuses to read a value over Android's 2 MB.
import { Buffer } from 'node:buffer';
import { aDrink, ratesAmong } from '../../../test/journals';
import { openStore, withFakeTime } from '../../../test/stores';
import { checkFileSize } from '../../journal/backup/fileLimits';
import { CHUNK_BYTES, CHUNK_SIZE, MAX_DRINKS, MAX_RATES } from '../../journal/limits';

withFakeTime();

const LONGEST_TIME = '2027-01-08T12:00:00.123456789+00:00';

/** Each fills its exact share of a key's bytes. */
function largeDrink(_, index) {
  const drink = aDrink('2027-01-08', {
    id: '',
    name: `"{[,,,,,,:${'🍺'.repeat(30)}`,
    loggedAt: LONGEST_TIME,
    createdAt: LONGEST_TIME,
  });
  const room = CHUNK_BYTES / CHUNK_SIZE - 1 - Buffer.byteLength(JSON.stringify(drink));
  return { ...drink, id: String(index).padStart(room, '0') };
}

test('the largest journal, by count and by bytes, opens, exports and restores', async () => {
  const codes = [...'ABCDEFG'].flatMap((a) =>
    [...'ABCDE'].flatMap((b) => [...'ABCDE'].map((c) => a + b + c)),
  );
  const longest = { perDisplayUnit: 0.0000012345678901234567, updatedAt: LONGEST_TIME };
  const app = await openStore({
    drinks: Array.from({ length: MAX_DRINKS }, largeDrink),
    rates: ratesAmong(codes, MAX_RATES).map((rate) => ({ ...rate, ...longest })),
  });
  const keys = { ...app.storage.keys };
  await app.exportJournal();
  expect(() => checkFileSize(Buffer.byteLength(app.shared().text))).not.toThrow();

  const newPhone = await openStore({ settings: null });
  await newPhone.restore((await newPhone.pick(app.shared().text)).records);
  expect(Object.keys(keys).filter((key) => newPhone.storage.keys[key] !== keys[key])).toEqual([]);
});
