// Files on their way out of the app and into it, and the copies that they leave in the cache.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { shareFile } from './shareFile';

const EXPORTS = 'Exports';
const PICKED = 'DocumentPicker';

function clear(folder) {
  const directory = new Directory(Paths.cache, folder);
  if (directory.exists) directory.delete();
}

// iOS hands over a copy of its own, in the app's tmp folder, and asking for one in the cache would
// leave that one behind.
const SYSTEM_COPIES = Platform.OS === 'ios';

function moveToCache(file) {
  const directory = new Directory(Paths.cache, PICKED);
  directory.create({ idempotent: true });
  file.moveSync(directory, { overwrite: true });
}

export const files = {
  // The file outlives the share sheet, because Android's receiving app may read it much later.
  async shareText(name, text) {
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareFile(file.uri);
  },

  /** Lets the person pick a file, and resolves to `read({ size, text() })`, or `null` for none. */
  async readPicked(read) {
    try {
      // Any type is offered: mail and cloud apps often relabel JSON.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: !SYSTEM_COPIES });
      if (!assets) return null;
      const file = new File(assets[0].uri);
      if (SYSTEM_COPIES) moveToCache(file);
      return await read({ size: file.size, text: () => file.text() });
    } finally {
      clear(PICKED);
    }
  },

  clearCopies: async () => [EXPORTS, PICKED].forEach(clear),
};
