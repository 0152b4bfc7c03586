import { aDrink } from '../../../test/journals';
import { FAILS, WORKS } from '../../../test/memoryStorage';
import { british } from '../../../test/rules';
import { openStore, settle, withFakeTime } from '../../../test/stores';
import { inTimeOrder } from '../../journal/drinks/drinks';
import { importedCount } from './importActions';

withFakeTime();

const own = aDrink('2026-06-01');
const MARCH = 'Date,Beer,Qty,Spent\n2025-03-14,Stout,2,£9';
const APRIL = 'Date,Drinks\n2025-04-14,3';

async function finished(work) {
  await settle();
  return work;
}

function offer(app, text) {
  app.files.pickText.mockResolvedValueOnce(text);
  return app.offerImport(british);
}

const importText = async (app, text) => finished(app.saveImport(await offer(app, text)));

test('nothing is written until the offer is taken, and then drinks like any others', async () => {
  const app = await openStore();
  const offered = await offer(app, MARCH);
  expect(app.storage.setItem).not.toHaveBeenCalled();
  await finished(app.saveImport(offered));
  expect(app.state().toast.text).toBe('Imported 2 drinks.');
  expect((await app.relaunch()).inMemory()).toEqual(
    Array(2).fill({
      id: expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
      loggedAt: '2025-03-14T21:00:00.000+00:00',
      dayKey: '2025-03-14',
      volumeMl: 568,
      abvPct: 5,
      price: 450,
      currency: 'GBP',
      shared: false,
      createdAt: expect.stringMatching(/^2027-01-08T20:00/),
      name: 'Stout',
    }),
  );
});

test('a cancelled picker is no error, and a refused file says why', async () => {
  const app = await openStore();
  expect([await offer(app, null), app.errors()]).toEqual([null, []]);
  expect([await offer(app, ''), app.errors()]).toEqual([null, ['That file is empty.']]);
});

test('undo removes just the last import, edited or not, and works after a restart', async () => {
  const first = await openStore({ drinks: [own] });
  await importText(first, MARCH);
  const kept = first.onDisk();
  await importText(first, APRIL);
  const edited = first.storage.keys.drinks.replace(
    '"dayKey":"2025-04-14"',
    '"dayKey":"2025-04-13"',
  );
  first.storage.keys.drinks = edited;

  const app = await first.relaunch();
  expect(importedCount(app.state().journal)).toBe(3);
  await finished(app.undoImport());
  expect([app.onDisk(), app.inMemory()]).toEqual([kept, kept]);
  expect(importedCount(app.state().journal)).toBe(0);
});

test('another file of the same length is another import', async () => {
  const app = await openStore();
  await importText(app, APRIL);
  await importText(app, APRIL.replace('14,3', '15,2'));
  await finished(app.undoImport());
  expect(app.onDisk()).toHaveLength(3);
});

test("an answer decides what is stored, and a day's drinks keep the file's order", async () => {
  const app = await openStore();
  const { sheet } = await offer(app, 'Date,Beer\n3/4/2025,Amber\n3/4/2025,Stout');
  await finished(
    app.saveImport(await finished(app.answerImport(sheet, { dateOrder: 'dayFirst' }))),
  );
  expect(inTimeOrder(app.onDisk().reverse())).toMatchObject([
    { dayKey: '2025-04-03', name: 'Amber' },
    { dayKey: '2025-04-03', name: 'Stout' },
  ]);
});

test('an import that adds nothing, or whose first drinks fail, leaves the last one undoable', async () => {
  const app = await openStore({ drinks: [own] });
  await importText(app, MARCH);
  await importText(app, `${MARCH}\n`);
  app.storage.plan('setItem', WORKS, FAILS);
  expect(await importText(app, APRIL)).toBe(false);
  expect(app.onDisk()).toHaveLength(3);
  await finished(app.undoImport());
  expect(app.onDisk()).toEqual([own]);
});

test('after a write that fails part-way, the same file gives each drink once, and one undo removes them all', async () => {
  const rows = Array.from({ length: 120 }, (_, row) => `2025-03-${10 + (row % 20)},Ale ${row},50`);
  const text = ['Date,Beer,Count', ...rows].join('\n');
  const first = await openStore({ drinks: [own] });
  first.storage.plan('setItem', WORKS, WORKS, FAILS);
  await importText(first, text);
  expect(first.errors()).toEqual([expect.stringMatching(/finish importing. It is safe to try/)]);
  expect(first.onDisk()).toHaveLength(5000);

  const app = await first.relaunch();
  await importText(app, text);
  const imported = app.onDisk().slice(1);
  expect(new Set(imported.map(({ id }) => id)).size).toBe(6000);
  expect(imported.map(({ name }) => name)).toEqual(
    rows.flatMap((_, row) => Array(50).fill(`Ale ${row}`)),
  );

  app.storage.plan('setItem', WORKS, FAILS);
  expect(await finished(app.undoImport())).toBe(false);
  await finished(app.undoImport());
  expect(app.onDisk()).toEqual([own]);
});
