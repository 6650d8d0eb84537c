import type { Problem } from '@docketwell/domain';
import { randomUUID } from 'expo-crypto';
import type { Device, FileFacts } from '../types/device';
import type { Attachment, Destination } from '../types/ui';
import { shelfOf } from './textStores';

export type NewUpload = Attachment & Destination;

/** Stored as JSON on devices, so a later release must still read this shape. */
export interface SavedUpload extends Omit<NewUpload, 'file'> {
  /** Also the name of its kept bytes, and its idempotency key. */
  id: string;
  file: FileFacts;
  addedAt: number;
  /** Why the last try failed. */
  problem?: Problem;
}

/** One user's waiting uploads. Each has a key of its own, so tabs that share the store never overwrite each other. */
export interface SavedUploads {
  all(): Promise<SavedUpload[]>;
  /** Saves all of them or none. */
  add(uploads: readonly NewUpload[]): Promise<void>;
  setProblem(id: string, problem: Problem | undefined): Promise<void>;
  remove(id: string): Promise<void>;
}

export function openSavedUploads(userId: string, { vault, files }: Device): SavedUploads {
  const shelf = shelfOf(vault, `upload:${userId}:`);
  const save = (upload: SavedUpload): Promise<void> => shelf.setItem(upload.id, JSON.stringify(upload));

  async function remove(id: string): Promise<void> {
    await shelf.removeItem(id);
    await files.discardKept(id);
  }

  return {
    remove,

    all: async () =>
      (await shelf.entries()).map(([, text]) => JSON.parse(text) as SavedUpload).sort((a, b) => a.addedAt - b.addedAt),

    async add(uploads) {
      const added = uploads.map((upload, index) => ({ ...upload, id: randomUUID(), addedAt: Date.now() + index }));
      try {
        for (const { id, file } of added) await file.keepAs(id);
        for (const { file, ...upload } of added) {
          await save({ ...upload, file: { name: file.name, mimeType: file.mimeType, sizeBytes: file.sizeBytes } });
        }
      } catch (error) {
        await Promise.all(added.map(({ id }) => remove(id)));
        throw error;
      }
      added.forEach(({ file }) => file.release());
    },

    async setProblem(id, problem) {
      const text = await shelf.getItem(id);
      if (text) await save({ ...(JSON.parse(text) as SavedUpload), problem });
    },
  };
}
