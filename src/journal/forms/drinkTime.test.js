import * as fc from 'fast-check';
import { aDrink } from '../../../test/journals';
import { aClock, aJournal, american, british, fillIn, submit } from '../../../test/rules';
import { addDays } from '../time/calendar';
import { dayOf } from '../time/dayEnd';
import { addDrinkForm, editDrinkForm } from './drinkForms';
import { plainTwelveHour, timeValues, withOtherHalf } from './drinkTime';

const [THURSDAY, FRIDAY, SATURDAY] = ['2027-01-07', '2027-01-08', '2027-01-09'];

function phoneAt(now, { dayEndsAt = 0, format = british, zone } = {}) {
  const journal = aJournal({ settings: { dayEndsAt } });
  const phone = { clock: aClock(now, zone), format };
  return {
    adding: (dayKey) => addDrinkForm(journal, { dayKey, ...phone }),
    editing: (loggedAt, dayKey = loggedAt.slice(0, 10)) =>
      editDrinkForm(journal, { drink: aDrink(dayKey, { loggedAt }), ...phone }),
  };
}

describe('at 18:10 on Friday', () => {
  const { adding, editing } = phoneAt(`${FRIDAY}T18:10:00Z`);

  test('a new drink is at 21:00 on a past day, and now on today', () => {
    expect(adding(THURSDAY).defaultValues.time).toBe('21:00');
    expect(submit(adding(FRIDAY)).result.loggedAt).toBe('2027-01-08T18:10:00.000+00:00');
  });

  test('18:11 today is refused, and so is any time tomorrow', () => {
    expect(submit(adding(FRIDAY), { time: '18:11' }).errors.time).toBe(
      'That time is in the future.',
    );
    expect(submit(adding(SATURDAY), { time: '00:00' }).errors.time).toMatch(/future/);
  });

  test.each([
    ["its own day's offset", '2026-07-01', '21:00', '2026-07-01T21:00:00.000+01:00'],
    ['a skipped time forward', '2026-03-29', '01:30', '2026-03-29T02:30:00.000+01:00'],
    ['a repeated time first', '2026-10-25', '01:30', '2026-10-25T01:30:00.000+01:00'],
    ['the new offset after a change', '2026-10-25', '02:00', '2026-10-25T02:00:00.000+00:00'],
    ['9:30 as the morning', THURSDAY, '9:30', '2027-01-07T09:30:00.000+00:00'],
  ])('a new drink takes %s', (_, dayKey, time, loggedAt) => {
    expect(submit(adding(dayKey), { time }).result).toMatchObject({ dayKey, loggedAt });
  });

  test('an edit shows the wall time where the drink was had, and keeps that offset', () => {
    const form = editing('2026-10-10T00:30:15.000+07:00');
    expect(form.defaultValues.time).toBe('00:30');
    expect(submit(form, { time: '2215' }).result).toEqual({
      loggedAt: '2026-10-10T22:15:00.000+07:00',
    });
  });

  test('an edit checks for the future only if the time or the day was changed', () => {
    const form = editing(`${SATURDAY}T12:00:00Z`);
    expect(submit(form, { price: '6' }).result).toEqual({ price: 600 });
    expect(submit(form, { time: '12:01' }).errors.time).toMatch(/future/);
    expect(submit(editing(`${THURSDAY}T21:00:00Z`), { dayKey: FRIDAY }).errors.time).toMatch(
      /future/,
    );
  });

  test("a drink in New York can't be later than it is there", () => {
    const form = editing(`${FRIDAY}T00:30:00.000-05:00`);
    expect(submit(form, { time: '13:11' }).errors.time).toMatch(/future/);
  });
});

