import { aDrink, SHARED } from '../../../test/journals';
import { aClock, aJournal, british, fillIn, submit } from '../../../test/rules';
import { editedDrink } from '../drinks/drinks';
import {
  addDrinkForm,
  editDrinkForm,
  quickDrinkForm,
  roundLabel,
  steppedCount,
  valuesOfDrink,
} from './drinkForms';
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

test('a shared drink is free whatever its price field holds, and unshares to the usual price', () => {
  expect(submit(adding('2027-01-07'), { shared: true, price: '' }).result).toMatchObject(SHARED);
  expect(submit(editing(aDrink('2027-01-07', SHARED)), { shared: false }).result.price).toBe(550);
});

test('a restored ABV with three decimals survives an edit of the price', () => {
  const form = editing(aDrink('2027-01-07', { abvPct: 4.125 }));
  expect(submit(form, { price: '6' }).result).toEqual({ price: 600 });
});

test('each bad field gets its own message', () => {
  const { errors } = submit(adding('2027-01-07'), { price: 'x', size: '0', abv: '41', time: '' });
  expect(Object.keys(errors).sort()).toEqual(['abv', 'price', 'size', 'time']);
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

test.each([
  ['1', [null, '2']],
  ['๖', ['5', '7']],
  ['20', ['19', null]],
  ['25', ['20', '20']],
  ['', ['1', '1']],
])('a count of "%s" steps to %j', (text, steps) => {
  expect([-1, 1].map((step) => steppedCount(text, step, british))).toEqual(steps);
});

test.each([
  [{}, null],
  [{ count: '21' }, null],
  [{ count: '6' }, 'Add 6 · £33.00'],
  [{ count: '6', price: '33' }, 'Add 6 · £198.00'],
  [{ count: '6', price: '' }, 'Add 6'],
  [{ count: '2', shared: true }, 'Add 2 · free'],
])('after %j, the label of a round is %s', (changes, label) => {
  const form = adding('2027-01-07');
  expect(roundLabel(form.schema, fillIn(form, changes), british)).toBe(label);
});

test('a recent drink fills the form exactly, and its price does not follow a change of currency', () => {
  const details = {
    name: 'Chang',
    volumeMl: 354.882,
    abvPct: 4.125,
    price: 12000,
    currency: 'THB',
  };
  const recent = valuesOfDrink(details, aJournal().settings, british);
  expect(submit(adding('2027-01-07'), { price: '7' }, recent).result).toMatchObject(details);
  expect(fillIn(adding('2027-01-07'), recent, { currency: 'EUR' }).price).toBe('');
});

describe('a name', () => {
  const FAMILY = '👨‍👩‍👧‍👦';

  test.each([
    ['is trimmed', '  Stout ', 'Stout'],
    ['has spaces for its line breaks', 'The\r\nAnchor\nInn\t2', 'The Anchor Inn 2'],
    ['keeps its punctuation', '"{a}", [b]\\', '"{a}", [b]\\'],
    ['stops at 40 letters', 'a'.repeat(41), 'a'.repeat(40)],
    ['stops at 40 emoji', FAMILY.repeat(41), FAMILY.repeat(40)],
    ['never ends in half a flag', `${'a'.repeat(39)}🇮🇪🇮🇪`, `${'a'.repeat(39)}🇮🇪`],
    ['counts a Thai letter with its marks', 'น้'.repeat(41), 'น้'.repeat(40)],
  ])('%s', (_, text, name) => {
    const form = adding('2027-01-07');
    expect(fillIn(form, { name: text }).name.trimEnd()).toBe(name);
    expect(submit(form, { name: text }).result.name).toBe(name);
  });

  test('can be typed word by word', () => {
    expect(fillIn(adding('2027-01-07'), { name: 'The ' }).name).toBe('The ');
  });

  test('that is emptied leaves no field behind', () => {
    const drink = aDrink('2027-01-07', { name: 'Stout' });
    const { result } = submit(editing(drink), { name: ' ' });
    expect(editedDrink(drink, result)).not.toHaveProperty('name');
  });
});
