import { aDrink, SHARED } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { latestOf } from './drinks';
import { drinkForAgain, othersLike, recentDrinks } from './repeats';

const TODAY = '2027-01-08';
const STOUT = { name: 'Stout', price: 680, abvPct: 4.2 };
const BAHT = { currency: 'THB', price: 12000 };

const on = (day, details) => aDrink(`2027-01-0${day}`, details);
const at = (time, details) =>
  aDrink(TODAY, { loggedAt: `${TODAY}T${time}:00.000+00:00`, ...details });

test('after a flight west, the last drink is the later one and not the one whose time reads later', () => {
  const bangkok = aDrink(TODAY, { loggedAt: `${TODAY}T20:00:00.000+07:00` });
  const london = at('19:00');
  expect([latestOf([bangkok, london]), latestOf([london, bangkok])]).toEqual([london, london]);
});

describe('recent drinks', () => {
  const recent = (drinks, settings) => recentDrinks(aJournal({ drinks, settings }), TODAY);

  test('are the latest, then those had on the most days, so one odd night leaves the regulars', () => {
    const [half, can] = [{ volumeMl: 284 }, { price: 110 }];
    const drinks = [on(1, can), on(2, can), on(3, can), on(4, half), on(5, half)];
    const oddNight = [...Array(5).fill(900), 910, 920].map((price) => on(7, { price }));
    expect(recent([...drinks, ...oddNight])).toEqual([oddNight[6], drinks[2], drinks[4]]);
  });

  test('take the latest of a tie', () => {
    const drinks = [{ price: 620 }, { volumeMl: 284 }, { abvPct: 4 }, STOUT].map((each, day) =>
      on(day + 1, each),
    );
    expect(recent(drinks)).toEqual([drinks[3], drinks[2], drinks[1]]);
  });

  test('after the first, are in the log currency or that of the last paid drink', () => {
    const drinks = [on(1, STOUT), on(2, BAHT), on(3, { ...BAHT, price: 9000 })];
    expect(recent([...drinks, on(4, SHARED)])).toEqual([drinks[2], drinks[1], drinks[0]]);
    expect(recent([...drinks, on(4)])).toEqual([drinks[2], drinks[0]]);
  });

  test('leave out the usual drink and shared ones, but not the usual one with a name', () => {
    const named = on(8, { name: 'The Anchor' });
    expect(recent([on(8), on(8, { ...SHARED, volumeMl: 330 }), named])).toEqual([named]);
  });

  test('are one where they read the same: 355 ml and a typed 12 oz, or Stout and STOUT', () => {
    const drinks = [
      on(1, { ...STOUT, volumeMl: 355 }),
      on(2, { ...STOUT, volumeMl: 354.882, name: 'STOUT' }),
      on(3, { volumeMl: 473.176 }),
    ];
    expect(recent(drinks, { volumeUnit: 'oz', defaultVolumeMl: 473 })).toEqual([drinks[1]]);
  });

  test('are from today and the 89 days before', () => {
    const drinks = ['2026-10-10', '2026-10-11', TODAY, '2027-01-09'].map((day, price) =>
      aDrink(day, { price }),
    );
    expect(recent(drinks)).toEqual([drinks[2], drinks[1]]);
  });
});

describe('Again', () => {
  const again = (drinks, now) => drinkForAgain(aJournal({ drinks }), now.slice(0, 10), now);
  const stout = at('21:00', STOUT);

  test('offers the latest different drink, past usual and shared ones', () => {
    const drinks = [
      stout,
      at('20:00', BAHT),
      at('21:30'),
      at('22:00', { ...SHARED, name: 'Cider' }),
    ];
    expect(again(drinks, `${TODAY}T22:30:00Z`)).toBe(stout);
    expect(again(drinks.slice(2), `${TODAY}T22:30:00Z`)).toBeNull();
  });

  test.each([
    [`${TODAY}T20:59:59Z`, null],
    [`${TODAY}T21:00:00Z`, stout],
    ['2027-01-09T02:59:59Z', stout],
    ['2027-01-09T03:00:00Z', null],
    ['2027-01-09T15:00:00+13:00', stout],
  ])('lasts six hours from 21:00, through midnight and a flight: %s', (now, drink) => {
    expect(again([stout], now)).toBe(drink);
  });
});

test('the others like a drink are those of its day that read the same', () => {
  const round = [at('20:00', STOUT), at('21:00', { ...STOUT, name: 'stout', volumeMl: 568.261 })];
  const unlike = [
    { name: 'Porter' },
    { price: 690 },
    { abvPct: 4.3 },
    { volumeMl: 284 },
    { currency: 'EUR' },
  ];
  const drinks = [...round, on(7, STOUT), ...unlike.map((each) => on(8, { ...STOUT, ...each }))];
  expect(othersLike(round[0], aJournal({ drinks }))).toEqual([round[1]]);
});

test('a shared drink is not like one that cost nothing', () => {
  const drinks = [on(8, SHARED), on(8, { price: 0 }), on(8, SHARED)];
  expect(othersLike(drinks[0], aJournal({ drinks }))).toEqual([drinks[2]]);
});
