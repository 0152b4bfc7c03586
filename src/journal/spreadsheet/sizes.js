// The size and the strength of a row's drinks.
import { toMillilitres, volumeIn } from '../drinks/measures';
import { grouped } from '../format';
import { ABV_PCT, isWithin, VOLUME_ML } from '../limits';
import { COMMON_SIZES } from '../settings/regions';
import { amountWith, BLANK, numberIn, readAmount, UNREADABLE } from './cells';

const UNIT_WORDS = {
  ml: 'ml mls millilitre millilitres milliliter milliliters',
  cl: 'cl centilitre centilitres centiliter centiliters',
  l: 'l ltr litre litres liter liters',
  oz: 'oz floz ounce ounces fluidounces',
};

const HALF_PINT = /^(?:half|½|1\/2)(?:[ -]pint)?$/i;

export const SIZE_UNIT_WORDS = Object.values(UNIT_WORDS).join(' ');

export const BAD_SIZE = {
  fault: `a size outside ${VOLUME_ML.min} to ${grouped(VOLUME_ML.max)} ml`,
};
const TOO_STRONG = { fault: `an ABV over ${ABV_PCT.max}%` };

export const sizeUnitOf = (word) =>
  Object.keys(UNIT_WORDS).find((unit) => UNIT_WORDS[unit].split(' ').includes(word));

/** A reader of sizes, which gives `{ digits }` and any `unit`. A size that `isNamed` is the region's. */
export const createSizeReader = (region) => (text) => {
  const [, ml] =
    Object.entries(COMMON_SIZES[region]).find(
      ([name]) => name.toLowerCase() === text.toLowerCase(),
    ) ?? [];
  if (ml) return { digits: String(ml), unit: 'ml', isNamed: true };
  const amount = readAmount(text.replace(/^pint$/i, '1 pint').replace(HALF_PINT, '0.5 pint'));
  const word = amount.signs?.join('');
  if (!word) return amount;
  const unit = /^pints?$/.test(word) ? 'pint' : sizeUnitOf(word);
  return unit ? { digits: amount.digits, unit, isNamed: unit === 'pint' } : UNREADABLE;
};

export const readAbv = amountWith(/^(?:%|abv|vol|alc)+$/);

const numbersIn = (cells, { decimalMark }) =>
  cells.filter((cell) => cell.digits).map((cell) => numberIn(cell.digits, decimalMark));

/** The unit of the sizes that have none, if the title gives it or they can be in only one. */
function unitShownBy(column) {
  if (column.unit) return column.unit;
  const bare = column.distinct.filter((cell) => !cell.unit);
  const sizes = numbersIn(bare, column).filter((size) => size.gt(0));
  const areMost = (test) => sizes.filter(test).length > sizes.length / 2;
  const mostOunces = volumeIn(VOLUME_ML.max, 'oz');
  if (sizes.length === 0 || areMost((size) => size.gt(mostOunces))) return 'ml';
  return areMost((size) => size.lte(1)) && sizes.some((size) => size.lt(1)) ? 'l' : undefined;
}

export const sizeUnitQuestion = ({ size }) =>
  size && !unitShownBy(size) ? { title: size.title } : undefined;

/** Returns a function from a size's cell to `{ ml }`, a `{ fault }`, or BLANK for one not known. */
export function millilitresIn(column, answers, { region }) {
  // Until it is answered, ounces: the unit in which most such sizes are those of a drink.
  const bareUnit = answers.sizeUnit ?? unitShownBy(column) ?? 'oz';
  const pint = COMMON_SIZES[region].Pint ?? COMMON_SIZES.UK_IE.Pint;
  const mlPer = { ml: 1, cl: 10, l: 1000, oz: toMillilitres(1, 'oz'), pint };
  return ({ digits, unit = bareUnit }) => {
    const ml = numberIn(digits, column.decimalMark).times(mlPer[unit]).toNumber();
    if (ml === 0) return BLANK;
    return isWithin(ml, VOLUME_ML) ? { ml } : BAD_SIZE;
  };
}

/** Returns a function from an ABV's cell to `{ pct }` or a `{ fault }`. */
export function percentIn(column) {
  const holdsFractions =
    !column.isPercent &&
    !column.distinct.some(({ signs }) => signs?.join().includes('%')) &&
    numbersIn(column.distinct, column).every((abv) => abv.lt(1));
  return ({ digits }) => {
    const pct = numberIn(digits, column.decimalMark)
      .times(holdsFractions ? 100 : 1)
      .toNumber();
    return isWithin(pct, ABV_PCT) ? { pct } : TOO_STRONG;
  };
}
