// A rate in words.
import { inline } from '../../journal/format';
import { numberText } from '../../journal/forms/parseNumber';
import { convert } from '../../journal/money/rates';
import { format } from '../../lib/locale';

/** "1 THB = 0.022 GBP" */
export const equation = ({ currency, displayCurrency, perDisplayUnit }) =>
  `1 ${currency} = ${numberText(perDisplayUnit, format.decimalMark)} ${displayCurrency}`;

/** "So THB 120.00 is £2.64": a rate typed the wrong way round makes it absurd. */
export function preview({ sampleMinor, currency, displayCurrency }, link) {
  const converted = convert([{ minor: sampleMinor, currency, link }], displayCurrency);
  const amounts = [format.money(sampleMinor, currency), format.money(converted, displayCurrency)];
  // An English first word keeps the line left to right when the amounts are not.
  return `So ${amounts.map(inline).join(' is ')}`;
}
