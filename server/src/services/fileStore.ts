import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { HOUR_MS } from '@docketwell/domain';

/** An upload that has arrived whole, and that no record refers to yet. */
export interface IncomingFile {
  path: string;
  size: number;
  sha256: string;
}

export interface FileStore {
  root: string;
  pathOf(storageKey: string): string;
  receive(bytes: Readable): Promise<IncomingFile>;
  /** Resolves with the storage key once the file would survive a power cut. */
  keep(file: IncomingFile): Promise<string>;
  /** Does nothing to a file that was kept. */
  discard(file: Pick<IncomingFile, 'path'>): Promise<void>;
  /** Deletes what killed processes left half received. */
  sweep(): Promise<void>;
}

const OWNER_ONLY = { recursive: true, mode: 0o700 };

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function openFileStore(root: string): Promise<FileStore> {
  const incomingDir = join(root, 'incoming');
  await mkdir(incomingDir, OWNER_ONLY);

  const pathOf = (storageKey: string): string => join(root, storageKey);
  const discard = ({ path }: Pick<IncomingFile, 'path'>): Promise<void> => rm(path, { force: true });

  return {
    root,
    pathOf,
    discard,

    async receive(bytes) {
      const path = join(incomingDir, randomUUID());
      const hash = createHash('sha256');
      const output = createWriteStream(path, { mode: 0o600 });
      try {
        await pipeline(
          bytes.on('data', (chunk: Buffer) => hash.update(chunk)),
          output,
        );
      } catch (error) {
        await discard({ path });
        throw error;
      }
      return { path, size: output.bytesWritten, sha256: hash.digest('hex') };
    },

    async keep(file) {
      const name = randomUUID();
      const storageKey = `${name.slice(0, 2)}/${name}`;
      const path = pathOf(storageKey);
      await Promise.all([flushToDisk(file.path), mkdir(dirname(path), OWNER_ONLY)]);
      await rename(file.path, path);
      await Promise.all([flushToDisk(dirname(path)), flushToDisk(root)]);
      return storageKey;
    },

    async sweep() {
      for (const name of await readdir(incomingDir)) {
        const path = join(incomingDir, name);
        // Another process may keep or discard the file at any moment.
        const facts = await stat(path).catch(() => null);
        if (facts && Date.now() - facts.mtimeMs > HOUR_MS) await discard({ path });
      }
    },
  };
}
