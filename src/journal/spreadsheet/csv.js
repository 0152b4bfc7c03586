// The export for a spreadsheet, in the separator and decimal mark that the phone's own one expects.
import { unparse } from 'papaparse';
import { inTimeOrder, kindOf, paidFor } from '../drinks/drinks';
import { alcoholIn, measuresOf } from '../drinks/measures';
import { numberText } from '../forms/parseNumber';
import { memoize } from '../memoize';
import { decimalsOf } from '../money/currencies';
import { toMajor } from '../money/minorUnits';
import { wallTime } from '../time/timestamps';
import { escapeFormula } from './cells';

const BYTE_ORDER_MARK = '\uFEFF';

function headerFor({ alcoholMeasure }) {
  const measure = alcoholMeasure === 'units' ? 'units' : 'standard_drinks';
  return `day time volume_ml abv_pct ${measure} price currency shared logged_at name`.split(' ');
}

function figuresOf(drink, settings, decimalMark) {
  const { volumeMl, abvPct, currency, shared } = drink;
  return [
    numberText(volumeMl, decimalMark),
    numberText(abvPct, decimalMark),
    numberText(alcoholIn(measuresOf([drink]), settings, { places: 2 }), decimalMark, 2),
    numberText(toMajor(paidFor(drink), currency), decimalMark, decimalsOf(currency)),
    currency,
    shared,
  ];
}

const byKey = (map) => [...map.keys()].sort().map((key) => map.get(key));

export function csvText({ days, settings }, { decimalMark }) {
  const delimiter = decimalMark === ',' ? ';' : ',';
  const mark = decimalMark === ',' ? ',' : '.';

  // Some spreadsheets split at both separators, so either one puts a name in quotes.
  const nameCell = memoize((name) =>
    unparse([[escapeFormula(name)]], { delimiter, quotes: /[,;]/.test(name) }),
  );

  const figureCells = memoize(
    (drink) => unparse([figuresOf(drink, settings, mark)], { delimiter }),
    kindOf,
  );

  function lineOf(drink) {
    const { dayKey, loggedAt, name = '' } = drink;
    return [dayKey, wallTime(loggedAt), figureCells(drink), loggedAt, nameCell(name)].join(
      delimiter,
    );
  }

  const lines = byKey(days).flatMap(byKey).flatMap(inTimeOrder).map(lineOf);
  return BYTE_ORDER_MARK + [headerFor(settings).join(delimiter), ...lines, ''].join('\n');
}
