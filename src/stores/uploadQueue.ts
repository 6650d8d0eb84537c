import { refuse, type Problem } from '@docketwell/domain';
import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { ReadCache } from '../services/cache/readCache';
import { inBackground, reportFault } from '../services/faults';
import { openSavedUploads, type NewUpload, type SavedUpload } from '../services/savedUploads';
import type { Api } from '../types/api';
import type { Device, DeviceFile } from '../types/device';
import { isPassing, problemOf } from '../utils/problems';

export interface UploadQueue {
  items: SavedUpload[];
  sending: { id: string; bytes: number } | null;
  add(uploads: readonly NewUpload[]): Promise<void>;
  open(upload: SavedUpload): Promise<DeviceFile>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
  discardAll(): Promise<void>;
  /** Shows what another tab has changed. */
  reload(): Promise<void>;
  /** Tries, one at a time, every item that the server has not refused. */
  drain(): void;
  /** Stops for good, and leaves the items saved for this user's next sign-in. */
  close(): void;
}

const FILE_GONE: Problem = {
  status: 410,
  code: 'file_gone',
  message: 'The file is no longer on this device. Attach it again.',
};

/** Any other failure is the server's answer, and waits for the user. */
function triesAgainByItself(problem: Problem): boolean {
  return isPassing(problem) || problem.status === 401 || problem.status === 429;
}

export function createUploadQueue(userId: string, api: Api, device: Device, cache: ReadCache): StoreApi<UploadQueue> {
  const saved = openSavedUploads(userId, device);
  let closed = false;
  let transfer = new AbortController();
  let lastPass = Promise.resolve();
  let passWaiting = false;

  return createStore<UploadQueue>((set, get) => {
    const reload = async (): Promise<void> => set({ items: await saved.all() });

    const open = async ({ id, file }: SavedUpload): Promise<DeviceFile> =>
      (await device.files.openKept(id, file)) ?? refuse(FILE_GONE);

    async function send(upload: SavedUpload): Promise<void> {
      const { id, title, place } = upload;
      const { signal } = (transfer = new AbortController());
      const onProgress = (bytes: number): void => set({ sending: { id, bytes } });
      onProgress(0);
      try {
        const file = await open(upload);
        if (signal.aborted) return;
        await api.documents.upload({ ...place, title, fileName: file.name }, file, id, { signal, onProgress });
        await saved.remove(id);
        await cache.outdate(place.ownerUserId ? { topic: 'medical' } : { topic: 'legal', caseId: place.caseId });
      } catch (error) {
        reportFault(device, 'upload', error);
        if (!signal.aborted) await saved.setProblem(id, problemOf(error));
      } finally {
        set({ items: await saved.all(), sending: null });
      }
    }

    async function pass(): Promise<void> {
      passWaiting = false;
      await reload();
      for (const { id } of get().items) {
        const item = get().items.find((waiting) => waiting.id === id);
        if (closed || !onlineManager.isOnline()) return;
        if (item && (!item.problem || triesAgainByItself(item.problem))) await send(item);
      }
    }

    function drain(): void {
      if (passWaiting) return;
      passWaiting = true;
      const next = (): Promise<void> => device.tabs?.inTurn('uploads', pass) ?? pass();
      lastPass = lastPass.then(next, next);
      inBackground(device, 'upload', lastPass);
    }

    return {
      items: [],
      sending: null,
      open,
      reload,
      drain,
      add: (uploads) => saved.add(uploads).then(reload).then(drain),
      retry: (id) => saved.setProblem(id, undefined).then(reload).then(drain),
      discard(id) {
        if (get().sending?.id === id) transfer.abort();
        return saved.remove(id).then(reload);
      },
      async discardAll() {
        await Promise.all((await saved.all()).map(({ id }) => saved.remove(id)));
      },
      close() {
        closed = true;
        transfer.abort();
      },
    };
  });
}
