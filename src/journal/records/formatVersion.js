// The version of the stored format, and the one step that brings earlier ones up to it.
import { NewerVersionError } from '../errors';
import { isObject } from './json';

const withNewSettings = (formatVersion, added) => (records) =>
  isObject(records.settings)
    ? { ...records, settings: { ...added, ...records.settings, formatVersion } }
    : records;

/** The first takes format 1 to 2. They run before the checks, so a record may hold anything. */
const UPGRADES = [
  withNewSettings(2, { dayEndsAt: 0 }),
  withNewSettings(3, { usualByRegion: {}, lastExportedAt: null, lastImport: null }),
];

export const FORMAT_VERSION = UPGRADES.length + 1;

export function refuseNewer(version) {
  if (version > FORMAT_VERSION) throw new NewerVersionError();
}

/** `records` are a journal's settings and lists, by key. Settings that name no version are format 1. */
export function upgrade(records, version = records.settings?.formatVersion ?? 1) {
  if (!Number.isInteger(version)) return records;
  refuseNewer(version);
  return UPGRADES.slice(version - 1).reduce((older, step) => step(older), records);
}
