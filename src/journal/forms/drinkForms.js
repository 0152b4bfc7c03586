// The drink form in its three uses: a drink now, a drink added to a day, and an edit.
import { usualDetails } from '../drinks/drinks';
import { lastPricePaid } from '../drinks/history';
import { isFuture, timestampInZone, timestampLike, wallDay, wallTime } from '../time/timestamps';
import { priceFields, sizeFields } from './commonFields';
import { defineForm } from './defineForm';
import { readTime } from './typedTime';

const EVENING = '21:00';
const NO_TIME = { initial: {}, readers: {} };

/** A time field whose value is the stamp that `toTimestamp` makes of it. `kept` is never re-made. */
function timeField({ text, kept, toTimestamp, clock }) {
  function read(values) {
    const time = readTime(values.time);
    if (time.error) return time;
    if (kept && time.value === text) return { value: kept };
    const stamp = toTimestamp(time.value);
    return isFuture(stamp, clock.now())
      ? { error: 'That time is in the future.' }
      : { value: stamp };
  }
  return { initial: { time: text }, readers: { time: read } };
}

function drinkForm(details, { settings, decimalMark, dayKey, time = NO_TIME }) {
  const price = priceFields(details, decimalMark);
  const size = sizeFields(details, settings.volumeUnit, decimalMark);
  return defineForm({
    initial: { ...price.initial, ...size.initial, ...time.initial, shared: details.shared },
    readers: {
      price: (values) => (values.shared ? { value: 0 } : price.readers.price(values)),
      ...size.readers,
      ...time.readers,
    },
    toResult: (values) => ({
      dayKey,
      loggedAt: values.time,
      volumeMl: values.size,
      abvPct: values.abv,
      price: values.price,
      currency: values.currency,
      shared: values.shared,
    }),
  });
}

export const quickDrinkForm = ({ settings }, { shared, decimalMark }) =>
  drinkForm(usualDetails(settings, shared), { settings, decimalMark });

export function addDrinkForm({ settings }, { dayKey, clock, decimalMark }) {
  const now = clock.now();
  const time = timeField({
    text: dayKey === wallDay(now) ? wallTime(now) : EVENING,
    toTimestamp: (typed) => timestampInZone(dayKey, typed, clock.offsetAt),
    clock,
  });
  return drinkForm(usualDetails(settings, false), { settings, decimalMark, dayKey, time });
}

export function editDrinkForm({ settings, days }, { drink, clock, decimalMark }) {
  const { dayKey, loggedAt, currency } = drink;
  const time = timeField({
    text: wallTime(loggedAt),
    kept: loggedAt,
    toTimestamp: (typed) => timestampLike(dayKey, typed, loggedAt),
    clock,
  });
  // A shared drink's 0 is no price: were it unshared, it would want a real one.
  const likelyPrice = () =>
    currency === settings.logCurrency ? settings.usualPriceMinor : lastPricePaid(days, currency);
  const price = drink.shared ? likelyPrice() : drink.price;
  return drinkForm({ ...drink, price }, { settings, decimalMark, dayKey, time });
}