describe('on a 12-hour phone', () => {
  const { adding, editing } = phoneAt(`${FRIDAY}T18:10:00Z`, { format: american });
  const typed = (texts) => texts.map((time) => ({ time }));

  test.each([
    ['21:20', ['9:50'], '21:50'],
    ['09:20', ['9:50'], '09:50'],
    ['21:20', ['12:05'], '12:05'],
    ['00:20', ['12:05'], '00:05'],
    ['21:20', ['9:50 am'], '09:50'],
    ['21:20', ['09:50'], '09:50'],
    ['21:20', ['0:50'], '00:50'],
    ['09:20', ['2150'], '21:50'],
    ['09:20', ['21'], '21:00'],
    ['09:20', ['21:50', '', '9:55'], '21:55'],
    ['01:00', ['1', '13', '130'], '01:30'],
    ['09:20', ['21:30', '9:30'], '21:30'],
    ['22:30', ['0:30', ':30', '9:30'], '21:30'],
    ['22:30', ['109:30', '09:30', '9:30'], '21:30'],
    ['01:30', ['21:30', '2:30'], '02:30'],
    ['01:30', ['13:30', '3:30'], '03:30'],
    ['01:30', ['21:30', '9', '9:5', '9:55'], '21:55'],
  ])('over %s, typing %j stores %s, and the control agrees', (opened, texts, time) => {
    const form = editing(`${THURSDAY}T${opened}:00Z`);
    expect(submit(form, ...typed(texts)).result.loggedAt).toBe(`${THURSDAY}T${time}:00.000Z`);
    expect(plainTwelveHour(fillIn(form, ...typed(texts))).half).toBe(time < '12' ? 'am' : 'pm');
  });

  test('5:30 in Add is 17:30', () => {
    expect(adding(THURSDAY).defaultValues).toMatchObject({ time: '9:00', half: 'pm' });
    expect(submit(adding(THURSDAY), { time: '5:30' }).result.loggedAt).toMatch('T17:30');
  });

  test.each([
    ['9:30', '9:30'],
    ['21:30', '9:30'],
    ['9:30 pm', '9:30'],
    ['', ''],
  ])('the control turns "%s" beside pm into "%s" beside am', (text, time) => {
    expect(withOtherHalf({ time: text, half: 'pm' })).toEqual({ time, half: 'am' });
  });
});

describe.each([0, 4])('with the day ending at %d, a drink at 00:10 on Saturday', (dayEndsAt) => {
  const { editing } = phoneAt(`${SATURDAY}T12:00:00Z`, { dayEndsAt });
  const loggedAt = `${SATURDAY}T00:10:31.000+00:00`;

  test('keeps its very moment when it is stepped to Friday, and back', () => {
    expect(submit(editing(loggedAt), { dayKey: FRIDAY }).result).toEqual({ dayKey: FRIDAY });
    expect(submit(editing(loggedAt, FRIDAY), { dayKey: SATURDAY }).result).toEqual({
      dayKey: SATURDAY,
    });
  });

  test('can be retyped as 23:50 on Friday', () => {
    expect(submit(editing(loggedAt), { dayKey: FRIDAY }, { time: '23:50' }).result).toEqual({
      dayKey: FRIDAY,
      loggedAt: `${FRIDAY}T23:50:00.000+00:00`,
    });
  });

  test('keeps its wall time when it is stepped further', () => {
    expect(submit(editing(loggedAt), { dayKey: THURSDAY }).result.loggedAt).toBe(
      `${dayEndsAt ? FRIDAY : THURSDAY}T00:10:00.000+00:00`,
    );
  });

  test.each([FRIDAY, SATURDAY])('keeps its date on %s when it becomes 02:00', (dayKey) => {
    expect(submit(editing(loggedAt, dayKey), { time: '02:00' }).result).toEqual({
      loggedAt: `${SATURDAY}T02:00:00.000+00:00`,
    });
  });
});

describe("when London's clocks change", () => {
  const spring = phoneAt('2027-03-28T20:10:00+01:00');

  test("at 20:10 on 28 March, yesterday's 19:40 can move to today", () => {
    const form = spring.editing('2027-03-27T19:40:00.000+00:00');
    expect(submit(form, { dayKey: '2027-03-28' }).result.loggedAt).toBe(
      '2027-03-28T19:40:00.000+01:00',
    );
  });

  test('and so can a drink from before the change that morning', () => {
    const form = spring.editing('2027-03-28T00:30:00.000+00:00');
    expect(submit(form, { time: '19:40' }).result.loggedAt).toBe('2027-03-28T19:40:00.000+01:00');
  });

  test("at 19:00 on 31 October, yesterday's 19:40 cannot", () => {
    const form = phoneAt('2027-10-31T19:00:00Z').editing('2027-10-30T19:40:00.000+01:00');
    expect(submit(form, { dayKey: '2027-10-31' }).errors.time).toMatch(/future/);
  });
});

