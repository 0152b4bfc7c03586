// What a column may hold, going by the words of its title. Case, spacing and punctuation count for
// nothing, so titles are compared as one run of small letters: "Volume (ml)" is "volumeml".
import { currenciesCalled } from '../money/currencies';
import { SIZE_UNIT_WORDS, sizeUnitOf } from './sizes';

const MAX_TITLE_LENGTH = 60;
const WORD = /\p{Lu}{0,2}\p{Sc}|\p{Lu}?\p{Ll}+|\p{L}+|[\d%#]/gu;
const NO_CURRENCY = /^(\p{L}|all|cup|real)$/iu;
// Stands in a title for whichever currency it names.
const MONEY = '¤';

const anyOf = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;

/** A title with one of the key words, and nothing but key words and others that may go with them. */
const phrase = (keys, others) =>
  new RegExp(`^${anyOf(others)}*${anyOf(keys)}${anyOf(`${keys} ${others}`)}*$`);

const DRINK = 'drink beer beverage bier getränk bebida cerveza';
const EACH = 'each per single unit';
const OF_A_SIZE = `drink beer ${EACH} serving container glass bottle can amount quantity of in`;
const OF_A_PRICE = `${DRINK} ${MONEY} amount money paid of for in`;

// Any title may name a date, since its cells must then be dates, but not those of a summary or a label.
// The app's own "logged_at" is the date only if no other column is.
const DATE =
  /^(?!loggedat$|month|start|end|updated|.*(?:week(?!day)|birth|brew|bottled|expir|bestbefore))(?:.*(?:date|timestamp|datum|fecha).*|day|when|(?:created|logged|consumed|drunk)(?:at|on)?)$/;
const TIME = phrase('time uhrzeit hora', `${DRINK} local of day 24h hhmm`);
const SIZE = phrase(`size vol volume volumen ${SIZE_UNIT_WORDS}`, OF_A_SIZE);
const UNIT_IN_TITLE = new RegExp(
  `^${anyOf(`size vol volume volumen ${OF_A_SIZE}`)}*(${anyOf(SIZE_UNIT_WORDS)})`,
);

// In order of preference. "Drinks" may hold names and "Beer" counts: the cells decide.
const ROLES = [
  ['date', DATE],
  ['time', TIME],
  ['date', TIME],
  ['date', /^loggedat$/],
  ['loggedAt', /^loggedat$/],
  [
    'count',
    phrase(
      'drinks beers pints count qty quantity howmany anzahl cantidad',
      `${DRINK} # number num noof of total had drunk consumed perday alcoholic`,
    ),
  ],
  ['size', SIZE],
  [
    'abv',
    phrase(
      'abv strength % alcoholbyvolume alc(?:ohol)?(?:vol|volume)?p(?:ct|ercent|ercentage)',
      `${DRINK} alc alcohol content vol volume pct percent percentage by in`,
    ),
  ],
  ['price', phrase('price cost preis precio', `${OF_A_PRICE} ${EACH} pint glass bottle can`)],
  ['currency', phrase('currency', 'code price')],
  ['shared', phrase('shared free', 'drink is or')],
  ['drink', phrase(`${DRINK} drinks beers`, 'name of')],
  ['count', new RegExp(`^${anyOf(DRINK)}$`)],
  ['total', phrase(`total spent spend paid amount${MONEY}`, `${OF_A_PRICE} price cost`)],
  ['kind', phrase(DRINK, 'type kind style brand of')],
  ['name', /^name$/],
  ['name', /^brand$/],
  ['note', /^notes?$/],
];

/** Where a column comes among those that could have a role: the lower, the sooner it is tried. */
const rolesOf = (words) =>
  ROLES.flatMap(([role, pattern], rank) => (pattern.test(words) ? { role, rank } : []));

/** The `roles` that a column could have, and what else its title tells of its cells. */
export function readTitle(text) {
  const title = text.trim();
  const parts = (title.length <= MAX_TITLE_LENGTH && title.normalize('NFKC').match(WORD)) || [];
  const isOfMoney = /price|cost|preis|precio|total|spen[dt]|paid|amount/i.test(title);
  const sign =
    isOfMoney && parts.find((part) => !NO_CURRENCY.test(part) && currenciesCalled(part).length > 0);
  const words = parts.map((part) => (part === sign ? MONEY : part.toLowerCase())).join('');
  return {
    title,
    roles: rolesOf(words),
    dateOrder: { ddmm: 'dayFirst', mmdd: 'monthFirst' }[/ddmm|mmdd/.exec(words)],
    unit: sizeUnitOf(UNIT_IN_TITLE.exec(words)?.[1]),
    signs: sign ? [sign] : [],
    isEach: new RegExp(anyOf(EACH)).test(words),
    // The app's own column, which never holds fractions however weak its drinks are.
    isPercent: words === 'abvpct',
  };
}

/** A log of drinks has a date and one of these. */
export const DRINK_ROLES = ['count', 'size', 'abv', 'price', 'total', 'drink', 'kind'];
