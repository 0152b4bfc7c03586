// The spendable currencies of ISO 4217. Decimals come from this table because Intl's differ by phone.
// A code is never removed from it: saved prices are in its minor units.
import { REGIONS } from '../settings/regions';
import TABLE from './currencyTable.json';

export const REGION_CURRENCIES = Object.values(REGIONS).map((region) => region.defaultCurrency);

export const isCurrencyCode = (code) => typeof code === 'string' && /^[A-Z]{3}$/.test(code);

export const isSpendable = (code) => isCurrencyCode(code) && code in TABLE;

/** A journal may hold a code that the table lacks. It reads as two decimals, like most money. */
export const decimalsOf = (code) => TABLE[code]?.decimals ?? 2;

export const signsOf = (code) => TABLE[code]?.signs ?? [];

export const currencyLabel = (code) => (code in TABLE ? `${code} · ${TABLE[code].name}` : code);

/** The currencies that a code, a sign or a name can stand for: "usd", "$", "AU$" or "euros". */
export function currenciesCalled(text) {
  const word = text.toUpperCase();
  if (isSpendable(word)) return [word];
  return Object.keys(TABLE).filter((code) => {
    const unit = TABLE[code].name.toUpperCase().split(' ').pop();
    const isWritten = (sign) =>
      word.endsWith(sign.toUpperCase()) && code.startsWith(word.slice(0, -sign.length));
    return word === unit || word === `${unit}S` || signsOf(code).some(isWritten);
  });
}

/** Every code to offer: those in use, then the regions' own, then the rest by code. */
export const currencyChoices = (inUse) => [
  ...new Set([...inUse, ...REGION_CURRENCIES, ...Object.keys(TABLE)]),
];
