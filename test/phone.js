// The state of the pretend phone that the mocks read, and that tests set.
import { createMemoryStorage } from './memoryStorage';

export const phone = {};

export function resetPhone(keys = {}) {
  Object.assign(phone, {
    storage: createMemoryStorage(keys),
    timeZone: 'Europe/London',
    /** The cache directory, as text by URI. */
    cache: new Map(),
    canShare: true,
    shared: [],
    /** The text of the file that the person will pick, or `null` to cancel. */
    picked: null,
  });
}
