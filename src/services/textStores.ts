import type { TextStore } from '../types/device';

/** The part of a store whose keys start with the prefix. */
export function shelfOf(store: TextStore, prefix: string): TextStore {
  return {
    getItem: (key) => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    removeItem: (key) => store.removeItem(prefix + key),
    entries: async () =>
      (await store.entries())
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, value]) => [key.slice(prefix.length), value]),
  };
}

export async function emptyStore(store: TextStore): Promise<void> {
  await Promise.all((await store.entries()).map(([key]) => store.removeItem(key)));
}
