// Stand-ins for the native modules, written from their sources and backed by ./phone.
const { phone: mockPhone, resetPhone } = require('./phone');

resetPhone();

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: (key) => mockPhone.storage.getItem(key),
  setItem: (key, text) => mockPhone.storage.setItem(key, text),
  multiRemove: (keys) => mockPhone.storage.multiRemove(keys),
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: mockPhone.timeZone, uses24hourClock: true }],
  getLocales: () => [
    { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' },
  ],
}));

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

jest.mock('expo-sharing', () => ({
  isAvailableAsync: async () => mockPhone.canShare,
  shareAsync: async (path) => void mockPhone.shared.push(path),
}));

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (mockPhone.picked === null) return { canceled: true, assets: null };
    const copies = [
      require('react-native').Platform.OS === 'ios' && 'file:///tmp/app-Inbox/journal.json',
      copyToCacheDirectory && 'file:///cache/DocumentPicker/copy.json',
    ].filter(Boolean);
    copies.forEach((uri) => mockPhone.files.set(uri, mockPhone.picked));
    return { canceled: false, assets: [{ uri: copies.at(-1) ?? 'content://journal.json' }] };
  },
}));

jest.mock('expo-file-system', () => {
  function File(...parts) {
    const { files } = mockPhone;
    return {
      uri: parts.join('/'),
      get size() {
        return files.get(this.uri)?.length ?? null;
      },
      create() {
        files.set(this.uri, '');
      },
      write(text) {
        files.set(this.uri, text);
      },
      async text() {
        return files.get(this.uri);
      },
      moveSync(directory) {
        if (!directory.exists) throw new Error('No such folder');
        const from = this.uri;
        this.uri = `${directory.uri}/${from.split('/').pop()}`;
        files.set(this.uri, files.get(from)).delete(from);
      },
    };
  }
  function Directory(...parts) {
    const { files, folders } = mockPhone;
    const uri = parts.join('/');
    const inside = () => [...files.keys()].filter((file) => file.startsWith(`${uri}/`));
    return {
      uri,
      get exists() {
        return folders.has(uri) || inside().length > 0;
      },
      create: () => folders.add(uri),
      delete() {
        inside().forEach((file) => files.delete(file));
        folders.delete(uri);
      },
    };
  }
  return { File, Directory, Paths: { cache: 'file:///cache' } };
});
