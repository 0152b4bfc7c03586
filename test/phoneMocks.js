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
  removeItem: (key) => mockPhone.storage.removeItem(key),
  getAllKeys: () => mockPhone.storage.getAllKeys(),
  multiSet: (entries) => mockPhone.storage.multiSet(entries),
  multiRemove: (keys) => mockPhone.storage.multiRemove(keys),
  clear: () => mockPhone.storage.clear(),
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

// Android gives the file where it lies, or a copy outside Expo Go's folders. iOS always copies it.
jest.mock('expo-document-picker', () => ({
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (mockPhone.picked === null) return { canceled: true, assets: null };
    const uris = require('react-native')
      .Platform.select({
        ios: ['file:///tmp/app-Inbox/journal.json', 'file:///cache/DocumentPicker/copy.json'],
        android: ['content://downloads/journal.json', 'file:///unscoped/DocumentPicker/copy.json'],
      })
      .slice(0, copyToCacheDirectory ? 2 : 1);
    uris.forEach((uri) => mockPhone.files.set(uri, mockPhone.picked));
    return { canceled: false, assets: [{ uri: uris.at(-1) }] };
  },
}));

jest.mock('expo-file-system', () => require('./fileSystem'));
