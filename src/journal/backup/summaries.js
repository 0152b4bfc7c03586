// What a restore or a recovery will do, in words.
import { pluralise } from '../format';

const sentences = (...parts) => parts.filter(Boolean).join(' ');

const entries = (count) => pluralise(count, 'entry', 'entries');

const leftOut = ({ unreadCount, cause }) =>
  sentences(
    unreadCount > 0 && `${entries(unreadCount)} can't be read, and will be left out.`,
    cause,
  );

const OLDER_RATES = "Where this phone's exchange rate is the more recent, it stays.";

export function nothingToRestoreText(summary) {
  const differences = sentences(summary.hasOlderRates && OLDER_RATES, leftOut(summary));
  return differences
    ? `That export has nothing to add. ${differences}`
    : 'Your journal already has everything in that export.';
}

/** What the journal holds in another version than the file does, or '' for nothing. */
export const conflictsIn = ({
  differingDrinkCount,
  differingRateCount,
  hasOtherSettings,
  isSetUp,
}) =>
  [
    differingDrinkCount > 0 && pluralise(differingDrinkCount, 'drink'),
    differingRateCount > 0 && pluralise(differingRateCount, 'exchange rate'),
    hasOtherSettings && isSetUp && 'the settings',
  ]
    .filter(Boolean)
    .join(' and ');

export function restoreText(summary) {
  const { newDrinkCount, newRateCount, hasOtherSettings, isSetUp } = summary;
  const rates =
    newRateCount > 0 ? `, and adds or updates ${pluralise(newRateCount, 'exchange rate')}` : '';
  const conflicts = conflictsIn(summary);
  return sentences(
    `It adds ${pluralise(newDrinkCount, 'drink')}${rates}. No drink is removed.`,
    !isSetUp && (hasOtherSettings ? 'Its settings are used.' : 'Setup is still needed afterwards.'),
    summary.hasOlderRates && OLDER_RATES,
    leftOut(summary),
    conflicts && `It differs from this phone in ${conflicts}.`,
  );
}

export function recoveryText({
  drinkCount,
  spareDrinkCount,
  unreadCount,
  hasSpareSettings,
  needsSetup,
  isPartlyUnloaded,
}) {
  const spared =
    spareDrinkCount > 0 ? `, with ${pluralise(spareDrinkCount, 'drink')} from the spare copy` : '';
  return sentences(
    `${pluralise(drinkCount, 'drink')} can be kept${spared}.`,
    unreadCount > 0
      ? `${entries(unreadCount)} can't be read, and will be removed: export the raw text first to keep a copy.`
      : 'No entry that is still stored will be removed.',
    isPartlyUnloaded &&
      'One part did not load at all. It is left as it is, and tried again at the next launch.',
    hasSpareSettings && "The settings are the spare copy's, so check your usual price.",
    needsSetup &&
      'The settings are lost, so the app asks its first questions again. Your drinks will be there afterwards.',
  );
}
