import { aDrink, SHARED } from '../../../test/journals';
import { aClock, aJournal, british, fillIn, submit } from '../../../test/rules';
import { addDrinkForm, editDrinkForm, quickDrinkForm } from './drinkForms';
import { sizeValues } from './fields';

const phone = { clock: aClock('2027-01-08T18:10:20Z'), format: british };
const adding = (dayKey) => addDrinkForm(aJournal(), { dayKey, ...phone });
const editing = (drink) => editDrinkForm(aJournal(), { drink, ...phone });

describe('a size in ounces', () => {
  const journal = aJournal({ settings: { volumeUnit: 'oz', defaultVolumeMl: 570 } });
  const form = quickDrinkForm(journal, { shared: false, ...phone });

  test('keeps its millilitres when it is not edited', () => {
    expect(form.defaultValues.size).toBe('19.3');
    expect(submit(form).result.volumeMl).toBe(570);
  });

  test('is converted exactly when it is', () => {
    expect(submit(form, { size: '12' }).result.volumeMl).toBe(354.882);
  });

  test('keeps the millilitres of a common size that is chosen', () => {
    expect(submit(form, sizeValues(330, 'oz', british)).result.volumeMl).toBe(330);
  });
});

test('a new drink is at 21:00 on a past day, and now on today', () => {
  expect(adding('2027-01-07').defaultValues.time).toBe('21:00');
  expect(submit(adding('2027-01-08')).result.loggedAt).toBe('2027-01-08T18:10:00.000+00:00');
});

test('at 18:10, 18:11 today is refused, and so is any time tomorrow', () => {
  expect(submit(adding('2027-01-08'), { time: '18:11' }).errors.time).toMatch(/future/);
  expect(submit(adding('2027-01-09'), { time: '00:00' }).errors.time).toMatch(/future/);
});

test.each([
  ["its own day's offset", '2026-07-01', '21:00', '2026-07-01T21:00:00.000+01:00'],
  ['a skipped time forward', '2026-03-29', '01:30', '2026-03-29T02:30:00.000+01:00'],
  ['a repeated time first', '2026-10-25', '01:30', '2026-10-25T01:30:00.000+01:00'],
  ['the new offset after a change', '2026-10-25', '02:00', '2026-10-25T02:00:00.000+00:00'],
])('a new drink takes %s', (_, dayKey, time, loggedAt) => {
  expect(submit(adding(dayKey), { time }).result).toMatchObject({ dayKey, loggedAt });
});

test('an edit shows the wall time where the drink was had, and keeps that offset', () => {
  const form = editing(aDrink('2026-10-10', { loggedAt: '2026-10-10T00:30:15.000+07:00' }));
  expect(form.defaultValues.time).toBe('00:30');
  expect(submit(form).result.loggedAt).toBe('2026-10-10T00:30:15.000+07:00');
  expect(submit(form, { time: '2215' }).result.loggedAt).toBe('2026-10-10T22:15:00.000+07:00');
});

test('an edit checks for the future only if the time was changed', () => {
  const form = editing(aDrink('2027-01-09'));
  expect(submit(form, { price: '6' }).result.price).toBe(600);
  expect(submit(form, { time: '12:01' }).errors.time).toMatch(/future/);
});

test('a shared drink is free whatever its price field holds, and unshares to the usual price', () => {
  expect(submit(adding('2027-01-07'), { shared: true, price: '' }).result).toMatchObject(SHARED);
  expect(submit(editing(aDrink('2027-01-07', SHARED)), { shared: false }).result.price).toBe(550);
});

test('a restored ABV with three decimals survives an edit of the price', () => {
  const form = editing(aDrink('2027-01-07', { abvPct: 4.125 }));
  expect(submit(form, { price: '6' }).result).toMatchObject({ abvPct: 4.125, price: 600 });
});

test('each bad field gets its own message', () => {
  const { errors } = submit(adding('2027-01-07'), { price: 'x', size: '0', abv: '41', time: '' });
  expect(Object.keys(errors).sort()).toEqual(['abv', 'price', 'size', 'time']);
});

