// What an import will do, or why it cannot, in words.
import {
  grouped,
  inline,
  joinWithAnd,
  joinWithDots,
  nounFor,
  pluralise,
  sentences,
} from '../format';
import { dateLabel } from '../time/dateLabels';
import { EVENING } from '../time/dayEnd';

const TITLES_NAMED = 8;
const TITLE_LENGTH = 24;
const CURRENCIES_NAMED = 4;

const PURPOSES = {
  date: 'the date',
  time: 'the time',
  loggedAt: 'the time zone',
  count: 'the count',
  size: 'the size',
  abv: 'the ABV',
  price: 'the price',
  total: "the row's total",
  currency: 'the currency',
  shared: 'shared drinks',
  drink: 'the name',
  kind: 'the name',
  name: 'the name',
  note: 'the name',
};

const quoted = (title) =>
  `“${inline(title.length > TITLE_LENGTH ? `${title.slice(0, TITLE_LENGTH)}…` : title)}”`;

const atMost = (most, items) =>
  items.length > most ? [...items.slice(0, most), `${grouped(items.length - most)} more`] : items;

const titleList = (titles) => joinWithAnd(...atMost(TITLES_NAMED, titles.map(quoted)));

const filledTitles = (titles) => titles.map(({ title }) => title).filter(Boolean);

const unreadText = (titles) =>
  titles.length > 0 && `Nothing under ${titleList(titles)} can be read.`;

export function noLogText({ titles, rows, unreadTitles, hasDates }) {
  const found = titleList(filledTitles(titles));
  if (rows.length === 0) return `That file has no rows under ${found}.`;
  return sentences(
    `That file has no column of ${hasDates ? 'drinks' : 'dates like 2025-03-14'}. It has ${found}.`,
    unreadText(unreadTitles),
    'It needs Date, and one of Count, Size, ABV, Price or Drink.',
  );
}

/** The first and the last day of some drinks. */
export function datesText(drinks) {
  const days = [...new Set(drinks.map((drink) => drink.dayKey))].sort();
  return [...new Set([days[0], days.at(-1)])].map(dateLabel).join(' – ');
}

/** What some drinks cost in each currency, unconverted, as the file has it. */
export function spendText(drinks, format) {
  const totals = new Map();
  for (const { price, currency } of drinks) {
    if (price > 0) totals.set(currency, (totals.get(currency) ?? 0) + price);
  }
  const amounts = [...totals].map(([currency, minor]) => format.money(minor, currency));
  return joinWithDots(...atMost(CURRENCIES_NAMED, amounts)) || format.money(0, drinks[0].currency);
}

function columnsText({ titles, columns, unreadTitles }) {
  const taken = Object.values(columns)
    .filter(Boolean)
    .sort((a, b) => a.index - b.index);
  const uses = taken.map(({ title, role }) => `${quoted(title)} for ${PURPOSES[role]}`);
  const untaken = titles.filter((_, index) => taken.every((column) => column.index !== index));
  const rest = filledTitles(untaken).filter((title) => !unreadTitles.includes(title));
  return sentences(
    `It takes ${joinWithAnd(...uses)}.`,
    unreadText(unreadTitles),
    rest.length > 0 && `${titleList(rest)} ${nounFor(rest.length, 'is', 'are')} not used.`,
  );
}

function gapsText(drinks, settings, format) {
  function gap(isGiven, what, instead) {
    const count = drinks.reduce((sum, drink) => (drink[isGiven] ? sum : sum + 1), 0);
    if (count === 0) return null;
    const which = count === drinks.length ? '' : ` for ${pluralise(count, 'drink')}`;
    return `No ${what} is given${which}, so it is ${inline(instead)}.`;
  }
  const droppedCount = drinks.filter((drink) => drink.dropsPrice).length;
  const size = format.volume(settings.defaultVolumeMl, settings.volumeUnit);
  return sentences(
    gap('hasTime', 'time', format.clockTime(EVENING)),
    gap('hasSize', 'size', `your usual ${size}`),
    gap('hasAbv', 'ABV', `your usual ${format.abv(settings.defaultAbvPct)}`),
    gap('hasPrice', 'price', '0'),
    droppedCount > 0 &&
      `${pluralise(droppedCount, 'drink is', 'drinks are')} marked shared, so the price given is not kept.`,
  );
}

const leftOutText = ({ cause, count, line }) =>
  `${pluralise(count, 'row has', 'rows have')} ${cause} and ` +
  `${nounFor(count, 'is left out,', 'are left out, the first')} on line ${grouped(line)}.`;

/** Paragraphs on what is not added, which columns were taken, and what stands in for missing cells. */
export const importNotes = (sheet, { drinks, heldCount, leftOut }, settings, format) =>
  [
    sentences(
      heldCount > 0 && `${pluralise(heldCount, 'drink is', 'drinks are')} in your journal already.`,
      ...leftOut.map(leftOutText),
    ),
    columnsText(sheet),
    gapsText(drinks, settings, format),
  ].filter(Boolean);
