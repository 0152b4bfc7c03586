// iOS keeps a long value in a file of its own, and forgets the key if that file cannot be read.
// Removing the key would then leave the file behind, so a long value is written over it first.
import AsyncStorage from '@react-native-async-storage/async-storage';

const LONG_VALUE = ' '.repeat(1025);

const forgotten = new Set();

export const storage = {
  async getItem(key) {
    try {
      const text = await AsyncStorage.getItem(key);
      if (text !== null) forgotten.delete(key);
      return text;
    } catch (error) {
      forgotten.add(key);
      throw error;
    }
  },

  setItem: (key, text) => AsyncStorage.setItem(key, text),

  async multiRemove(keys) {
    const strays = keys.filter((key) => forgotten.has(key));
    // A phone too full for these writes must still remove the rest.
    await Promise.allSettled(strays.map((key) => AsyncStorage.setItem(key, LONG_VALUE)));
    await AsyncStorage.multiRemove(keys);
    strays.forEach((key) => forgotten.delete(key));
  },
};
