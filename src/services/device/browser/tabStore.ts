import type { TextStore } from '../../../types/device';
import { promised } from '../common/promised';

/** Survives a reload and ends with the tab, so a shared computer keeps no case or health data. */
export function createTabStore(prefix: string): TextStore {
  return {
    getItem: (key) => promised(() => sessionStorage.getItem(prefix + key)),
    setItem: (key, value) => promised(() => sessionStorage.setItem(prefix + key, value)),
    removeItem: (key) => promised(() => sessionStorage.removeItem(prefix + key)),
    entries: () => promised(() => entriesUnder(prefix)),
  };
}

function entriesUnder(prefix: string): [key: string, value: string][] {
  return Object.entries<string>(sessionStorage)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]) => [key.slice(prefix.length), value]);
}
