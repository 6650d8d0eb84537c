import type { Device } from '../../../../types/device';
import { createAsyncStorageStore } from '../../common/asyncStorageStore';
import { createBoundedStore } from '../../common/boundedStore';
import { createCipherSource } from './cipher';
import { createEncryptedStore } from './encryptedStore';
import { createSecrets } from './secrets';
import { createTokenStore } from './tokens';

// Android gives AsyncStorage 6 MB in all, and the upload queue must always find room.
const CACHE_BYTES = 3 * 1024 * 1024;

export function createStorage(): Pick<Device, 'tokens' | 'cache' | 'vault'> {
  const secrets = createSecrets();
  const getCipher = createCipherSource(secrets);

  return {
    tokens: createTokenStore(secrets),
    cache: createEncryptedStore(createBoundedStore(createAsyncStorageStore('cache:'), CACHE_BYTES), getCipher),
    vault: createEncryptedStore(createAsyncStorageStore('vault:'), getCipher),
  };
}
