import type { TextStore } from '../../../types/device';

/** Survives a reload and ends with the tab, so a shared computer keeps no case or health data. */
export function createTabStore(prefix: string): TextStore {
  return {
    getItem: async (key) => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(prefix + key),
    entries: async () =>
      Object.entries<string>(sessionStorage)
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, value]) => [key.slice(prefix.length), value]),
  };
}
