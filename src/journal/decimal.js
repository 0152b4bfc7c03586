// Decimal arithmetic that rounds once.
import { Big } from 'big.js';

// big.js takes a division's precision from the constructor, so whole quotients get their own.
const Whole = Big();
Whole.DP = 0;
Whole.RM = Big.roundHalfUp;

export const timesTenTo = (value, power) => Big(value).times(`1e${power}`);

/** The exact quotient, rounded half up to `places` decimals. */
export function divideRounded(dividend, divisor, places = 0) {
  const whole = Whole(timesTenTo(dividend, places)).div(divisor);
  return timesTenTo(whole, -places).toNumber();
}

/** The quotient to a number of significant digits, however small it is. */
export function divideToDigits(dividend, divisor, digits) {
  const shift = Big(divisor).e - Big(dividend).e;
  return timesTenTo(timesTenTo(dividend, shift).div(divisor).prec(digits), -shift).toNumber();
}

export const sumOf = (items, valueOf) =>
  items.reduce((sum, item) => sum.plus(valueOf(item)), Big(0));
