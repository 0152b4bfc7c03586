// The file that holds the spare copy, outside every backup. Its name is a serial number and the
// storage keys that it covers, as in "7_settings_drinks", so launch can check those without reading it.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { writing } from '../journal/errors';

// iOS backs up Documents. Android backs up nothing of this app, and clears its cache more readily.
const folder = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'Spare');

const serialOf = (file) => parseInt(file?.name, 10) || 0;

const allFiles = () => (folder().exists ? folder().list() : []);

const newest = () =>
  allFiles()
    .filter(serialOf)
    .sort((a, b) => serialOf(b) - serialOf(a))[0];

// Neither a write nor a move over another file is atomic. So a copy gets its number only once it is
// whole, and the last one goes only after that.
function replace(text, keys) {
  const name = [serialOf(newest()) + 1, ...keys].join('_');
  try {
    const draft = new File(folder(), 'draft');
    draft.create({ intermediates: true, overwrite: true });
    draft.write(text);
    draft.moveSync(new File(folder(), name));
  } finally {
    const kept = newest()?.name;
    allFiles().forEach((file) => file.name !== kept && file.delete());
  }
}

export const spareFile = {
  keys: () => newest()?.name.split('_').slice(1) ?? [],

  // On iOS, `text()` would throw for a single garbled byte.
  async read() {
    const bytes = await newest()?.bytes();
    return bytes ? new TextDecoder().decode(bytes) : null;
  },

  async replace(makeText, keys) {
    const text = makeText();
    await writing(() => replace(text, keys));
  },

  remove() {
    if (folder().exists) folder().delete();
  },
};
