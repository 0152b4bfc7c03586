// Random evenings against a model that knows nothing of queues, chunks or indexes.
import * as fc from 'fast-check';
import { aClock, weekFigures } from '../../test/rules';
import { FRIDAY_EVENING, openStore, pass, withFakeTime } from '../../test/stores';
import { drinksOn } from '../journal/drinks/dayIndex';

withFakeTime();

const HOUR = 3600_000;
const write = fc.record({
  fails: fc.constantFrom(false, false, true),
  delay: fc.constantFrom(0, 0, 70, 900),
});
const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const steps = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: step('tap', { free: fc.boolean(), write }) },
    { weight: 3, arbitrary: step('undo', { write }) },
    { weight: 3, arbitrary: step('wait', { ms: fc.constantFrom(10, 150, 4999, 5000) }) },
    step('restart'),
    step('setClock', { ms: fc.constantFrom(-30 * HOUR, 4 * HOUR, 26 * HOUR) }),
    step('fly', { zone: fc.constantFrom('Europe/London', 'Asia/Bangkok', 'Pacific/Honolulu') }),
  ),
  { maxLength: 30, size: 'max' },
);

const dayIn = (timeZone) => new Date().toLocaleDateString('sv', { timeZone });

function expectedFigures(drinks, today) {
  const back = (days) => new Date(Date.parse(today) - days * 24 * HOUR).toISOString().slice(0, 10);
  const sinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const week = [0, 1, 2, 3, 4, 5, 6].map((index) => back(sinceMonday - index));
  const on = (day) => drinks.filter((drink) => drink.dayKey === day);
  return {
    today: on(today).length,
    count: week.flatMap(on).length,
    spend: 550 * week.flatMap(on).filter((drink) => !drink.shared).length,
    quietDays: week.filter((day) => day < today && on(day).length === 0).length,
  };
}

function shownFigures({ journal, today }) {
  const { count, spend, quietDays } = weekFigures(journal, today);
  return { today: drinksOn(journal.days, today).length, count, spend: spend.minor, quietDays };
}

async function play(evening) {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(FRIDAY_EVENING));
  let app = await openStore(undefined, { clock: aClock() });
  const { storage, clock } = app;
  let drinks = [];
  let lastTap = null;
  const finishWrites = () => pass(30_000);

  const moves = {
    tap({ free, write: plan }) {
      storage.plan('setItem', plan);
      app.enterForeground();
      if (app.state().isNextShared !== free) app.toggleShared();
      app.logDrink();
      const drink = { dayKey: dayIn(clock.zone), shared: free, price: free ? 0 : 550 };
      if (!plan.fails) drinks.push(drink);
      lastTap = { drink, at: Date.now(), waited: 0 };
    },
    undo({ write: plan }) {
      const isInTime = lastTap && lastTap.waited < 5000 && Date.now() - lastTap.at < 5000;
      if (isInTime && drinks.includes(lastTap.drink)) {
        storage.plan('setItem', plan);
        if (!plan.fails) drinks = drinks.filter((drink) => drink !== lastTap.drink);
      }
      lastTap = null;
      app.undo();
    },
    async wait({ ms }) {
      await pass(ms);
      if (lastTap) lastTap.waited += ms;
    },
    async restart() {
      await finishWrites();
      app.stop();
      app = await openStore(undefined, { storage, clock });
      lastTap = null;
    },
    setClock({ ms }) {
      jest.setSystemTime(Date.now() + ms);
      app.enterForeground();
      if (lastTap && Date.now() - lastTap.at >= 5000) lastTap = null;
    },
    fly({ zone }) {
      clock.zone = zone;
    },
  };

  for (const move of evening) await moves[move.kind](move);
  await finishWrites();
  // The app notices a new day or zone within the minute.
  await pass(60_000);

  expect(app.inMemory()).toMatchObject(drinks);
  expect(app.onDisk()).toEqual(app.inMemory());
  expect(shownFigures(app.state())).toEqual(expectedFigures(drinks, dayIn(clock.zone)));
}

test('figures, memory and storage agree with the model after any evening', async () => {
  await fc.assert(fc.asyncProperty(steps, play), { seed: 30, numRuns: 200 });
});
