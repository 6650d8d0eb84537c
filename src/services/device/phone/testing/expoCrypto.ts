// expo-crypto's interface over Node's AES-GCM and SHA-256.
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export const digestStringAsync = async (algorithm, text) => createHash(algorithm).update(text).digest('hex');

const keyOf = (secret) => ({ secret, encoded: async (encoding) => secret.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

const sealedOf = (iv, tagged) => ({
  iv,
  tagged,
  ivSize: iv.length,
  tagSize: 16,
  combinedSize: iv.length + tagged.length,
  combined: async (encoding) => Buffer.concat([iv, tagged]).toString(encoding),
});

export const AESSealedData = {
  fromParts: (iv, tagged) => sealedOf(Buffer.from(iv, 'base64'), Buffer.from(tagged, 'base64')),
};

export async function aesEncryptAsync(bytes, { secret }) {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', secret, iv);
  return sealedOf(iv, Buffer.concat([cipher.update(bytes), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ iv, tagged }, { secret }) {
  const decipher = createDecipheriv('aes-256-gcm', secret, iv).setAuthTag(tagged.subarray(-16));
  // With room to spare, as Android's buffer may have.
  return Buffer.concat([decipher.update(tagged.subarray(0, -16)), decipher.final()], tagged.length);
}
