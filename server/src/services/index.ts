import { connectDatabase, type Database } from '../db/database';
import { SetupError, type Settings } from '../settings';
import { openFileStore, type FileStore } from './fileStore';
import type { Log } from './log';
import { createMailer, type Mailer } from './mailer';

/** What an entry point hands to the server. */
export interface Services {
  settings: Settings;
  db: Database;
  mailer: Mailer;
  files: FileStore;
  clock: () => Date;
  log: Log;
}

export async function openServices(settings: Settings, log: Log): Promise<Services> {
  const files = await openFileStore(settings.storageDir).catch((cause: unknown) => {
    throw new SetupError('STORAGE_DIR must be a folder that this user can write to.', { cause });
  });
  const db = await connectDatabase(settings.databaseUrl);
  return { settings, db, mailer: createMailer(settings), files, clock: () => new Date(), log };
}
