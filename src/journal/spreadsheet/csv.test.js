import { aDrink, SHARED } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { csvText } from './csv';

const pint = aDrink('2027-01-08', { loggedAt: '2027-01-08T21:40:12.000+00:00' });

test('drinks are listed oldest first, with their wall time and a price in its own decimals', () => {
  const drinks = [
    aDrink('2027-01-08', { ...SHARED, loggedAt: '2027-01-09T00:30:00.000+07:00' }),
    pint,
    aDrink('2026-12-31', { volumeMl: 354.882, abvPct: 4.5, price: 1250, currency: 'KWD' }),
    aDrink('2026-12-01', { volumeMl: 330, price: 650, currency: 'JPY' }),
  ];
  expect(csvText(aJournal({ drinks })).split('\n')).toEqual([
    'day,time,volume_ml,abv_pct,units,price,currency,shared',
    '2026-12-01,12:00,330,5,1.65,650,JPY,false',
    '2026-12-31,12:00,354.882,4.5,1.60,1.250,KWD,false',
    '2027-01-08,21:40,568,5,2.84,5.50,GBP,false',
    '2027-01-08,00:30,568,5,2.84,0.00,GBP,true',
    '',
  ]);
});

test('standard drinks take the place of units where they are the measure', () => {
  const settings = { alcoholMeasure: 'standard', region: 'US' };
  expect(csvText(aJournal({ drinks: [pint], settings }))).toMatch(
    /abv_pct,standard_drinks,.*\n.*,5,1\.60,/,
  );
});
