// The state of the pretend phone that the mocks read, and that tests set.
import { createMemoryStorage } from './memoryStorage';

export const phone = {};

export function resetPhone(keys = {}) {
  Object.assign(phone, {
    storage: createMemoryStorage(keys),
    timeZone: 'Europe/London',
    /** The files in the app's own folders, as text or a Buffer by URI. */
    files: new Map(),
    /** The folders that were created, by URI. */
    folders: new Set(),
    /** The `{ callsLeft, kind }` of a fault to come: see `onDisk`. */
    fault: null,
    /** The URI of the folder that the person will pick, or `null` to cancel. */
    pickedFolder: null,
    canShare: true,
    shared: [],
    /** The content of the file that the person will pick, or `null` to cancel. */
    picked: null,
  });
}

/**
 * Every call that reaches the disk. After `callsLeft` of them, one fails "before" or "after" it takes
 * effect, or all do "from then on", as when the phone is full or the app is cut off.
 */
export function onDisk(call) {
  const { fault } = phone;
  if (!fault) return call();
  fault.callsLeft -= 1;
  const fails = fault.kind === 'from then on' ? fault.callsLeft < 0 : fault.callsLeft === -1;
  if (!fails) return call();
  if (fault.kind === 'after') call();
  throw new Error('The disk failed');
}
