// Where the calendar's arrows lead. Any past month can be seen; a later one only if it has drinks.
import { monthsWithDrinks } from '../drinks/dayIndex';
import { addMonths, monthOf } from '../time/calendar';

export function neighbouringMonths(days, month, today) {
  const current = monthOf(today);
  const ahead = monthsWithDrinks(days).filter((each) => each > current);
  return {
    previous:
      month <= current ? addMonths(month, -1) : (ahead.findLast((each) => each < month) ?? current),
    next: month < current ? addMonths(month, 1) : (ahead.find((each) => each > month) ?? null),
  };
}
