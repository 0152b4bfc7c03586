// Volume and alcohol. Volumes are stored in millilitres; sums are exact and rounded once.
import { Big } from 'big.js';
import { divideRounded, sumOf } from '../decimal';
import { REGIONS } from '../settings/regions';

const UNITS = { ml: { ml: 1, decimals: 0 }, oz: { ml: 29.5735, decimals: 1 } };
const ETHANOL_GRAMS_PER_ML = 0.789;
const ETHANOL_ML_PER_UNIT = 10;

/** A volume as it is shown: whole millilitres, or ounces to one decimal. */
export const volumeIn = (ml, unit) => divideRounded(ml, UNITS[unit].ml, UNITS[unit].decimals);

export const toMillilitres = (amount, unit) => Big(amount).times(UNITS[unit].ml).toNumber();

/** The exact volume of some drinks, and of the pure alcohol in them. */
export function measuresOf(drinks) {
  // Decimal arithmetic is slow, and a year holds only a few kinds of drink.
  const counts = new Map();
  for (const { volumeMl, abvPct } of drinks) {
    if (!counts.has(volumeMl)) counts.set(volumeMl, new Map());
    const byAbv = counts.get(volumeMl);
    byAbv.set(abvPct, (byAbv.get(abvPct) ?? 0) + 1);
  }
  const kinds = [...counts].flatMap(([volumeMl, byAbv]) =>
    [...byAbv].map(([abvPct, count]) => ({ ml: Big(volumeMl).times(count), abvPct })),
  );
  return {
    volumeMl: sumOf(kinds, ({ ml }) => ml),
    ethanolMl: sumOf(kinds, ({ ml, abvPct }) => ml.times(abvPct)).times(0.01),
  };
}

/** Pure alcohol as units or the region's standard drinks, divided by `divisor` and then rounded. */
export function alcoholIn(
  { ethanolMl },
  { alcoholMeasure, region },
  { divisor = 1, places = 1 } = {},
) {
  const [amount, perMeasure] =
    alcoholMeasure === 'units'
      ? [ethanolMl, ETHANOL_ML_PER_UNIT]
      : [ethanolMl.times(ETHANOL_GRAMS_PER_ML), REGIONS[region].gramsPerStandard];
  return divideRounded(amount, Big(perMeasure).times(divisor), places);
}
