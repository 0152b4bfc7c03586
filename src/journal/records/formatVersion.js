// The version of the stored format, and the steps that bring earlier ones up to it.
import { NewerVersionError } from '../errors';
import { isObject } from './json';

/** Settings that name no version are format 1. */
const withNewSettings = (formatVersion, added) => (records) =>
  isObject(records.settings) && (records.settings.formatVersion ?? 1) === formatVersion - 1
    ? { ...records, settings: { ...added, ...records.settings, formatVersion } }
    : records;

/**
 * The first takes format 1 to 2. Keys are rewritten one at a time, so the settings' version says nothing
 * of a list's: every step runs on every journal, and changes only what it finds still old. They run
 * before the checks, so a record may hold anything.
 */
const UPGRADES = [
  withNewSettings(2, { dayEndsAt: 0 }),
  withNewSettings(3, { usualByRegion: {}, lastExportedAt: null, lastImport: null }),
];

export const FORMAT_VERSION = UPGRADES.length + 1;

export function refuseNewer(version) {
  if (version > FORMAT_VERSION) throw new NewerVersionError();
}

export function upgrade(records) {
  refuseNewer(records.settings?.formatVersion);
  return UPGRADES.reduce((older, step) => step(older), records);
}
