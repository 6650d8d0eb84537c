import { oneAtATime } from '@docketwell/domain';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
} from 'expo-crypto';
import type { Secrets } from './secrets';

// Twelve bytes, in base64.
const NONCE_CHARACTERS = 16;

export interface Cipher {
  encrypt(text: string): Promise<string>;
  /** Rejects when the text was altered, or encrypted under another key. */
  decrypt(sealed: string): Promise<string>;
  /** Always the same for one text, and impossible to guess at without the key. */
  disguise(text: string): Promise<string>;
}

/** AES-256-GCM under a key that is made on first use and kept in the secure store. */
export function createCipherSource(secrets: Secrets): () => Promise<Cipher> {
  const inTurn = oneAtATime();
  let cipher: Cipher | undefined;
  return () => inTurn(async () => (cipher ??= await openCipher(secrets)));
}

async function openCipher(secrets: Secrets): Promise<Cipher> {
  const keyText = (await secrets.read('storageKey')) ?? (await saveNewKey(secrets));
  const key = await AESEncryptionKey.import(keyText, 'base64');

  return {
    async encrypt(text) {
      const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
      return sealed.combined('base64');
    },

    async decrypt(sealed) {
      // Not `fromCombined`, which takes no base64 on Android.
      const parts = AESSealedData.fromParts(sealed.slice(0, NONCE_CHARACTERS), sealed.slice(NONCE_CHARACTERS));
      const bytes = await aesDecryptAsync(parts, key);
      // Android returns its whole output buffer, which may be longer than the text.
      return new TextDecoder().decode(bytes.subarray(0, parts.combinedSize - parts.ivSize - parts.tagSize));
    },

    disguise: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, `${text}:${keyText}`),
  };
}

async function saveNewKey(secrets: Secrets): Promise<string> {
  const key = await AESEncryptionKey.generate();
  const keyText = await key.encoded('base64');
  await secrets.write('storageKey', keyText);
  return keyText;
}