test('the present instant is not in the future', () => {
  const clock = aClock('2027-01-08T18:10:00Z');
  const form = addDrinkForm(aJournal(), { ...phone, dayKey: '2027-01-08', clock });
  expect(submit(form)).toMatchObject({ result: { loggedAt: '2027-01-08T18:10:00.000+00:00' } });
});

describe('the price after a change of currency', () => {
  const [THB, GBP, EUR] = ['THB', 'GBP', 'EUR'].map((currency) => ({ currency }));

  test.each([
    [720, [THB, { price: '150' }, GBP], '7.20'],
    [720, [THB, { price: '150' }, GBP, THB], '150'],
    [550, [{ price: '120' }, THB], '120'],
    [550, [{ price: '120' }, THB, GBP], '5.50'],
    [550, [{ price: '120' }, THB, EUR], ''],
    [550, [{ price: '5.50' }, EUR], '5.50'],
    [550, [THB, GBP, { price: '120' }, THB], '120'],
    [550, [{ price: '' }, THB, GBP], '5.50'],
    [550, [THB], ''],
  ])('from %d pence, after %j, is "%s"', (price, steps, text) => {
    expect(fillIn(editing(aDrink('2027-01-07', { price })), ...steps).price).toBe(text);
  });
});

test.each([
  ['1', 1],
  ['20', 20],
  ['0', undefined],
  ['21', undefined],
  ['2.5', undefined],
])('a count of %s adds %s', (count, value) => {
  const { result, errors } = submit(adding('2027-01-07'), { count });
  expect([result?.count, Boolean(errors?.count)]).toEqual([value, !value]);
});

test('a tap at 00:10 on Saturday can become 23:50 on Friday, and a step keeps its wall time', () => {
  const form = editing(aDrink('2027-01-02', { loggedAt: '2027-01-02T00:10:31.000+07:00' }));
  const friday = { dayKey: '2027-01-01' };
  expect(submit(form, friday, { time: '23:50' }).result).toMatchObject({
    ...friday,
    loggedAt: '2027-01-01T23:50:00.000+07:00',
  });
  expect(submit(form, friday).result.loggedAt).toBe('2027-01-01T00:10:00.000+07:00');
});

test('a step onto today is refused if its time has not come', () => {
  const form = editing(aDrink('2027-01-07', { loggedAt: '2027-01-07T21:00:00Z' }));
  expect(submit(form, { dayKey: '2027-01-08' }).errors.time).toMatch(/future/);
});

describe('when the day ends at 04:00', () => {
  const FRIDAY = '2027-01-08';
  const journal = aJournal({ settings: { dayEndsAt: 4 } });
  const late = { clock: aClock('2027-01-09T02:15:00Z'), format: british };
  const editedTo = (time, drink, held = journal) =>
    submit(editDrinkForm(held, { drink, ...late }), { time }).result;

  test('Friday is still today, and 01:30 added to it is on the 9th', () => {
    const form = addDrinkForm(journal, { dayKey: FRIDAY, ...late });
    expect(form.defaultValues.time).toBe('02:15');
    expect(submit(form, { time: '01:30' }).result).toMatchObject({
      dayKey: FRIDAY,
      loggedAt: '2027-01-09T01:30:00.000+00:00',
    });
    expect(submit(form, { time: '04:00' }).result.loggedAt).toMatch('2027-01-08T04:00');
    expect(submit(form, { time: '03:00' }).errors.time).toMatch(/future/);
  });

  test('an evening time edited to a small hour is the next morning, and back again', () => {
    expect(editedTo('01:00', aDrink(FRIDAY)).loggedAt).toMatch('2027-01-09T01:00');
    expect(
      editedTo('23:00', aDrink(FRIDAY, { loggedAt: '2027-01-09T01:30:00Z' })).loggedAt,
    ).toMatch('2027-01-08T23:00');
  });

  test('one small hour edited to another keeps its date, whatever the hour is now', () => {
    const [morning, night] = ['08', '09'].map((date) =>
      aDrink(FRIDAY, { loggedAt: `2027-01-${date}T01:30:00Z` }),
    );
    expect(editedTo('02:00', morning).loggedAt).toMatch('2027-01-08T02:00');
    expect(editedTo('02:00', night, aJournal()).loggedAt).toMatch('2027-01-09T02:00');
  });
});
