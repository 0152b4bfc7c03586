// The spendable currencies of ISO 4217. Decimals come from this table because Intl's differ by phone.
// A code is never removed from it: saved prices are in its minor units.
import { REGIONS } from '../settings/regions';
import TABLE from './currencyTable.json';

export const isCurrencyCode = (code) => typeof code === 'string' && /^[A-Z]{3}$/.test(code);

export const isSpendable = (code) => isCurrencyCode(code) && code in TABLE;

/** A journal may hold a code that the table lacks. It reads as two decimals, like most money. */
export const decimalsOf = (code) => TABLE[code]?.decimals ?? 2;

export const signsOf = (code) => TABLE[code]?.signs ?? [];

export const currencyLabel = (code) => (code in TABLE ? `${code} · ${TABLE[code].name}` : code);

/** Every code to offer: those in use, then the regions' own, then the rest by code. */
export function currencyChoices(inUse) {
  const presets = Object.values(REGIONS).map((region) => region.defaultCurrency);
  return [...new Set([...inUse, ...presets, ...Object.keys(TABLE)])];
}
