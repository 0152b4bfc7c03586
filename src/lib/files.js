// Files on their way out of the app and into it, and the copies that they leave in the cache.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { UserError, writing } from '../journal/errors';
import { FILE_TYPES } from './fileTypes';

const EXPORTS = 'Exports';
const PICKED = 'DocumentPicker';

function clear(folder) {
  const directory = new Directory(Paths.cache, folder);
  if (directory.exists) directory.delete();
}

function moveToCache(file) {
  const directory = new Directory(Paths.cache, PICKED);
  directory.create({ idempotent: true });
  file.moveSync(directory, { overwrite: true });
}

const pickFolder = () =>
  Directory.pickDirectoryAsync().catch((error) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });

export const files = {
  // The file outlives the share sheet, because Android's receiving app may read it much later.
  async share({ name, type, text }) {
    if (!(await isAvailableAsync())) {
      throw new UserError("Couldn't export: sharing isn't available on this phone.");
    }
    const file = new File(Paths.cache, EXPORTS, name);
    await writing(() => {
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
    });
    await shareAsync(file.uri, FILE_TYPES[type]);
  },

  /** Resolves to whether the person chose a folder. */
  async saveToFolder({ name, type, text }) {
    const folder = await pickFolder();
    if (folder) await writing(() => folder.createFile(name, FILE_TYPES[type].mimeType).write(text));
    return Boolean(folder);
  },

  /** The text of a file that the person picks, or `null` for none. `checkSize` can refuse it unread. */
  async pickText(checkSize) {
    try {
      // Any type is offered: mail and cloud apps often relabel JSON. Android's file is read where it
      // lies, since Expo Go may not open the picker's copy. iOS always makes one, in the tmp folder.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      if (!assets) return null;
      const file = new File(assets[0].uri);
      if (Platform.OS === 'ios') moveToCache(file);
      checkSize(file.size);
      // Bytes that are not UTF-8 become U+FFFD. On iOS, `text()` would throw.
      return new TextDecoder().decode(await file.bytes());
    } finally {
      clear(PICKED);
    }
  },

  clearCopies: async () => [EXPORTS, PICKED].forEach(clear),
};
