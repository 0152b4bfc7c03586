// The phone's locale as it was at launch, and figures formatted for it.
import { getLocales } from 'expo-localization';
import { createFormat } from '../journal/format';

const [locale] = getLocales();

export const home = { country: locale.regionCode, currency: locale.currencyCode };

export const decimalMark = locale.decimalSeparator ?? '.';

export const format = createFormat(locale.languageTag);
