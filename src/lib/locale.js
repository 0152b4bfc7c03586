// The phone's locale as it was at launch, and figures formatted for it.
import { getCalendars, getLocales } from 'expo-localization';
import { createFormat } from '../journal/format';

const [locale] = getLocales();
const [calendar] = getCalendars();

// A browser has no clock setting, so there the language decides.
const isLanguage24Hour = () =>
  !new Intl.DateTimeFormat(locale.languageTag, { hour: 'numeric' }).resolvedOptions().hour12;

export const home = { country: locale.regionCode, currency: locale.currencyCode };

export const format = createFormat({
  languageTag: locale.languageTag,
  decimalMark: locale.decimalSeparator ?? '.',
  groupMark: locale.digitGroupingSeparator ?? '',
  uses24HourClock: calendar.uses24hourClock ?? isLanguage24Hour(),
});
