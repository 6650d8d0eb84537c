import type { DocumentLink } from '@docketwell/domain';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TextStore } from '../types/device';

export interface MessageDraft {
  body: string;
  document: DocumentLink | null;
  /** Saved with the text, so that sending again after a restart cannot double a message whose reply was lost. */
  idempotencyKey: string;
}

interface Drafts {
  byCase: Partial<Record<string, MessageDraft>>;
}

export type DraftStore = Mutate<StoreApi<Drafts>, [['zustand/persist', unknown]]>;

export function createDrafts(userId: string, vault: TextStore): DraftStore {
  return createStore<Drafts>()(
    persist(() => ({ byCase: {} }), { name: `drafts:${userId}`, storage: createJSONStorage(() => vault) }),
  );
}
