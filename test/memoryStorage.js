// A stand-in for AsyncStorage that can be slow or refuse a call, and that shares Android's limit
// on the bytes of one value.

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** Each call takes effect through `onDisk`, which can fail it before or after. */
export function createMemoryStorage(initial = {}, onDisk = (call) => call()) {
  const keys = { ...initial };
  const plans = { getItem: [], setItem: [], removeItem: [], multiRemove: [] };

  const method = (name, run) =>
    jest.fn(async (...args) => {
      const { fails, delay } = plans[name].shift() ?? {};
      if (delay) await new Promise((resolve) => setTimeout(resolve, delay));
      if (fails) throw new Error(`${name} refused`);
      return onDisk(() => run(...args));
    });

  return {
    keys,
    /** Scripts the next calls of a method, each as `{ fails, delay }`. */
    plan: (name, ...calls) => plans[name].push(...calls),
    getItem: method('getItem', (key) => {
      if (Buffer.byteLength(keys[key] ?? '') > ANDROID_ROW_BYTES) throw new Error('Row too big');
      return keys[key] ?? null;
    }),
    setItem: method('setItem', (key, text) => void (keys[key] = text)),
    removeItem: method('removeItem', (key) => void delete keys[key]),
    getAllKeys: async () => Object.keys(keys),
    multiSet: async (entries) => void Object.assign(keys, Object.fromEntries(entries)),
    multiRemove: method('multiRemove', (names) => names.forEach((key) => delete keys[key])),
  };
}

/** A stand-in for the spare copy's file. */
export function createMemorySpare() {
  let copy = null;
  return {
    keys: () => copy?.keys ?? [],
    read: jest.fn(async () => copy?.text ?? null),
    replace: jest.fn(async (makeText, keys) => void (copy = { text: makeText(), keys })),
    remove: jest.fn(() => void (copy = null)),
  };
}

export const FAILS = { fails: true };
export const WORKS = {};
