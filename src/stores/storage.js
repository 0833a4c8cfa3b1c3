import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * The storage of the persisted stores. A corrupt entry reads as missing and a failed write is
 * logged, so the app keeps working from memory.
 */
export const storeStorage = {
  async getItem(key) {
    try {
      return JSON.parse(await AsyncStorage.getItem(key));
    } catch (error) {
      console.warn(`Ignoring unreadable storage key=${key}`, error);
      return null;
    }
  },
  async setItem(key, value) {
    try {
      await AsyncStorage.setItem(key, JSON.stringify(value));
    } catch (error) {
      console.warn(`Could not write storage key=${key}`, error);
    }
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
};
