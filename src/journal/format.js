// Figures as text. The words are English; the numbers follow the phone's locale.
import { alcoholIn, volumeIn } from './drinks/measures';
import { decimalsOf } from './money/currencies';
import { toMajor } from './money/minorUnits';
import { twelveHour, wallTime } from './time/timestamps';

export const SHARED_LABEL = 'Shared · free';

const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F]/;

/** Fences off a right-to-left amount or name, which would otherwise reorder the English around it. */
export const inline = (text) => (RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text);

export const joinWithDots = (...parts) => parts.filter(Boolean).map(inline).join(' · ');

/** "a, b and c", or '' for none. */
export function joinWithAnd(...parts) {
  const items = parts.filter(Boolean);
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

export const sentences = (...parts) => parts.filter(Boolean).join(' ');

/** A whole number grouped in English, like the words around it. */
export const grouped = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const nounFor = (count, one, many = `${one}s`) => (count === 1 ? one : many);

export const pluralise = (count, one, many) => `${grouped(count)} ${nounFor(count, one, many)}`;

export const rateWarningText = (missing) => `Rate missing for ${missing.join(', ')} — excluded`;

const BETWEEN_DIGITS = /(\p{Nd})([.,٫٬'’\s])(?=\p{Nd})/gu;

export function createFormat({ languageTag, decimalMark, groupMark, uses24HourClock = true }) {
  // Making an Intl formatter costs far more than using one.
  const formatters = new Map();
  let languageMark;
  function formatInLanguage(options, value) {
    const key = JSON.stringify(options);
    if (!formatters.has(key)) formatters.set(key, new Intl.NumberFormat(languageTag, options));
    return formatters.get(key).format(value);
  }

  // An iPhone's marks come from its region or its Number Format setting, which Intl does not see.
  function formatWith(options, value) {
    const text = formatInLanguage(options, value);
    languageMark ??= formatInLanguage({}, 0.5).replace(/\p{Nd}/gu, '');
    if (!decimalMark || decimalMark === languageMark) return text;
    return text.replace(
      BETWEEN_DIGITS,
      (_, digit, mark) => digit + (mark === languageMark ? decimalMark : groupMark),
    );
  }

  const number = (value, most, least = 0) =>
    formatWith({ minimumFractionDigits: least, maximumFractionDigits: most }, value);

  const money = (minor, currency, decimals = decimalsOf(currency)) =>
    formatWith(
      {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      },
      toMajor(minor, currency).toNumber(),
    );

  const spend = ({ minor, currency }) => (minor === null ? '—' : money(minor, currency));

  const volume = (ml, unit) => `${number(volumeIn(ml, unit), 1)} ${unit}`;

  const abv = (pct) => `${number(pct, 2)}%`;

  /** "HH:mm" on the phone's 12- or 24-hour clock. */
  function clockTime(text) {
    const { time, half } = twelveHour(text);
    return uses24HourClock ? text : `${time} ${half}`;
  }

  const sizeAndAbv = (drink, unit) => joinWithDots(volume(drink.volumeMl, unit), abv(drink.abvPct));

  const cost = (drink) => (drink.shared ? 'free' : money(drink.price, drink.currency));

  function alcohol(figures, settings, standard = 'standard drinks') {
    const measure = settings.alcoholMeasure === 'units' ? 'units' : standard;
    return `${number(alcoholIn(figures, settings), 1, 1)} ${measure}`;
  }

  return {
    decimalMark,
    uses24HourClock,
    /** What this phone prints beside an amount of the currency. */
    currencySign: (currency) => money(0, currency, 0).replace(/\p{Nd}/u, ''),
    money,
    volume,
    alcohol,
    number,
    clockTime,
    time: (timestamp) => clockTime(wallTime(timestamp)),
    abv,
    sizeAndAbv,
    cost,
    spend,
    price: (drink) => (drink.shared ? SHARED_LABEL : money(drink.price, drink.currency)),
    measure: (figures, settings) =>
      joinWithDots(volume(figures.volumeMl, settings.volumeUnit), alcohol(figures, settings)),
    /** What a month or a year came to. */
    totals: (figures, settings) =>
      joinWithDots(
        `${number(figures.count, 0)} ${nounFor(figures.count, 'drink')}`,
        spend(figures.spend),
        alcohol(figures, settings),
      ),
    drink: (drink, unit) => joinWithDots(volume(drink.volumeMl, unit), cost(drink)),
    drinkInFull: (drink, unit) =>
      joinWithDots(drink.name, volume(drink.volumeMl, unit), abv(drink.abvPct), cost(drink)),
  };
}
