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

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: mockPhone.timeZone }],
  getLocales: () => [
    { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' },
  ],
}));

jest.mock('expo-sharing', () => ({
  isAvailableAsync: async () => mockPhone.canShare,
  shareAsync: async (path) => void mockPhone.shared.push(path),
}));

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    if (mockPhone.picked === null) return { canceled: true, assets: null };
    const uri = 'file:///cache/DocumentPicker/copy.json';
    mockPhone.cache.set(uri, mockPhone.picked);
    return { canceled: false, assets: [{ uri }] };
  },
}));

jest.mock('expo-file-system', () => {
  function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      size: mockPhone.cache.get(uri)?.length ?? 0,
      create: () => mockPhone.cache.set(uri, ''),
      write: (text) => mockPhone.cache.set(uri, text),
      text: async () => mockPhone.cache.get(uri),
    };
  }
  function Directory(...parts) {
    const inside = [...mockPhone.cache.keys()].filter((uri) =>
      uri.startsWith(`${parts.join('/')}/`),
    );
    return {
      exists: inside.length > 0,
      delete: () => inside.forEach((uri) => mockPhone.cache.delete(uri)),
    };
  }
  return { File, Directory, Paths: { cache: 'file:///cache' } };
});
