import { aDrink } from '../../../test/journals';
import { aClock } from '../../../test/rules';
import { preview } from '../../../test/spreadsheets';
import { isAnswered } from './importPlan';

describe('a sheet', () => {
  test('of daily counts gives usual drinks at 21:00 and no price, and says so', () => {
    const { drinks, asked, leftOut, notes } = preview('Date;Drinks\n13.01.2025;3\n14.01.2025;0');
    const usual = { loggedAt: '2025-01-13T21:00:00.000+00:00', volumeMl: 568, abvPct: 5, price: 0 };
    expect(drinks).toMatchObject(Array(3).fill({ ...usual, currency: 'GBP', shared: false }));
    expect([asked, leftOut]).toEqual([[], []]);
    expect(notes).toMatch(/time.* 21:00\..*size.* usual 568 ml\..*ABV.* usual 5%\..*price.* 0\./);
  });

  test('that leaves the order and the unit open waits for both answers', () => {
    const answers = { dateOrder: 'monthFirst', sizeUnit: 'oz' };
    const file = 'Date,Beer,ABV,Volume\n3/4/2025,Amber,5.2,12';
    const { sheet, asked, drinks } = preview(file, { answers });
    expect(asked).toEqual(['dateOrder', 'sizeUnit']);
    expect(isAnswered(sheet, { sizeUnit: 'oz' })).toBe(false);
    expect(isAnswered(sheet, answers)).toBe(true);
    expect(drinks).toMatchObject([
      { dayKey: '2025-03-04', name: 'Amber', abvPct: 5.2, volumeMl: 354.882 },
    ]);
  });

  test("with a night's total shares it out to the penny", () => {
    const { asked, each } = preview('Day,Date,Pints,Spent\nFri,17 Jan 2025,3,£10');
    expect([asked, each('price')]).toEqual([[], [334, 333, 333]]);
  });

  test('of check-ins keeps the small hours with their evening', () => {
    const file = 'beer_name,beer_abv,created_at\nStout,4.2,2025-01-18 01:30:05';
    expect(preview(file, { settings: { dayEndsAt: 4 } }).drinks).toMatchObject([
      { name: 'Stout', abvPct: 4.2, dayKey: '2025-01-17' },
    ]);
  });

  test('with more drinks than a journal holds is refused', () => {
    const file = `Date,Drinks${'\n2025-03-14,50'.repeat(2000)}`;
    expect(preview(file).drinks).toHaveLength(100_000);
    expect(() => preview(file, { drinks: [aDrink('2026-01-01')] })).toThrow(/no room/);
  });
});

describe('a row', () => {
  test('with a count of 2.5 is two drinks and one of half the size and price', () => {
    const { each } = preview('Date,Beers,ml,Price each\n2025-03-14,2.5,500,£5');
    expect(each('volumeMl')).toEqual([500, 500, 250]);
    expect(each('price')).toEqual([500, 500, 250]);
  });

  test.each([
    ['Count,Beer', ',Stout', 1],
    ['Count,Brand', ',Stout', 1],
    ['Count,ml', ',330', 1],
    ['Count,Price', ',5', 1],
    ['Count,Beer', '0,Stout', 0],
    ['Count,Beer', ',none', 0],
    ['Count,Notes', ',Dry day', 0],
    ['Count,ABV', ',5', 0],
    ['Count,Spent', ',£0.00', 0],
    ['Spent,Notes', '0,Dry day', 0],
    ['ABV,Name', ',Stout', 1],
  ])('under %s, "%s" is %d drinks and no fault', (titles, cells, count) => {
    const sound = titles.endsWith('Beer') ? '1,Amber' : '1,1';
    const { drinks, leftOut } = preview(`Date,${titles}\n2025-03-13,${sound}\n2025-03-14,${cells}`);
    expect([drinks.length - 1, leftOut]).toEqual([count, []]);
  });

  test('keeps as much of a long name as fits', () => {
    const { each } = preview(`Date,Beer\n2025-03-14,${'🍺'.repeat(50)}`);
    expect(each('name')).toEqual(['🍺'.repeat(40)]);
  });

  test('that cannot be a drink is counted by cause, with its first line', () => {
    const { drinks, notes } = preview([
      'Date,Drinks,Price',
      '2025-03-14,99,',
      ',1,',
      '2025-03-14,100,',
      ',2,',
      '2025-03-14,a few,',
      '2025-03-14,1,5,50',
      '2027-12-31,,',
    ]);
    expect(drinks).toHaveLength(99);
    expect(notes).toContain(
      [
        '2 rows have no date and are left out, the first on line 3.',
        '1 row has a count over 99 and is left out, on line 4.',
        "1 row has a cell under “Drinks” that can't be read and is left out, on line 6.",
        '1 row has more cells than there are columns and is left out, on line 7. It takes',
      ].join(' '),
    );
  });
});

describe('beside a journal', () => {
  const at = (time) => aDrink('2025-03-14', { loggedAt: `2025-03-14T${time}:20.000+00:00` });

  test("a day gets only what the file has beyond the journal's", () => {
    const { each, notes } = preview('Date,Drinks\n2025-03-14,3\n2025-03-15,1', {
      drinks: [at('18:00'), at('19:00'), aDrink('2025-03-15'), aDrink('2025-03-15')],
    });
    expect(each('dayKey')).toEqual(['2025-03-14']);
    expect(notes).toContain('3 drinks are in your journal already.');
  });

  test('so does a minute, where the file gives times, and equal rows are each a drink', () => {
    const rows = ['', '18:00', '18:00', '18:00', '18:01'].map((time) => `2025-03-14,${time},Stout`);
    const { each } = preview(['Date,Time,Beer', ...rows], { drinks: [at('18:00'), at('22:00')] });
    expect(each('loggedAt').map((time) => time.slice(11, 16))).toEqual(['18:00', '18:00', '18:01']);
  });

  test('a sheet that has grown adds its new rows, wherever they stand', () => {
    const [header, ...rows] = ['Date,Beer,Price', '2025-03-14,Amber,5', '2025-03-14,Porter,6'];
    const { drinks } = preview([header, ...rows]);
    expect(preview([header, ...rows], { drinks }).drinks).toEqual([]);
    const grown = [header, '2025-03-14,Stout,5', '2025-03-14,Amber,7', ...rows];
    expect(preview(grown, { drinks }).drinks).toMatchObject([
      { name: 'Stout', price: 500 },
      { name: 'Amber', price: 700 },
    ]);
  });

  test.each([
    'Date,Beer\n2025-03-14 01:30,Stout',
    'Date,Beer\n2025-03-14T01:30Z,Stout',
    'Date,Time,Beer\n2025-03-14,01:30,Stout',
  ])("%j adds nothing again after a change of zone and of the day's end", (file) => {
    const { drinks } = preview(file);
    const clock = aClock('2027-01-08T20:00:00Z', 'America/Chicago');
    const settings = { dayEndsAt: 4 };
    for (const changes of [{ clock }, { settings }, { clock, settings }]) {
      expect(preview(file, { drinks, ...changes })).toMatchObject({ drinks: [], heldCount: 1 });
    }
  });
});
