// The state of the pretend phone that the mocks read, and that tests set.
import { createMemoryStorage } from './memoryStorage';

export const phone = {};

export function resetPhone(keys = {}) {
  Object.assign(phone, {
    storage: createMemoryStorage(keys),
    timeZone: 'Europe/London',
    /** The files in the app's own folders, as text by URI. */
    files: new Map(),
    /** The folders that were created, by URI. */
    folders: new Set(),
    /** How many more changes to files go through before the app is cut off. */
    fileChangesLeft: Infinity,
    /** The URI of the folder that the person will pick, or `null` to cancel. */
    pickedFolder: null,
    canShare: true,
    shared: [],
    /** The text of the file that the person will pick, or `null` to cancel. */
    picked: null,
  });
}
