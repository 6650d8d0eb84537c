import { oneAtATime } from '@docketwell/domain';
import type { TextStore } from '../../../../types/device';
import type { Cipher } from './cipher';

type Entry = [key: string, value: string];

/** A key can hold search words, so it is encrypted along with its value and the row goes by a disguise. */
export function createEncryptedStore(rows: TextStore, getCipher: () => Promise<Cipher>): TextStore {
  const inTurn = oneAtATime();

  // In turn, or a write that is still being encrypted could land after the removal that followed it.
  function withCipher<Result>(work: (cipher: Cipher) => Promise<Result>): Promise<Result> {
    return inTurn(() => getCipher().then(work));
  }

  return {
    getItem: (key) =>
      withCipher(async (cipher) => {
        const row = await rows.getItem(await cipher.disguise(key));
        const entry = row === null ? null : await readEntry(cipher, row);
        return entry?.[0] === key ? entry[1] : null;
      }),

    setItem: (key, value) =>
      withCipher(async (cipher) => {
        const row = await cipher.encrypt(JSON.stringify([key, value] satisfies Entry));
        await rows.setItem(await cipher.disguise(key), row);
      }),

    removeItem: (key) => withCipher(async (cipher) => rows.removeItem(await cipher.disguise(key))),

    entries: () =>
      withCipher(async (cipher) => {
        const stored = await rows.entries();
        const entries = await Promise.all(stored.map(([, row]) => readEntry(cipher, row)));
        return entries.filter((entry) => entry !== null);
      }),
  };
}

/** Null for a damaged row or one whose key is lost, which must not make the others unreadable. */
function readEntry(cipher: Cipher, row: string): Promise<Entry | null> {
  return cipher.decrypt(row).then(
    (text) => JSON.parse(text) as Entry,
    () => null,
  );
}
