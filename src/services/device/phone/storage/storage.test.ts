import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { createStorage } from '.';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (name) => mockKeychain.get(name) ?? null),
  setItemAsync: async (name, value) => mockKeychain.set(name, value),
  deleteItemAsync: async (name) => mockKeychain.delete(name),
}));

const signedIn = { accessToken: 'access-1', refreshToken: 'refresh-1', user: { id: 'u1', fullName: 'Nadia Karim' } };

async function rowsOnDisk(prefix = '') {
  const keys = await AsyncStorage.getAllKeys();
  return AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
}

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

describe('tokens', () => {
  test('survive a restart, in the secure store only', async () => {
    await createStorage().tokens.save(signedIn);
    expect(await createStorage().tokens.load()).toEqual(signedIn);
    expect(String(await rowsOnDisk())).not.toMatch(/access-1|refresh-1|Nadia/);
  });

  test('a sign-out wins over a save that is still under way', async () => {
    const { tokens } = createStorage();
    await Promise.all([tokens.save(signedIn), tokens.clear()]);
    expect(await tokens.load()).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });

  test('a first launch erases what an earlier install left in the keychain', async () => {
    const earlier = createStorage();
    await Promise.all([earlier.tokens.save(signedIn), earlier.vault.setItem('draft', 'text')]);
    await AsyncStorage.clear();

    expect(await createStorage().tokens.load()).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });
});

describe.each(['cache', 'vault'])('the %s', (name) => {
  test('reads back any script after a restart, until removed', async () => {
    await createStorage()[name].setItem('search أحمد', '{"title":"Société 𠮷"}');
    const store = createStorage()[name];
    expect(await store.getItem('search أحمد')).toBe('{"title":"Société 𠮷"}');
    expect(await store.entries()).toEqual([['search أحمد', '{"title":"Société 𠮷"}']]);

    await store.removeItem('search أحمد');
    expect(await store.getItem('search أحمد')).toBeNull();
  });

  test('shows neither key nor value on disk', async () => {
    await createStorage()[name].setItem('search oncology', 'biopsy result');
    const [[key, row]] = await rowsOnDisk(name);
    expect(key + row + Buffer.from(row, 'base64')).not.toMatch(/oncology|biopsy/);
  });

  test('a removal wins over a write that is still being encrypted', async () => {
    const store = createStorage()[name];
    await Promise.all([store.setItem('a', '1'), store.removeItem('a')]);
    expect(await rowsOnDisk(name)).toEqual([]);
  });

  test('a damaged row reads as missing and spoils no other', async () => {
    const store = createStorage()[name];
    await Promise.all([store.setItem('a', '1'), store.setItem('b', '2')]);
    const [[key, row]] = await rowsOnDisk(name);
    await AsyncStorage.setItem(key, row.slice(0, -4));

    expect(await store.getItem('a')).toBeNull();
    expect(await store.entries()).toEqual([['b', '2']]);
  });
});

test('cache and vault make one key between them when first used together', async () => {
  const first = createStorage();
  await Promise.all([first.cache.setItem('a', '1'), first.vault.setItem('a', '2')]);
  const { cache, vault } = createStorage();
  expect([await cache.getItem('a'), await vault.getItem('a')]).toEqual(['1', '2']);
});

test('a keychain that fails once costs neither the key nor the queue', async () => {
  await createStorage().vault.setItem('upload', 'waiting');
  const { vault } = createStorage();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));
  await expect(vault.getItem('upload')).rejects.toThrow('locked');
  expect(await vault.getItem('upload')).toBe('waiting');
});

test('the cache stays within 3 MB on disk and never pushes out the vault', async () => {
  const { cache, vault } = createStorage();
  await vault.setItem('upload', 'waiting');
  for (let page = 0; page < 20; page++) await cache.setItem(`page ${page}`, 'م'.repeat(100_000));

  const bytes = Buffer.byteLength((await rowsOnDisk('cache')).flat().join(''));
  expect(bytes).toBeLessThanOrEqual(3 * 1024 * 1024);
  expect(bytes).toBeGreaterThan(2.5 * 1024 * 1024);
  expect(await cache.getItem('page 0')).toBeNull();
  expect(await cache.getItem('page 19')).toHaveLength(100_000);
  expect(await vault.getItem('upload')).toBe('waiting');
});
