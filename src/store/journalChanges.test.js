// A key's room. The stand-in for storage refuses to read a value over Android's 2 MB.
import { Buffer } from 'node:buffer';
import { aDrink, exportOf } from '../../test/journals';
import { openStore, settle, withFakeTime } from '../../test/stores';
import { CHUNK_BYTES } from '../journal/limits';

withFakeTime();

const DAY = '2027-01-08';
const LONG_NAME = '👨‍👩‍👧‍👦'.repeat(40);
const bytesOf = (value) => Buffer.byteLength(JSON.stringify(value));
const named = () => aDrink(DAY, { name: LONG_NAME });

/** A plain drink, and as many named ones as share a key with it. */
function fullKey() {
  const plain = aDrink(DAY);
  const length = Math.floor((CHUNK_BYTES - bytesOf(plain) - 1) / (bytesOf(named()) + 1));
  return [plain, ...Array.from({ length }, named)];
}

test("the bytes in memory follow the key's own through every kind of change", async () => {
  const drinks = [aDrink(DAY, { name: '"Kölsch"' }), aDrink(DAY), named()];
  const app = await openStore({ drinks });
  for (const change of [
    () => {},
    () => app.logDrink(named()),
    () => app.undo(),
    () => app.editDrink(drinks[1].id, { ...drinks[1], name: 'เบียร์ช้าง' }),
    () => app.deleteDrink(drinks[2].id),
  ]) {
    change();
    await settle();
    expect(app.state().journal.bytes).toMatchObject({
      drinks: Buffer.byteLength(app.storage.keys.drinks) - 1,
      'drinks.2': 0,
    });
  }
});

test('new drinks that would make a key too long go to the next', async () => {
  const drinks = fullKey();
  const more = Array.from({ length: 200 }, named);
  const app = await openStore();
  await app.restore((await app.pick(exportOf({ drinks: [...drinks, ...more] }))).records);
  app.logDrink(named());
  await settle();
  expect(JSON.parse(app.storage.keys.drinks)).toHaveLength(drinks.length);
  expect((await app.relaunch()).inMemory()).toHaveLength(drinks.length + 201);
});

test('an edit or a restore that would make a key too long is refused before any write', async () => {
  const drinks = fullKey();
  const longer = { ...drinks[0], name: LONG_NAME };
  const app = await openStore({ drinks });
  const { records } = await app.pick(exportOf({ drinks: [aDrink(DAY), longer] }));
  expect(await app.editDrink(longer.id, longer)).toBe(false);
  expect(await app.restore(records, true)).toBe(false);
  expect(app.errors()).toEqual(Array(2).fill(expect.stringMatching(/no room.*shorten the names/)));
  expect(app.storage.setItem).not.toHaveBeenCalled();

  await app.editDrink(drinks[1].id, { ...drinks[1], name: 'Ale' });
  expect(await app.editDrink(longer.id, longer)).toBe(true);
});
