import { createStore, type StoreApi } from 'zustand';
import { createReadCache, type ReadCache } from '../services/cache/readCache';
import type { Api, SessionUser } from '../types/api';
import type { Device } from '../types/device';
import { createDrafts, type DraftStore } from './drafts';
import { createUploadQueue, type UploadQueue } from './uploadQueue';

/** Everything that belongs to one sign-in. The next gets a new one, so nothing passes from one person to another. */
export interface Workspace {
  /** Differs for each sign-in. */
  id: number;
  user: StoreApi<SessionUser>;
  /** This device's time, moved on once a minute. */
  clock: StoreApi<{ deviceNow: number }>;
  cache: ReadCache;
  uploads: StoreApi<UploadQueue>;
  drafts: DraftStore;
}

let lastId = 0;

export function openWorkspace(user: SessionUser, api: Api, device: Device): Workspace {
  const cache = createReadCache(user.id, device.cache);
  return {
    id: ++lastId,
    user: createStore(() => user),
    clock: createStore(() => ({ deviceNow: Date.now() })),
    cache,
    uploads: createUploadQueue(user.id, api, device, cache),
    drafts: createDrafts(user.id, device.vault),
  };
}
