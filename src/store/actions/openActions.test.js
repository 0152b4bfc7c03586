import * as fc from 'fast-check';
import {
  aDrink,
  HARD_NAMES,
  TRAVEL_RATES,
  travelDrinks,
  UK_SETTINGS,
} from '../../../test/journals';
import { FAILS, WORKS } from '../../../test/memoryStorage';
import { openStore, settle, withFakeTime } from '../../../test/stores';
import { recoveryText } from '../../journal/backup/summaries';

withFakeTime();

const DAY = '2027-01-08';
const years = (count) => travelDrinks({ count, days: 3650, today: DAY });
const wholeJournal = (count) => ({
  drinks: years(count),
  settings: UK_SETTINGS,
  rates: TRAVEL_RATES,
});

const empty = (keys) => Object.keys(keys).forEach((key) => delete keys[key]);

const MAY_BE_MISSING = 'so more may be missing. Restoring a whole export would bring them back.';

const offered = async (app) => recoveryText((await app.offerRecovery()).summary);

/** Closes the app, damages its keys, and opens it again. */
async function damaged(app, damage, { hasSpare = false } = {}) {
  if (hasSpare) await app.leaveForeground();
  damage(app.storage.keys);
  return app.relaunch();
}

describe('of 12,000 drinks', () => {
  const journal = wholeJournal(12_000);

  test('all come back, with every rate, when the last character of the rates is gone', async () => {
    const app = await damaged(
      await openStore(journal),
      (keys) => (keys.rates = keys.rates.slice(0, -1)),
    );
    expect(await offered(app)).toBe(
      `12,000 drinks can be kept. The stored exchange rates are cut short or garbled, ${MAY_BE_MISSING}`,
    );
    expect(app.storage.setItem).not.toHaveBeenCalled();
    await app.recoverAsOffered();
    expect(app.storage.setItem).toHaveBeenCalledTimes(1);
    expect((await app.relaunch()).records()).toEqual(journal);
  });

  test('11,999 come back when one price is text', async () => {
    const app = await damaged(
      await openStore(journal),
      (keys) => (keys['drinks.2'] = keys['drinks.2'].replace(':550,', ':"550",')),
    );
    expect(await offered(app)).toBe(
      "11,999 drinks can be kept. 1 drink can't be read, and will be removed: export the raw text first to keep a copy.",
    );
    await app.recoverAsOffered();
    expect(app.state().readFailure).toBeNull();
    expect(app.onDisk()).toHaveLength(11_999);
  });
});

test('drinks that were cut off are not counted: it says that more may be missing', async () => {
  const drinks = Array.from({ length: 100 }, () => aDrink(DAY));
  const app = await damaged(await openStore({ drinks }), (keys) => {
    keys.drinks = keys.drinks.slice(0, 4100);
  });
  expect(app.state().readFailure).toEqual({
    cause: 'The stored drinks are cut short or garbled.',
    canRecover: true,
  });
  expect(await offered(app)).toBe(
    `18 drinks can be kept. The stored drinks are cut short or garbled, ${MAY_BE_MISSING}`,
  );
});

