import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { Document } from '@docketwell/domain';
import { sql } from '../../db/sql';
import type { Services } from '../../services';

type StoredFile = Pick<Document, 'id' | 'storageKey' | 'sha256'>;

export interface DamagedFile extends StoredFile {
  fault: 'missing' | 'changed';
}

async function hashOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Reads every stored file, deleted documents' too, against the hash taken on its arrival. */
export async function findDamagedFiles({ db, files }: Services): Promise<{ checked: number; damaged: DamagedFile[] }> {
  const stored = await db.all<StoredFile>(sql`SELECT id, storage_key, sha256 FROM documents ORDER BY storage_key`);
  const damaged: DamagedFile[] = [];
  for (const file of stored) {
    const sha256 = await hashOf(files.pathOf(file.storageKey)).catch(() => null);
    if (sha256 !== file.sha256) damaged.push({ ...file, fault: sha256 ? 'changed' : 'missing' });
  }
  return { checked: stored.length, damaged };
}
