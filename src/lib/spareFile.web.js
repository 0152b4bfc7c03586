// A browser has no files of its own, and so no spare copy.

export const spareFile = {
  keys: () => [],
  read: async () => null,
  async replace() {},
  remove() {},
};
