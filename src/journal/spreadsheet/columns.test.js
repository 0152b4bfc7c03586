import { preview } from '../../../test/spreadsheets';

function titlesTaken(...lines) {
  const columns = Object.values(preview(lines).sheet.columns).filter(Boolean);
  return Object.fromEntries(columns.map(({ role, title }) => [role, title]));
}

describe.each([
  ['date', '2025-03-14', 'Date|day|created_at|Timestamp|AccountedForDate|Date tasted|Time'],
  ['time', '21:30', 'Time|Time (24h)'],
  ['count', '3', 'Drinks|Beers|Pints|Count|Qty|Quantity|NumberOfDrinks|# of beers|Beer'],
  [
    'size',
    '2',
    'Size|Vol|Volume (ml)|volume_ml|Ounces|Litres|VOLUMEN_L|DrinkSizeInMl|fl. oz|Container size',
  ],
  ['abv', '5.2', 'ABV|abv_pct|beer_abv|Strength|Alcohol%|AlcoholVolumePercentage|Vol. %'],
  ['price', '5.50', 'Price|Cost|Price (£)|PriceForSingleDrink|cost_usd|Price per pint'],
  ['total', '5.50', 'Spent|Total|TotalPrice|Amount (€)'],
  ['currency', 'THB', 'Currency'],
  ['shared', 'yes', 'Shared|Free'],
  ['drink', 'Stout', 'Drink|Beer|beer_name|Drinks'],
  ['kind', 'Stout', 'Drink type|beer_style'],
  ['name', 'Stout', 'Name|Brand'],
  ['note', 'At home', 'Notes'],
])('the %s', (role, cell, titles) => {
  const [others, cells] = role === 'date' ? ['ml', '330'] : ['Date;ABV;ml', '2025-03-14;5;330'];
  test.each(titles.split('|'))('can be under %s, in any case and spacing', (title) => {
    const spaced = title.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ');
    for (const spelling of [title, title.toUpperCase(), title.toLowerCase(), spaced]) {
      expect(titlesTaken(` ${spelling} ;${others}`, `${cell};${cells}`)[role]).toBe(spelling);
    }
  });
});

test.each(
  'Number|#|Beer #|alcohol_ml|ALCOHOL_L|beverage_ml|Total ml|standard_drinks|total_toasts|Gluten free'.split(
    '|',
  ),
)('%s is not taken for anything', (title) => {
  expect(titlesTaken(`${title},Date,Drink`, '1,2025-03-14,Stout')).toEqual({
    date: 'Date',
    drink: 'Drink',
  });
});

test('of several columns that fit, the first whose cells read is taken, and a price before a total', () => {
  expect(
    titlesTaken(
      'Notes,Beer style,Brand,Name,Day,date,full_date,RegisteredDate,Total,Size,Volume,Cost',
      'Good,Dark,Acme,Stout,Fri,March 14,2025-03-14,2025-03-20,11,Large,500,5.50',
    ),
  ).toEqual({ date: 'full_date', size: 'Volume', price: 'Cost', name: 'Name' });
});

test.each([
  ['Date,Drinks,Total|2025-03-13,2,2|2025-03-14,0,2|2025-03-15,1,3', [0, 0, 0]],
  ['Date,Beer,Wine,Total|2025-03-13,2,1,3|2025-03-15,1,,1', [0, 0, 0]],
  ['Date,Drinks,Total|2025-03-13,2,2|2025-03-15,1,5', [100, 100, 500]],
  ['Date,Drinks,Total|2025-03-13,2,£2', [100, 100]],
])('a total of drinks is not money: %s costs %j', (text, prices) => {
  expect(preview(text.split('|')).each('price')).toEqual(prices);
});

test('counts with more words than figures among them are still not names', () => {
  const text = 'Date,Drinks\n2025-03-13,2\n2025-03-14,lots\n2025-03-15,ill';
  expect(preview(text)).toMatchObject({ drinks: [{}, {}], leftOut: [{ count: 2, line: 3 }] });
  expect(preview(text.replace('Drinks', 'Drink')).each('name')).toEqual(['2', 'lots', 'ill']);
});

test('counts that are written loosely are left out, and never taken for names', () => {
  const rows = ['2 pints', '1/2', '½', '3+'].map((count) => `2025-03-14,${count}`);
  const imported = preview(['Date,Beers', ...rows]);
  expect(imported.each('name')).toEqual([undefined, undefined]);
  expect(imported.leftOut).toMatchObject([{ count: 3, line: 3 }]);
});

test('one beer that is called by a number does not make counts of the rest', () => {
  const names = ['IPA', 'Stout', 'Lager', '61'];
  expect(
    preview(['Date,Drinks', ...names.map((name) => `2025-03-14,${name}`)]).each('name'),
  ).toEqual(names);
});

test('the notes say which column was taken for what, and which could not be read', () => {
  expect(preview(['Date,Pub,Pints,Size', '2025-03-14,The Bell,2,Large']).notes).toContain(
    'It takes “Date” for the date and “Pints” for the count. Nothing under “Size” can be read. “Pub” is not used.',
  );
});

test('a mood diary is refused, with the columns that it has and those that it needs', () => {
  expect(() => preview(['date,time,mood,note', '2025-03-14,21:00,good,Two beers'])).toThrow(
    'That file has no column of drinks. It has “date”, “time”, “mood” and “note”. It needs Date, and one of Count, Size, ABV, Price or Drink.',
  );
});

test.each([
  ["a habit tracker's numbers", 'Date,Run,No alcohol,Drink water,|2025-03-14,2,0,2,', 'drinks'],
  ["a habit tracker's ticks", 'Date,Run,Drink|2025-03-14,✓,✓|2025-03-15,x,no', 'drinks'],
  ['a sheet of rough counts', 'Date,Drinks|2025-03-14,2-3|2025-03-15,4-5', 'drinks'],
  ['a list of people', 'Date,Name,Notes|2025-03-14,Reception,Rang back', 'drinks'],
  ['a weekly summary', 'Week,Commencing,Drinks|2025-W11,2025-03-10,12', 'dates'],
  ['a summary between dates', 'Start date,End date,Drinks|2025-03-10,2025-03-16,12', 'dates'],
  ['a monthly summary', 'Date,Drinks|March 2025,40|2025-04,31', 'dates'],
  ['a list of beers', 'Beer,ABV,Ounces|Stout,4.2,16', 'dates'],
  ['a table with no header', '2025-03-14,3|2025-03-15,2', 'dates'],
])('%s is refused', (_, text, lacking) => {
  expect(() => preview(text.split('|'))).toThrow(`no column of ${lacking}`);
});
