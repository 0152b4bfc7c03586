import { german, previewColumn } from '../../../test/spreadsheets';

test.each([
  ['Size', ['33 cl', '500ml', '0,5 L', '12 fl. oz'], [330, 500, 500, 354.882]],
  ['Size', ['Pint', 'half pint', '2 pints', 'can'], [568, 284, 1136, 440]],
  ['Size\tml', ['Can\t330'], [330]],
  ['Volume', ['330', '1,000', '354.8821', '25'], [330, 1000, 354.8821, 25]],
  ['Vol', ['0.33', '0.5', '1'], [330, 500, 1000]],
  ['Volume (ml)', ['25', '75 cl'], [25, 750]],
  ['DRINKSIZEINML', ['40'], [40]],
  ['Size (cl)', ['33'], [330]],
  ['Ounces', ['16'], [473.176]],
  ['VOLUMEN_L', ['0.33', '0.0', '', 'n/a'], [330, 568, 568, 568]],
  ['Size', ['0'], [568]],
])('under %s, %j are %j ml with no question', (title, cells, sizes) => {
  const { asked, each } = previewColumn(title, cells);
  expect([asked, each('volumeMl')]).toEqual([[], sizes]);
});

test.each([
  ['ml', 33],
  ['cl', 330],
  ['oz', 975.9255],
])('a bare 33 is asked about, and in %s is %d ml', (sizeUnit, ml) => {
  const { asked, each } = previewColumn('Vol', ['33'], { answers: { sizeUnit } });
  expect([asked, each('volumeMl')]).toEqual([['sizeUnit'], [ml]]);
});

test('a lone mark before three digits goes by the other cells, and then by the phone', () => {
  expect(previewColumn('ml', ['1.000'], { format: german }).each('volumeMl')).toEqual([1000]);
  expect(previewColumn('ml', ['1.000', '330,5']).each('volumeMl')).toEqual([1000, 330.5]);
  expect(previewColumn('ml\tABV', ['1.000\t4,5']).each('volumeMl')).toEqual([1000]);
});

test.each([
  ['ABV', ['4,5 %', '5.25% ABV', '4.1255', '0', ''], [4.5, 5.25, 4.1255, 0, 5]],
  ['AlcoholVolumePercentage', ['0.050', '0.072'], [5, 7.2]],
  ['ABV', ['0.5%', '0.05'], [0.5, 0.05]],
  ['ABV', ['0.5', '4'], [0.5, 4]],
  ['abv_pct', ['0.5', '0.05'], [0.5, 0.05]],
])('under %s, %j are %j per cent', (title, cells, strengths) => {
  expect(previewColumn(title, cells).each('abvPct')).toEqual(strengths);
});

test.each([
  ['ABV', '40', 'an ABV over 20%'],
  ['ABV', 'about 5', "a cell under “ABV” that can't be read"],
  ['ABV', '-5', "a cell under “ABV” that can't be read"],
  ['ml', '5001', 'a size outside 1 to 5,000 ml'],
  ['ml', '2 x 330', "a cell under “ml” that can't be read"],
])('under %s, %s leaves its row out for %s', (title, cell, cause) => {
  expect(previewColumn(title, ['5', cell]).leftOut).toEqual([{ cause, count: 1, line: 3 }]);
});

test("a pint is an imperial one where the region's usual size is a bottle", () => {
  expect(previewColumn('Size', ['pint'], { settings: { region: 'PH' } }).each('volumeMl')).toEqual([
    568,
  ]);
});