describe('when the day ends at 04:00', () => {
  const { adding, editing } = phoneAt(`${SATURDAY}T02:15:00Z`, { dayEndsAt: 4 });

  test('Friday is still today, and 01:30 added to it is on the 9th', () => {
    const form = adding(FRIDAY);
    expect(form.defaultValues.time).toBe('02:15');
    expect(submit(form, { time: '01:30' }).result).toMatchObject({
      dayKey: FRIDAY,
      loggedAt: '2027-01-09T01:30:00.000+00:00',
    });
    expect(submit(form, { time: '04:00' }).result.loggedAt).toMatch('2027-01-08T04:00');
    expect(submit(form, { time: '03:00' }).errors.time).toMatch(/future/);
  });

  test('an evening time edited to a small hour is the next morning, and back again', () => {
    const [evening, night] = [`${FRIDAY}T23:00:00.000+00:00`, `${SATURDAY}T01:00:00.000+00:00`];
    expect(submit(editing(evening), { time: '01:00' }).result.loggedAt).toBe(night);
    expect(submit(editing(night, FRIDAY), { time: '23:00' }).result.loggedAt).toBe(evening);
  });

  test("on Saturday afternoon, the refusal of 01:30 says where last night's is", () => {
    const form = phoneAt(`${SATURDAY}T14:00:00Z`, { dayEndsAt: 4 }).adding(SATURDAY);
    expect(submit(form, { time: '01:30' }).errors.time).toBe(
      "That is tonight, in the future. Last night's 01:30 is on Friday 8 January.",
    );
  });
});

describe('in any zone, around its clock changes, on either clock and at any end of the day', () => {
  const [MINUTE, HOUR] = [60_000, 3_600_000];
  const CHANGES = [
    ['Europe/London', '2027-03-28T01:00Z', '2027-10-31T01:00Z'],
    ['America/New_York', '2027-03-14T07:00Z', '2027-11-07T06:00Z'],
    ['America/Santiago', '2027-09-05T04:00Z', '2027-04-04T03:00Z'],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z', '2027-04-03T15:00Z'],
    ['Asia/Kathmandu', '2027-12-31T18:15Z'],
  ].flatMap(([zone, ...instants]) => instants.map((instant) => [zone, Date.parse(instant)]));

  const minutes = (min, max) => fc.noBias(fc.integer({ min, max }));
  const nearOrFar = fc.oneof(minutes(0, 90), minutes(0, 2880));
  const evenings = fc
    .record({
      change: fc.constantFrom(...CHANGES),
      since: fc.oneof(minutes(-60, 180), minutes(-720, 2160)),
      drinkAgo: nearOrFar,
      meantAgo: nearOrFar,
      dayEndsAt: minutes(0, 6),
      isAmerican: fc.boolean(),
    })
    .map(({ change: [zone, changedAt], since, drinkAgo, meantAgo, dayEndsAt, isAmerican }) => {
      const now = changedAt + since * MINUTE + 20_000;
      const format = isAmerican ? american : british;
      const [own, meant] = [drinkAgo, meantAgo].map((ago) => {
        const loggedAt = aClock(new Date(now - ago * MINUTE).toISOString(), zone).now();
        return { loggedAt, dayKey: dayOf(loggedAt, dayEndsAt), time: loggedAt.slice(11, 16) };
      });
      const phone = phoneAt(new Date(now).toISOString(), { dayEndsAt, format, zone });
      const typed = { dayKey: meant.dayKey, ...timeValues(meant.time, format) };
      return { now, own, meant, typed, ...phone };
    });
  const check = (predicate) =>
    fc.assert(fc.property(evenings, predicate), { seed: 15, numRuns: 600 });

  test('an unedited save changes nothing', () => {
    check(({ own, editing }) => {
      expect(submit(editing(own.loggedAt, own.dayKey))).toEqual({ result: {} });
    });
  });

  test('a past time that is added is stored as it was shown, on its own date', () => {
    check(({ meant, typed, adding }) => {
      const { result } = submit(adding(meant.dayKey), typed);
      expect(result).toMatchObject({
        dayKey: meant.dayKey,
        loggedAt: expect.stringContaining(meant.loggedAt.slice(0, 16)),
      });
    });
  });

  test('an edit to a past time is never refused, and is stored as it was shown', () => {
    check(({ now, own, meant, typed, editing }) => {
      const { result, errors } = submit(editing(own.loggedAt, own.dayKey), typed);
      const ownDate = own.loggedAt.slice(0, 10);
      // A small hour stepped back to the evening before is still that night, which may not be over.
      const staysInItsNight =
        own.time < '06' &&
        meant.time < '06' &&
        [0, 1].some((days) => addDays(meant.dayKey, days) === ownDate);
      const date = staysInItsNight ? ownDate : meant.loggedAt.slice(0, 10);
      fc.pre(date <= meant.loggedAt);

      expect(errors).toBeUndefined();
      const { dayKey, loggedAt } = { ...own, ...result };
      expect([dayKey, loggedAt.slice(0, 16)]).toEqual([meant.dayKey, `${date}T${meant.time}`]);
      expect(Date.parse(loggedAt)).toBeLessThanOrEqual(now);
      expect(Date.parse(loggedAt)).toBeLessThanOrEqual(Date.parse(meant.loggedAt) + HOUR);
    });
  });
});
