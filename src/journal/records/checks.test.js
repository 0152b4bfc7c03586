import { aDrink } from '../../../test/journals';
import { DRINK, faultIn } from './checks';

test.each([1900, 2000, 2026, 2028, 2030, 2032, 2040, 2100])(
  'the valid days of %d are those of the calendar',
  (year) => {
    const twoDigits = (count) =>
      Array.from({ length: count }, (_, index) => String(index).padStart(2, '0'));
    const days = twoDigits(14).flatMap((month) =>
      twoDigits(33).map((day) => `${year}-${month}-${day}`),
    );
    expect(days.filter((day) => !faultIn(aDrink(day), DRINK))).toEqual(
      days.filter((day) => new Date(day).toJSON()?.startsWith(day)),
    );
  },
);
