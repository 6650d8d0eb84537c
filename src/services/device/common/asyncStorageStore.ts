import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from '../../../types/device';

/** One row per item, so that two writers never overwrite each other's items. */
export function createAsyncStorageStore(prefix: string): TextStore {
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),

    async entries() {
      const keys = await AsyncStorage.getAllKeys();
      const rows = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
      return rows.flatMap(([key, value]) => (value === null ? [] : [[key.slice(prefix.length), value]]));
    },
  };
}
