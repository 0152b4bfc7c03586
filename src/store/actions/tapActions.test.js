import { SHARED, UK_SETTINGS } from '../../../test/journals';
import { FAILS } from '../../../test/memoryStorage';
import { openStore, pass, settle, withFakeTime } from '../../../test/stores';
import { usualDetails } from '../../journal/drinks/drinks';

withFakeTime();

let app;
beforeEach(async () => {
  app = await openStore();
});

test('a tap shows the usual drink at once, and is written within 100 ms', async () => {
  app.logDrink();
  expect(app.inMemory()).toEqual([
    {
      id: expect.stringMatching(/^[\da-f-]{36}$/),
      loggedAt: '2027-01-08T20:00:00.000+00:00',
      dayKey: '2027-01-08',
      volumeMl: 568,
      abvPct: 5,
      price: 550,
      currency: 'GBP',
      shared: false,
      createdAt: '2027-01-08T20:00:00.000Z',
    },
  ]);
  expect(app.storage.setItem).not.toHaveBeenCalled();
  await pass(99);
  expect(app.onDisk()).toEqual(app.inMemory());
});

test('leaving the app writes a tap without waiting for a timer', async () => {
  const saving = app.logDrink();
  app.leaveForeground();
  await saving;
  expect(app.onDisk()).toHaveLength(1);
});

test('two taps and one Undo leave the first drink, however often Undo is pressed', async () => {
  app.logDrink();
  const [first] = app.inMemory();
  app.logDrink();
  app.undo();
  app.undo();
  await settle();
  expect(app.onDisk()).toEqual([first]);
});

test.each([
  [4999, 0],
  [5000, 1],
])('Undo after %d ms leaves %d, even if its timer stood still', async (ms, left) => {
  app.logDrink();
  jest.setSystemTime(Date.now() + ms);
  app.undo();
  await settle();
  expect(app.onDisk()).toHaveLength(left);
});

test('each tap gets its own five seconds', async () => {
  app.logDrink();
  await pass(3000);
  app.logDrink();
  await pass(4999);
  expect(app.state().pendingUndo).not.toBeNull();
  await pass(1);
  expect(app.state().pendingUndo).toBeNull();
});

test('coming back to the app drops an old Undo and moves the day on', () => {
  app.logDrink();
  jest.setSystemTime(new Date('2027-01-09T09:00:00Z'));
  app.enterForeground();
  expect(app.state()).toMatchObject({ pendingUndo: null, today: '2027-01-09' });
});

test('midnight moves the day on and resets the chip', async () => {
  app.toggleShared();
  await pass(4 * 3600_000 - 1);
  expect(app.state()).toMatchObject({ today: '2027-01-08', isNextShared: true });
  await pass(1);
  expect(app.state()).toMatchObject({
    today: '2027-01-09',
    isNextShared: false,
  });
});

test('a failed tap leaves a chip that was off as it was, and nothing to undo', async () => {
  app.storage.plan('setItem', FAILS);
  app.logDrink();
  await settle();
  expect([app.state().isNextShared, await app.undo()]).toEqual([false, false]);
  expect(app.errors()).toHaveLength(1);
});

test('the chip makes one drink free, and undoing it leaves the chip off', () => {
  app.toggleShared();
  app.logDrink();
  expect(app.inMemory()).toMatchObject([SHARED]);
  app.undo();
  expect(app.state().isNextShared).toBe(false);
});

test("the quick editor's drink has its own Undo, and leaves the settings alone", () => {
  app.logDrink({ ...usualDetails(UK_SETTINGS, false), price: 0, volumeMl: 330 });
  expect(app.inMemory()).toMatchObject([{ price: 0, shared: false, volumeMl: 330 }]);
  expect(app.state().journal.settings).toEqual(UK_SETTINGS);
  app.undo();
  expect(app.inMemory()).toEqual([]);
});

test('if tap A fails and tap B succeeds, B stands alone with its Undo and there is one error', async () => {
  app.storage.plan('setItem', { fails: true, delay: 30 });
  app.logDrink();
  app.logDrink();
  const [, second] = app.inMemory();
  await settle();
  expect([app.inMemory(), app.onDisk()]).toEqual([[second], [second]]);
  expect(app.errors()).toEqual([expect.stringMatching(/isn't logged/)]);
  expect(app.state().pendingUndo.drinkId).toBe(second.id);
});

test('a failed free tap turns the chip back on and offers no Undo', async () => {
  app.storage.plan('setItem', FAILS);
  app.toggleShared();
  app.logDrink();
  await settle();
  expect(app.state()).toMatchObject({ isNextShared: true, pendingUndo: null });
});

test.each([true, false])(
  'a failed log with Shared %s in the editor leaves the chip as it was',
  async (shared) => {
    if (!shared) app.toggleShared();
    app.storage.plan('setItem', FAILS);
    app.logDrink(usualDetails(UK_SETTINGS, shared));
    await settle();
    expect(app.state().isNextShared).toBe(!shared);
  },
);

test('a failed Undo brings the drink back and says so', async () => {
  app.logDrink();
  await settle();
  app.storage.plan('setItem', FAILS);
  app.undo();
  expect(app.inMemory()).toEqual([]);
  await settle();
  expect(app.inMemory()).toHaveLength(1);
  expect(app.errors()).toEqual([expect.stringMatching(/still logged/)]);
});

test("a free tap that fails after midnight does not turn on the new day's chip", async () => {
  jest.setSystemTime(new Date('2027-01-08T23:59:59Z'));
  app.enterForeground();
  app.storage.plan('setItem', { ...FAILS, delay: 2000 });
  app.toggleShared();
  app.logDrink();
  await pass(2100);
  expect(app.errors()).toHaveLength(1);
  expect(app.state()).toMatchObject({ today: '2027-01-09', isNextShared: false });
});

describe('when the day ends at 04:00', () => {
  async function openAt(time) {
    jest.setSystemTime(new Date(time));
    app = await openStore({ settings: { dayEndsAt: 4 } });
  }

  test.each([
    ['2027-01-09T01:30:00Z', '2027-01-08'],
    ['2027-01-09T03:59:59Z', '2027-01-08'],
    ['2027-01-09T04:00:00Z', '2027-01-09'],
    ['2027-01-11T02:00:00Z', '2027-01-10'],
  ])('a tap at %s belongs to %s, which is today from launch on', async (time, dayKey) => {
    await openAt(time);
    expect(app.state().today).toBe(dayKey);
    app.logDrink();
    expect(app.inMemory()).toMatchObject([{ dayKey }]);
  });

  test('the chip outlasts midnight, and resets at 04:00', async () => {
    await openAt('2027-01-08T23:00:00Z');
    app.toggleShared();
    await pass(5 * 3600_000 - 1);
    expect(app.state()).toMatchObject({ isNextShared: true });
    await pass(1);
    expect(app.state()).toMatchObject({
      today: '2027-01-09',
      isNextShared: false,
    });
  });

  test('a change of the hour moves today at once, and no drink', async () => {
    await openAt('2027-01-09T01:30:00Z');
    app.logDrink();
    app.saveSettings({ dayEndsAt: 0 });
    await settle();
    expect(app.state().today).toBe('2027-01-09');
    expect(app.onDisk()).toMatchObject([{ dayKey: '2027-01-08' }]);
  });
});
