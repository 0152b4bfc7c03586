// Records and whole journals for the tests and the benchmark. CommonJS, so plain Node can load it.

const UK_SETTINGS = {
  formatVersion: 3,
  ageConfirmed: true,
  region: 'UK_IE',
  volumeUnit: 'ml',
  alcoholMeasure: 'units',
  usualPriceMinor: 550,
  logCurrency: 'GBP',
  defaultVolumeMl: 568,
  defaultAbvPct: 5,
  displayCurrency: 'GBP',
  weeklyIntention: null,
  weekStart: 'mon',
  dayEndsAt: 0,
  usualByRegion: {},
  lastExportedAt: null,
  lastImport: null,
};

let drinksMade = 0;

function aDrink(dayKey, changes = {}) {
  drinksMade += 1;
  return {
    id: `00000000-0000-4000-8000-${String(drinksMade).padStart(12, '0')}`,
    loggedAt: `${dayKey}T12:00:00.000+00:00`,
    dayKey,
    volumeMl: 568,
    abvPct: 5,
    price: 550,
    currency: 'GBP',
    shared: false,
    createdAt: `${dayKey}T12:00:00.000Z`,
    ...changes,
  };
}

const SHARED = { price: 0, shared: true };

const aRate = (currency, displayCurrency, perDisplayUnit, day = '2027-01-01') => ({
  currency,
  displayCurrency,
  perDisplayUnit,
  updatedAt: `${day}T12:00:00.000+00:00`,
});

const TRAVEL_RATES = [
  aRate('THB', 'GBP', 0.022),
  aRate('EUR', 'GBP', 0.85),
  aRate('JPY', 'GBP', 0.0053, '2026-04-02'),
  aRate('USD', 'GBP', 0.8),
];

/** Rates between different pairs of the codes: first all those of the first code, then the second's. */
const ratesAmong = (codes, count) =>
  codes
    .flatMap((to, index) => codes.slice(index + 1).map((from) => [from, to]))
    .slice(0, count)
    .map((pair, index) => aRate(...pair, (101 + (index % 887)) / 1000));

const TRIPS = [
  { currency: 'THB', price: 12000, volumeMl: 620 },
  { currency: 'EUR', price: 480, volumeMl: 500 },
  { currency: 'JPY', price: 650, volumeMl: 350 },
];

/** Drinks scattered over the `days` up to `today`, with trips abroad and free rounds, oldest first. */
function travelDrinks({ count, days, today, seed = 1 }) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const evenings = Array.from({ length: days }, (_, ago) => ago).filter(() => random() < 0.55);
  return Array.from({ length: count }, () => evenings[Math.floor(random() * evenings.length)])
    .sort((a, b) => b - a)
    .map((ago) => {
      const dayKey = new Date(Date.parse(today) - ago * 864e5).toISOString().slice(0, 10);
      const trip = ago % 70 >= 58 ? TRIPS[Math.floor(ago / 70) % TRIPS.length] : {};
      const time = `${17 + Math.floor(random() * 3)}:${10 + Math.floor(random() * 50)}`;
      const loggedAt = `${dayKey}T${time}:00.000+00:00`;
      return aDrink(dayKey, { loggedAt, ...trip, ...(random() < 0.1 && SHARED) });
    });
}

/** A journal as the text of its storage keys. */
function storedKeys({ drinks = [], settings = UK_SETTINGS, rates = [] } = {}) {
  const keys = { rates: JSON.stringify(rates) };
  if (settings) keys.settings = JSON.stringify({ ...UK_SETTINGS, ...settings });
  for (let chunk = 0; chunk * 5000 < drinks.length; chunk += 1) {
    const key = chunk === 0 ? 'drinks' : `drinks.${chunk + 1}`;
    keys[key] = JSON.stringify(drinks.slice(chunk * 5000, (chunk + 1) * 5000));
  }
  return keys;
}

/** Every drink in the text of some storage keys. */
const storedDrinks = (keys) =>
  Object.keys(keys)
    .filter((key) => key.startsWith('drinks'))
    .sort((a, b) => Number(a.slice(7)) - Number(b.slice(7)))
    .flatMap((key) => JSON.parse(keys[key]));

const exportOf = ({ drinks = [], settings = UK_SETTINGS, rates = [] } = {}) => ({
  formatVersion: 3,
  exportedAt: '2027-01-08T20:00:00.000+00:00',
  drinks,
  settings,
  rates,
});

const HARD_NAMES = [
  '"{a},{b}","{c},{d}","{e},{f}","{g},{h}",',
  'بيرة سوداء من الحانة القديمة قرب الميناء',
  'เบียร์ดำจากร้านเก่าแก่ริมแม่น้ำเจ้าพระยา',
  '🍺'.repeat(40),
];

module.exports = {
  aDrink,
  aRate,
  exportOf,
  HARD_NAMES,
  ratesAmong,
  SHARED,
  storedDrinks,
  storedKeys,
  TRAVEL_RATES,
  travelDrinks,
  UK_SETTINGS,
};
