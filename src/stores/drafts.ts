import type { DocumentLink } from '@docketwell/domain';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TextStore } from '../types/device';

export interface MessageDraft {
  body: string;
  document: DocumentLink | null;
  /** Saved with the text, so that sending again after a restart cannot double a message whose reply was lost. */
  idempotencyKey: string;
}

export interface Drafts {
  byCase: Partial<Record<string, MessageDraft>>;
}

export function createDrafts(userId: string, vault: TextStore): StoreApi<Drafts> {
  return createStore<Drafts>()(
    persist(() => ({ byCase: {} }), { name: `drafts:${userId}`, storage: createJSONStorage(() => vault) }),
  );
}
