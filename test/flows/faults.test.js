// The store on the phone's own modules, over a disk that fails at each of its calls in turn.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { allDrinks } from '../../src/journal/records/storageKeys';
import { files } from '../../src/lib/files';
import { spareFile } from '../../src/lib/spareFile';
import { createJournalStore } from '../../src/store/createJournalStore';
import { createIosStorage } from '../iosStorage';
import { exportOf, storedKeys, travelDrinks } from '../journals';
import { createMemoryStorage } from '../memoryStorage';
import { onDisk, phone, resetPhone } from '../phone';
import { settle, withFakeTime } from '../stores';

withFakeTime();

const IS_IOS = Platform.OS === 'ios';
const clock = { now: () => '2027-01-08T20:00:00.000+00:00' };
const someDrinks = (count) => travelDrinks({ count, days: 90, today: '2027-01-08', seed: 17 });
const EXPORTED = someDrinks(2);

let disk, app, state;
const shown = () => allDrinks(state().journal);

async function restart() {
  jest.clearAllTimers();
  if (IS_IOS) phone.storage = createIosStorage(disk);
  let storage;
  jest.isolateModules(() => ({ storage } = require('../../src/lib/storage')));
  const phoneModules = { storage, spareFile, files, clock, newId: randomUUID, reportError() {} };
  ({ actions: app, getState: state } = createJournalStore(phoneModules));
  await app.start();
}

async function install(drinks, hasSpare) {
  resetPhone();
  disk = new Map();
  phone.storage = IS_IOS ? createIosStorage(disk) : createMemoryStorage({}, onDisk);
  await phone.storage.multiSet(Object.entries(storedKeys({ drinks })));
  await restart();
  if (hasSpare) await app.leaveForeground();
}

/** iOS loses its manifest and keeps the files. Android deletes its database. */
async function loseStorage() {
  if (IS_IOS) disk.set('manifest', '{"sett');
  else await phone.storage.multiRemove(await phone.storage.getAllKeys());
  await restart();
}

async function cutDrinksShort() {
  await phone.storage.setItem('drinks', JSON.stringify(shown()).slice(0, -9));
  await restart();
}

async function recover() {
  const plan = await app.offerRecovery();
  return Boolean(plan) && app.recover(plan);
}

/** Resolves to the drinks that the tap was confirmed to have added. */
async function tap() {
  const logging = app.logDrink();
  const { drink } = state().pendingUndo;
  await settle();
  return (await logging) ? [drink] : [];
}

const everythingStored = () =>
  [...disk.values(), ...Object.values(phone.storage.keys ?? {}), ...phone.files.values()].join();

async function erase() {
  if (!(await app.eraseAll())) {
    phone.fault = null;
    expect(await app.eraseAll()).toBe(true);
  }
  expect(everythingStored()).not.toMatch('dayKey');
  return [];
}

const keepingAll = (work) => (drinks) => work().then(() => drinks);

/** Each has what comes before the fault, and an action that resolves to the drinks there should be. */
const ACTIONS = {
  'a launch': [null, keepingAll(restart)],
  'a spare copy': [
    () => app.saveSettings({ dayEndsAt: 4 }),
    keepingAll(() => app.leaveForeground()),
  ],
  'a tap': [null, async (drinks) => [...drinks, ...(await tap())]],
  'an edit': [
    null,
    async ([first, ...rest]) => {
      const edited = { ...first, name: '🍺'.repeat(40) };
      return [(await app.editDrink(first.id, edited)) ? edited : first, ...rest];
    },
  ],
  'a deletion': [
    null,
    async (drinks) => drinks.slice((await app.deleteDrink(drinks[0].id)) ? 1 : 0),
  ],
  'a restore': [
    () => (phone.picked = JSON.stringify(exportOf({ drinks: EXPORTED }))),
    async (drinks) => {
      const offer = await app.offerRestore();
      return offer && (await app.restore(offer.records)) ? [...drinks, ...EXPORTED] : drinks;
    },
  ],
  'a recovery of everything': [() => app.leaveForeground().then(loseStorage), keepingAll(recover)],
  'a recovery of one key': [() => app.leaveForeground().then(cutDrinksShort), keepingAll(recover)],
  'an erase': [() => app.exportJournal(), erase],
  'an erase of lost storage': [loseStorage, erase],
};

/** What the person does between the fault and the restart. */
const SEQUELS = {
  nothing: async () => [],
  'saves a setting': async () => {
    if (state().journal?.settings) await app.saveSettings({ weekStart: 'sun' });
    return [];
  },
  'gets in and taps': async () => {
    if (!state().journal && !(await app.retry())) await recover();
    return state().journal?.settings ? tap() : [];
  },
};

// iOS moves a list out of its manifest and into a file at the fifth drink. Android has no such size.
const CASES = (IS_IOS ? [4, 5, 9] : [9]).flatMap((count) =>
  Object.keys(SEQUELS).map((sequel) => ({ count, sequel, hasSpare: count === 9 })),
);

describe.each(['before', 'after', 'from then on'])('with a call that fails %s', (kind) => {
  test.each(Object.keys(ACTIONS))('%s leaves just what was confirmed', async (name) => {
    const [prepare, act] = ACTIONS[name];
    // An erase writes over every key alike, whatever its size.
    const cases = CASES.filter((each) => act !== erase || each.hasSpare);
    for (const { count, sequel, hasSpare } of cases) {
      for (let call = 0, isReached = true; isReached; call += 1) {
        const drinks = someDrinks(count);
        await install(drinks, hasSpare);
        await prepare?.();

        const fault = { kind, callsLeft: call };
        phone.fault = fault;
        const confirmed = await act(drinks);
        phone.fault = null;
        isReached = fault.callsLeft < 0;

        const tapped = await SEQUELS[sequel]();
        await restart();
        if (state().readFailure && name.includes('recovery')) await recover();
        const where = { count, sequel, call };
        expect([where, state().readFailure ?? shown()]).toEqual([where, [...confirmed, ...tapped]]);
      }
    }
  });
});

(IS_IOS ? describe : describe.skip)('when the manifest', () => {
  beforeEach(() => install(someDrinks(9)));

  test('cannot be read, an erase still leaves nothing', async () => {
    const get = disk.get.bind(disk);
    disk.get = (file) => {
      if (get(file)?.includes('region')) throw new Error('Not UTF-8');
      return get(file);
    };
    await restart();
    expect(state().readFailure.cause).toMatch('did not load');
    expect(await app.eraseAll()).toBe(true);
    expect([...disk]).toEqual([['manifest', '{}']]);
  });

  test('can be read, an erase keeps the folder, which is what backups leave out', async () => {
    const clear = jest.spyOn(phone.storage, 'clear');
    expect(await app.eraseAll()).toBe(true);
    expect(clear).not.toHaveBeenCalled();
  });
});
