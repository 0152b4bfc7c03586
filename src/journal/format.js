// Figures as text. The words are English; the numbers follow the phone's locale.
import { alcoholIn, totalMl, volumeIn } from './drinks/measures';
import { decimalsOf } from './money/currencies';
import { toMajor } from './money/minorUnits';

export const SHARED_LABEL = 'Shared · free';

const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F]/;

/** Fences off a right-to-left amount, which would otherwise reorder the English around it. */
export const inline = (text) => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text);

export const joinWithDots = (...parts) => parts.filter(Boolean).map(inline).join(' · ');

/** A whole number grouped in English, like the words around it. */
export const grouped = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const nounFor = (count, noun) => (count === 1 ? noun : `${noun}s`);

export const pluralise = (count, noun) => `${grouped(count)} ${nounFor(count, noun)}`;

export function createFormat(languageTag) {
  // Making an Intl formatter costs far more than using one.
  const formatters = new Map();
  function formatWith(options, value) {
    const key = JSON.stringify(options);
    if (!formatters.has(key)) formatters.set(key, new Intl.NumberFormat(languageTag, options));
    return formatters.get(key).format(value);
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

  const volume = (ml, unit) => `${number(volumeIn(ml, unit), 1)} ${unit}`;

  function alcohol(drinks, settings) {
    const measure = settings.alcoholMeasure === 'units' ? 'units' : 'standard drinks';
    return `${number(alcoholIn(drinks, settings), 1, 1)} ${measure}`;
  }

  return {
    money,
    volume,
    alcohol,
    abv: (pct) => `${number(pct, 2)}%`,
    spend: ({ minor, currency }) => (minor === null ? '—' : money(minor, currency)),
    price: (drink) => (drink.shared ? SHARED_LABEL : money(drink.price, drink.currency)),
    measure: (drinks, settings) =>
      joinWithDots(volume(totalMl(drinks), settings.volumeUnit), alcohol(drinks, settings)),
    drink: (drink, unit) =>
      joinWithDots(
        volume(drink.volumeMl, unit),
        drink.shared ? 'free' : money(drink.price, drink.currency),
      ),
  };
}
