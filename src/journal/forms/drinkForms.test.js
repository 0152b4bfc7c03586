import { aDrink, FREE } from '../../../test/journals';
import { aClock, aJournal, submit } from '../../../test/rules';
import { sizeValues } from './commonFields';
import { addDrinkForm, editDrinkForm, quickDrinkForm } from './drinkForms';

const phone = { clock: aClock('2027-01-08T18:10:20Z'), decimalMark: '.' };
const adding = (dayKey) => addDrinkForm(aJournal(), { dayKey, ...phone });
const editing = (drink) => editDrinkForm(aJournal(), { drink, ...phone });

describe('a size in ounces', () => {
  const journal = aJournal({ settings: { volumeUnit: 'oz', defaultVolumeMl: 570 } });
  const form = quickDrinkForm(journal, { shared: false, ...phone });

  test('keeps its millilitres when it is not edited', () => {
    expect(form.initial.size).toBe('19.3');
    expect(submit(form).result.volumeMl).toBe(570);
  });

  test('is converted exactly when it is', () => {
    expect(submit(form, { size: '12' }).result.volumeMl).toBe(354.882);
  });

  test('keeps the millilitres of a common size that is chosen', () => {
    expect(submit(form, sizeValues(330, 'oz', '.')).result.volumeMl).toBe(330);
  });
});

test('a new drink is at 21:00 on a past day, and now on today', () => {
  expect(adding('2027-01-07').initial.time).toBe('21:00');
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
  expect(form.initial.time).toBe('00:30');
  expect(submit(form).result.loggedAt).toBe('2026-10-10T00:30:15.000+07:00');
  expect(submit(form, { time: '2215' }).result.loggedAt).toBe('2026-10-10T22:15:00.000+07:00');
});

test('an edit checks for the future only if the time was changed', () => {
  const form = editing(aDrink('2027-01-09'));
  expect(submit(form, { price: '6' }).result.price).toBe(600);
  expect(submit(form, { time: '12:01' }).errors.time).toMatch(/future/);
});

test('a shared drink is free whatever its price field holds, and unshares to the usual price', () => {
  expect(submit(adding('2027-01-07'), { shared: true, price: '' }).result).toMatchObject(FREE);
  expect(submit(editing(aDrink('2027-01-07', FREE)), { shared: false }).result.price).toBe(550);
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