test.each([
  [
    false,
    /^1 drink can be kept\. 2 drinks and 4 exchange rates can't be read.* The settings are lost/,
  ],
  [
    true,
    /^3 drinks can be kept, with 2 drinks from the spare copy\. The settings are the spare copy's[^.]*\.$/,
  ],
])(
  'records that fail their checks are lost unless there is a spare: %s',
  async (hasSpare, text) => {
    const drinks = ['THB', 'GBP', 'GBP'].map((currency) => aDrink(DAY, { currency }));
    const spoil = (keys) =>
      Object.keys(keys).forEach(
        (key) => (keys[key] = keys[key].replace(/(Unit":|"GBP","shared":)[^,]+/g, '$1-1')),
      );
    const app = await damaged(await openStore({ drinks, rates: TRAVEL_RATES }), spoil, {
      hasSpare,
    });
    expect(await offered(app)).toMatch(text);
  },
);

test('a recovery keeps what it showed, or changes nothing', async () => {
  const app = await damaged(await openStore(wholeJournal(3)), (keys) => (keys.rates = '['));
  const recovery = await app.offerRecovery();
  app.storage.keys.drinks = '[]';
  expect(await app.recover(recovery)).toBe(false);
  expect(app.errors()).toEqual([expect.stringMatching(/nothing was done/)]);
  expect(app.storage.setItem).not.toHaveBeenCalled();
});

test.each([0, 1, 2])(
  "the spare's drinks that a key has no more room for outlast a recovery of %d writes",
  async (writes) => {
    const { drinks } = wholeJournal(5000);
    const before = await openStore({ drinks });
    await before.leaveForeground();
    await before.deleteDrink(drinks[0].id);
    await before.addDrinks({ ...drinks[1], count: 1 });
    const cutOff = await damaged(before, (keys) => (keys.drinks = keys.drinks.slice(0, -1)));
    cutOff.storage.plan('setItem', ...Array(writes).fill(WORKS), FAILS);
    await cutOff.recoverAsOffered();

    const app = await cutOff.relaunch();
    if (app.state().readFailure) await app.recoverAsOffered();
    expect(app.onDisk()).toHaveLength(5001);
    expect(JSON.parse(app.storage.keys['drinks.2'])).toEqual([drinks[0]]);
  },
);

test('any damage leaves every record that was still whole, and invents none', async () => {
  const AWKWARD = ['{', '}', '"},{"id":', '\\'].map((id, index) =>
    aDrink(DAY, { id, name: HARD_NAMES[index] }),
  );
  const journal = { ...wholeJournal(0), drinks: [...years(5), ...AWKWARD, ...years(4)] };
  const KINDS = {
    cut: (keys, key, at) => (keys[key] = keys[key].slice(0, at)),
    hole: (keys, key, at) =>
      (keys[key] = `${keys[key].slice(0, at)}\0\0${keys[key].slice(at + 40)}`),
    lose: (keys, key) => delete keys[key],
    badField: (keys, key) => (keys[key] = keys[key].replace(/urrency":"\w+"/, 'urrency":7')),
    empty,
  };
  const blow = fc.record({
    kind: fc.constantFrom(...Object.keys(KINDS)),
    key: fc.constantFrom('settings', 'rates', 'drinks', 'drinks.2'),
    at: fc.noBias(fc.nat(9999)),
  });

  async function play(blows, hasSpare) {
    const sound = await damaged(await openStore(journal), (keys) => {
      keys.drinks = JSON.stringify(journal.drinks.slice(0, 7));
      keys['drinks.2'] = JSON.stringify(journal.drinks.slice(7));
    });
    const strike = (keys) =>
      blows.forEach(
        ({ kind, key, at }) => keys[key] && KINDS[kind](keys, key, at % keys[key].length),
      );
    const app = await damaged(sound, strike, { hasSpare });
    const remains = Object.values(app.storage.keys).join();
    const isKept = (record) => hasSpare || remains.includes(JSON.stringify(record));

    if (app.state().readFailure) expect(await app.recoverAsOffered()).toBe(true);
    expect((await app.relaunch()).records()).toEqual({
      drinks: expect.arrayContaining(journal.drinks.filter(isKept)),
      settings: isKept(UK_SETTINGS) ? UK_SETTINGS : null,
      rates: expect.arrayContaining(journal.rates.filter(isKept)),
    });
    const { drinks, rates } = app.records();
    expect(drinks.length + rates.length).toBe(
      [...journal.drinks, ...journal.rates].filter(isKept).length,
    );
  }
  await fc.assert(
    fc.asyncProperty(fc.array(blow, { minLength: 1, maxLength: 3 }), fc.boolean(), play),
    { seed: 40, numRuns: 400 },
  );
});

test.each([0, 1, 2, 3])('a recovery cut off after %d writes loses nothing', async (writes) => {
  const journal = wholeJournal(5001);
  const app = await damaged(await openStore(journal), empty, { hasSpare: true });
  app.storage.plan('setItem', ...Array(writes).fill(WORKS), FAILS);
  expect(await app.recoverAsOffered()).toBe(false);
  await app.leaveForeground();

  const next = await app.relaunch();
  expect(next.state().journal).toBeNull();
  await next.recoverAsOffered();
  expect((await next.relaunch()).records()).toEqual(journal);
});

test('the spare mends only the damaged key, and never undoes a later edit', async () => {
  const { drinks } = wholeJournal(5002);
  const before = await openStore({ drinks });
  await before.leaveForeground();
  await before.deleteDrink(drinks[0].id);
  await before.editDrink(drinks[5000].id, { ...drinks[5000], volumeMl: 1 });
  const app = await damaged(before, (keys) => (keys['drinks.2'] = keys['drinks.2'].slice(0, -9)));
  await app.recoverAsOffered();
  expect(app.inMemory()).toEqual(before.inMemory());
});

test('while a key gives no text there is no recovery, and the raw text is the way out', async () => {
  const journal = wholeJournal(3);
  const tooLong = (keys) => (keys.drinks = keys.drinks.padEnd(3e6));
  const app = await damaged(await openStore(journal), tooLong, { hasSpare: true });
  expect(app.state().readFailure).toEqual({
    cause: expect.stringMatching(/reopen it.*export the raw text, delete all data, and restore/),
    canRecover: false,
  });
  expect(await app.offerRecovery()).toBeNull();
  await app.leaveForeground();
  expect(app.storage.setItem).not.toHaveBeenCalled();
  expect(app.spareFile.replace).toHaveBeenCalledTimes(1);

  await app.exportRawText();
  expect(app.state().toast.text).toBe('That file lacks what did not load: drinks.');
  await app.eraseAll();
  await app.restore((await app.pick(app.shared().text)).records);
  expect((await app.relaunch()).records()).toEqual(journal);
});

describe('once the store has emptied itself', () => {
  const journal = wholeJournal(10);
  let app;
  beforeEach(async () => {
    app = await damaged(await openStore(journal), empty, { hasSpare: true });
  });

  test('the raw text carries the spare, so it restores after Delete all data', async () => {
    await app.exportRawText();
    await app.eraseAll();
    await app.restore((await app.pick(app.shared().text)).records);
    expect(app.records()).toEqual(journal);
  });

  test('a spare that is cut short still gives its whole records', async () => {
    const text = await app.spareFile.read();
    app.spareFile.read.mockResolvedValue(text.slice(0, -1));
    expect(await offered(app)).toMatch(`The spare copy is cut short or garbled, ${MAY_BE_MISSING}`);
    await app.recoverAsOffered();
    expect(app.records()).toEqual(journal);
  });

  test('one failed read of the spare writes nothing, and a second try keeps all', async () => {
    app.spareFile.read.mockRejectedValueOnce(new Error('Busy'));
    expect(await app.offerRecovery()).toBeNull();
    expect(app.errors()).toEqual([expect.stringMatching(/reopen/)]);
    await app.leaveForeground();
    expect(app.storage.keys).toEqual({});

    const recovery = await app.offerRecovery();
    expect(recoveryText(recovery.summary)).toMatch(`last left the app, ${MAY_BE_MISSING}`);
    app.spareFile.read.mockRejectedValue(new Error('Busy'));
    await app.recover(recovery);
    expect((await app.relaunch()).records()).toEqual(journal);
  });

  test.each(['whole', 'cut short'])('a spare from a newer version is not used: %s', async (how) => {
    const text = (await app.spareFile.read()).replace(/\d+/, '99');
    app.spareFile.read.mockResolvedValue(how === 'whole' ? text : text.slice(0, -900));
    expect(await app.offerRecovery()).toBeNull();
    expect(app.errors()).toEqual([expect.stringMatching(/Update the app/)]);
  });
});

test('a spare that is cut short still knows which key held which drinks', async () => {
  const { drinks } = wholeJournal(4);
  const before = await damaged(await openStore(), (keys) => {
    keys.drinks = JSON.stringify(drinks.slice(0, 1));
    keys['drinks.2'] = JSON.stringify(drinks.slice(1));
  });
  const app = await damaged(before, (keys) => delete keys['drinks.2'], { hasSpare: true });
  app.spareFile.read.mockResolvedValue((await app.spareFile.read()).slice(0, -99));
  await app.recoverAsOffered();
  expect(app.onDisk()).toEqual(drinks);
});

describe("when the spare's folder cannot be listed", () => {
  async function openUnlisted(damage) {
    const app = await openStore(wholeJournal(3));
    app.spareFile.keys = () => {
      throw new Error('Not permitted');
    };
    return damaged(app, damage);
  }

  test('a sound journal opens, but empty storage does not', async () => {
    expect((await openUnlisted(() => {})).inMemory()).toHaveLength(3);
    expect((await openUnlisted(empty)).state().readFailure.cause).toMatch(/reopen/);
  });

  test('there is no recovery, and the raw text says what it lacks', async () => {
    const app = await openUnlisted((keys) => (keys.rates = '['));
    expect(await app.offerRecovery()).toBeNull();
    expect(await app.exportRawText()).toBe(true);
    expect(JSON.parse(app.shared().text)).toEqual({ raw: app.storage.keys, unreadable: ['spare'] });
    expect(app.state().toast.text).toBe('That file lacks what did not load: the spare copy.');
  });
});

test('a spare that the phone has cleared away, or that cannot be read, is made again', async () => {
  const first = await openStore(wholeJournal(3));
  await first.leaveForeground();
  await first.leaveForeground();
  first.spareFile.remove();
  await first.leaveForeground();
  expect(first.spareFile.replace).toHaveBeenCalledTimes(2);

  const app = await first.relaunch();
  app.spareFile.read.mockRejectedValueOnce(new Error('Unreadable'));
  await app.leaveForeground();
  expect(app.spareFile.replace).toHaveBeenCalledTimes(3);
});

test('a change that missed its copy is copied after the next launch', async () => {
  const killed = await openStore();
  await killed.leaveForeground();
  await killed.saveSettings({ weekStart: 'sun' });
  const app = await killed.relaunch();
  await app.leaveForeground();
  expect(JSON.parse(await app.spareFile.read()).settings.weekStart).toBe('sun');
});

test('the spare is replaced on leaving after a change, and never by a tap', async () => {
  const first = await openStore();
  await first.leaveForeground();
  const app = await first.relaunch();
  await app.leaveForeground();
  app.logDrink();
  await settle();
  expect(app.spareFile.replace).toHaveBeenCalledTimes(1);
  app.logDrink();
  await app.leaveForeground();
  expect(JSON.parse(await app.spareFile.read()).drinks).toHaveLength(2);
});

test('an entry that is no record at all is counted, and recovered over', async () => {
  const app = await damaged(await openStore(wholeJournal(3)), (keys) => (keys.rates = '[null]'));
  expect(await offered(app)).toMatch("1 exchange rate can't be read");
  expect(await app.recoverAsOffered()).toBe(true);
});

test('Retry says when it fails, and takes that back when it works', async () => {
  const app = await damaged(await openStore(), (keys) => (keys.rates = '['));
  await app.retry();
  expect(app.errors()).toEqual(["Still couldn't read your journal."]);
  app.storage.keys.rates = '[]';
  await app.retry();
  expect(app.state()).toMatchObject({ readFailure: null, toast: null });
});
