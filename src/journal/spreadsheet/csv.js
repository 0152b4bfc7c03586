// The export for a spreadsheet. It holds no free text, so no value needs quoting.
import { inTimeOrder, kindOf, paidFor } from '../drinks/drinks';
import { alcoholIn, measuresOf } from '../drinks/measures';
import { decimalsOf } from '../money/currencies';
import { toMajor } from '../money/minorUnits';
import { wallTime } from '../time/timestamps';

/** A spreadsheet may have saved it again, with quotes or another separator. */
export const isCsvExport = (text) => /^\W*day\W+time\W+volume_ml/i.test(text.slice(0, 100));

function cellsOf(drink, settings) {
  const { volumeMl, abvPct, currency, shared } = drink;
  const alcohol = alcoholIn(measuresOf([drink]), settings, { places: 2 }).toFixed(2);
  const price = toMajor(paidFor(drink), currency).toFixed(decimalsOf(currency));
  return [volumeMl, abvPct, alcohol, price, currency, shared].join();
}

const byKey = (map) => [...map.keys()].sort().map((key) => map.get(key));

export function csvText({ days, settings }) {
  const measure = settings.alcoholMeasure === 'units' ? 'units' : 'standard_drinks';
  // Decimal arithmetic is slow, and most drinks are like another.
  const cells = new Map();
  const lines = byKey(days)
    .flatMap(byKey)
    .flatMap(inTimeOrder)
    .map((drink) => {
      const kind = kindOf(drink);
      if (!cells.has(kind)) cells.set(kind, cellsOf(drink, settings));
      return `${drink.dayKey},${wallTime(drink.loggedAt)},${cells.get(kind)}\n`;
    });
  return `day,time,volume_ml,abv_pct,${measure},price,currency,shared\n${lines.join('')}`;
}
