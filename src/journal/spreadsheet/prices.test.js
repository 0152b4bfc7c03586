import { german, preview, previewColumn } from '../../../test/spreadsheets';

const paid = ({ drinks }) => drinks.map(({ price, currency }) => `${price} ${currency}`).join(', ');

test.each([
  [
    'Price',
    ['£5.50', '4,20 €', '120 baht', 'usd 7', 'AU$9'],
    '550 GBP, 420 EUR, 12000 THB, 700 USD, 900 AUD',
  ],
  ['Price', ['C$7', '$7 CAD', 'Rp. 50,000'], '700 CAD, 700 CAD, 5000000 IDR'],
  ['Price (€)', ['4', '£5', '3,-'], '400 EUR, 500 GBP, 300 EUR'],
  ['cost_jpy', ['600.0', '1,200'], '600 JPY, 1200 JPY'],
  [
    'Price\tCurrency',
    ['1.250\tKWD', '$7\tnzd', '5\t€', '\tTHB'],
    '1250 KWD, 700 NZD, 500 EUR, 0 THB',
  ],
  ['Price (£)', ['16.499999999999996', '£ -', ''], '1650 GBP, 0 GBP, 0 GBP'],
  ['Price', ['0.00'], '0 GBP'],
])('under %j, %j are %s with no question', (title, cells, prices) => {
  const imported = previewColumn(title, cells);
  expect([imported.asked, paid(imported)]).toEqual([[], prices]);
});

test.each([
  ['GBP', '5.50', ['currency'], '550 GBP'],
  ['EUR', '3,20 ?', ['currency'], '320 EUR'],
  ['GBP', '$7', ['currency'], '700 USD'],
  ['CAD', '$7', [], '700 CAD'],
  ['USD', '£5', [], '500 GBP'],
])('logging in %s, a price of %s asks %j and starts as %s', (logCurrency, cell, asked, price) => {
  const imported = previewColumn('Price', [cell], { settings: { logCurrency } });
  expect([imported.asked, paid(imported)]).toEqual([asked, price]);
});

test("a sign that fits no currency in use, nor a region's, is not guessed at", () => {
  expect(previewColumn('Price', ['¥650'])).toMatchObject({ asked: ['currency'], drinks: [] });
  expect(paid(previewColumn('Price', ['¥650'], { answers: { currency: 'JPY' } }))).toBe('650 JPY');
});

test('the answer is the currency of the prices that name none, and never of one that names another', () => {
  const imported = previewColumn('Price', ['650', '€4', '$7', '50k'], {
    answers: { currency: 'JPY' },
  });
  expect(paid(imported)).toBe('650 JPY, 400 EUR');
  expect(imported.leftOut).toEqual([
    { cause: 'a price whose currency is unclear', count: 2, line: 4 },
  ]);
});

test('50.000 dong is fifty thousand on a German phone, and never fifty', () => {
  expect(paid(previewColumn('Price (VND)', ['50.000'], { format: german }))).toBe('50000 VND');
  expect(previewColumn('Price (VND)', ['50.000']).leftOut).toHaveLength(1);
});

test.each(['5.555', '600.5 JPY', '-5', '(5.50)', '5 or 6', '#REF!', '1000000.01'])(
  'a price of %s leaves its row out',
  (cell) => {
    expect(previewColumn('Price', ['5', cell])).toMatchObject({
      drinks: [{ price: 500 }],
      leftOut: [{ cause: expect.stringMatching(/price/i), line: 3 }],
    });
  },
);

test('a shared drink costs nothing', () => {
  const { each } = previewColumn('Price\tFree', ['5\tTRUE', '5\tx', '5\tno', '5\t', 'Free\t']);
  expect(each('shared')).toEqual([true, true, false, false, true]);
  expect(each('price')).toEqual([0, 0, 500, 500, 0]);
});

test.each([
  ['Qty\tPrice', '3\t£6', 'each', ['priceFor'], [600, 600, 600]],
  ['Qty\tPrice', '3\t£6', 'row', ['priceFor'], [200, 200, 200]],
  ['Qty\tPrice', '1\t£6', undefined, [], [600]],
  ['Qty\tPrice each', '2\t£6', undefined, [], [600, 600]],
  ['Qty\tPrice\tTotal', '2\t£6\t£12', undefined, [], [600, 600]],
  ['Qty\tUnit price', '2.5\t£5.55', undefined, [], [555, 555, 278]],
  ['Qty\tSpent', '2.5\t£10.01', undefined, [], [401, 400, 200]],
  ['Qty\tSpent', '0.5\t£3', undefined, [], [300]],
])('under %j, %j answered %s asks %j and costs %j', (titles, cells, priceFor, asked, prices) => {
  const imported = previewColumn(titles, [cells], { answers: { priceFor } });
  expect([imported.asked, imported.each('price')]).toEqual([asked, prices]);
});

test('a total settles that a price is for each drink only if it is their sum', () => {
  const rows = [
    'Date,Drinks,Cost,Total',
    '2025-03-14,2,£11.00,£11.00',
    '2025-03-15,3,£16.50,£27.50',
  ];
  expect(preview(rows).asked).toEqual(['priceFor']);
});

test("a row with no price of its own shares out its total, in the file's currency", () => {
  const rows = ['Date,Qty,Price,Total', '2025-03-14,1,4,4', '2025-03-15,2,,11.01', ',3,4,15.01'];
  const imported = preview(rows, { answers: { currency: 'EUR' } });
  expect(paid(imported)).toBe('400 EUR, 551 EUR, 550 EUR');
  expect(imported.notes).toContain("“Total” for the row's total");
});

test('a running total of drinks is no money, beside a spend or above a footer', () => {
  const rows = ['2025-03-14,2,2,£9', '2025-03-15,1,3,£5'];
  expect(preview(['Date,Drinks,Total,Spent', ...rows]).each('price')).toEqual([450, 450, 500]);
  expect(preview(['Date,Drinks,Total,Tip', ...rows, 'Total,3,,']).each('price')).toEqual([0, 0, 0]);
});

test('the notes say when a shared mark drops a price', () => {
  const { notes } = preview([
    'Date,Drinks,Shared,Spent',
    '2025-03-14,4,1,£16.50',
    '2025-03-15,1,1,0',
  ]);
  expect(notes).toContain('4 drinks are marked shared, so the price given is not kept.');
});
