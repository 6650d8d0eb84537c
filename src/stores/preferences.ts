import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '../constants/theme';
import type { TextStore } from '../types/device';

export type ThemeChoice = Scheme | 'system';

/** Choices that belong to the device, whoever signs in. */
export interface Preferences {
  theme: ThemeChoice;
  reminderHintSeen: boolean;
}

export function createPreferences(vault: TextStore): StoreApi<Preferences> {
  return createStore<Preferences>()(
    persist((): Preferences => ({ theme: 'system', reminderHintSeen: false }), {
      name: 'preferences',
      storage: createJSONStorage(() => vault),
    }),
  );
}
