// What a restore or a recovery will do, and what a raw text lacks, in words.
import { grouped, joinWithAnd, pluralise, sentences } from '../format';
import { pairOf } from '../money/rates';
import { contentsOf } from '../records/storageKeys';
import { dateLabel } from '../time/dateLabels';

const MOST_NAMED = 3;
const OLDER_RATES = "Where this phone's exchange rate is the more recent, it stays.";

const counted = (count, noun) => count > 0 && pluralise(count, noun);

const gapsText = (gaps) => joinWithAnd(...gaps).replace(/^./, (first) => first.toUpperCase());

/** What is wrong with a reading, in one sentence, or `null`. */
export const damageText = ({ gaps, cause }) => (gaps.length > 0 ? `${gapsText(gaps)}.` : cause);

const gapsWarning = ({ gaps }) =>
  gaps.length > 0 &&
  `${gapsText(gaps)}, so more may be missing. Restoring a whole export would bring them back.`;

function unreadText({ unreadDrinkCount, unreadRateCount }, fate) {
  const unread = joinWithAnd(
    counted(unreadDrinkCount, 'drink'),
    counted(unreadRateCount, 'exchange rate'),
  );
  return unread && `${unread} can't be read, and will be ${fate}.`;
}

const leftOut = (summary) =>
  sentences(
    summary.hasOlderRates && OLDER_RATES,
    unreadText(summary, 'left out'),
    summary.cause,
    gapsWarning(summary),
  );

export const nothingToRestoreText = (summary) =>
  leftOut(summary)
    ? `That export has nothing to add. ${leftOut(summary)}`
    : 'Your journal already has everything in that export.';

function withFirstFew(subject, items, describe) {
  const more = items.length > MOST_NAMED && `${grouped(items.length - MOST_NAMED)} more`;
  const named = joinWithAnd(...items.slice(0, MOST_NAMED).map(describe), more);
  return named && `${subject} (${named})`;
}

/** What the journal holds in another version than the file does, or '' for nothing. */
export const differencesIn = ({ differingDrinks, differingRates, differingSettings, isSetUp }) =>
  joinWithAnd(
    withFirstFew(
      pluralise(differingDrinks.length, 'drink'),
      differingDrinks,
      ({ drink, field }) => `${field} on ${dateLabel(drink.dayKey)}`,
    ),
    withFirstFew(pluralise(differingRates.length, 'exchange rate'), differingRates, pairOf),
    isSetUp && withFirstFew('the settings', differingSettings, String),
  );

export function restoreText(summary) {
  const { newDrinks, newRates, settings, isSetUp } = summary;
  const rates = counted(newRates.length, 'exchange rate');
  const differences = differencesIn(summary);
  const changes = sentences(
    `It adds ${pluralise(newDrinks.length, 'drink')}${rates ? `, and adds or updates ${rates}` : ''}.`,
    'No drink is removed.',
    !isSetUp && (settings ? 'Its settings are used.' : 'Setup is still needed afterwards.'),
    leftOut(summary),
  );
  return differences ? `${changes}\n\nIt differs from this phone in ${differences}.` : changes;
}

export function recoveryText(summary) {
  const { drinkCount, spareDrinkCount, hasSpareSettings, needsSetup } = summary;
  const spared = counted(spareDrinkCount, 'drink');
  return sentences(
    `${pluralise(drinkCount, 'drink')} can be kept${spared ? `, with ${spared} from the spare copy` : ''}.`,
    unreadText(summary, 'removed: export the raw text first to keep a copy'),
    gapsWarning(summary),
    hasSpareSettings && "The settings are the spare copy's, so check your usual price.",
    needsSetup &&
      'The settings are lost, so the app asks its first questions again. Your drinks will be there afterwards.',
  );
}

export function rawTextLacks(unreadable) {
  const keys = unreadable.filter((key) => key !== 'spare');
  const lacking = joinWithAnd(
    ...contentsOf(keys),
    unreadable.includes('spare') && 'the spare copy',
  );
  return `That file lacks what did not load: ${lacking}.`;
}
