// Volume and alcohol. Volumes are stored in millilitres; sums are exact and rounded once.
import { Big } from 'big.js';
import { divideRounded, sumOf } from '../decimal';
import { REGIONS } from '../settings/regions';

const UNITS = { ml: { ml: 1, decimals: 0 }, oz: { ml: 29.5735, decimals: 1 } };
const ETHANOL_GRAMS_PER_ML = 0.789;

/** A volume as it is shown: whole millilitres, or ounces to one decimal. */
export const volumeIn = (ml, unit) => divideRounded(ml, UNITS[unit].ml, UNITS[unit].decimals);

export const toMillilitres = (amount, unit) => Big(amount).times(UNITS[unit].ml).toNumber();

export const totalMl = (drinks) => sumOf(drinks, (drink) => drink.volumeMl);

/** Units or the region's standard drinks, to one decimal. */
export function alcoholIn(drinks, { alcoholMeasure, region }) {
  const ethanolMl = sumOf(drinks, (drink) => Big(drink.volumeMl).times(drink.abvPct)).times(0.01);
  return alcoholMeasure === 'units'
    ? divideRounded(ethanolMl, 10, 1)
    : divideRounded(ethanolMl.times(ETHANOL_GRAMS_PER_ML), REGIONS[region].gramsPerStandard, 1);
}
