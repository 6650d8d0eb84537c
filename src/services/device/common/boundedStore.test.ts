import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStorageStore } from './asyncStorageStore';
import { createBoundedStore } from './boundedStore';

// Three rows of this value fit, and a fourth does not.
const VALUE = 'x'.repeat(27);
const openStore = () => createBoundedStore(createAsyncStorageStore('cache:'), 100);
const keysOf = async (store) => (await store.entries()).map(([key]) => key).sort();
const writeAll = (store, keys) => Promise.all([...keys].map((key) => store.setItem(key, VALUE)));

beforeEach(() => AsyncStorage.clear());

test('gives a value back as it was written', async () => {
  await openStore().setItem('a', '09:30');
  expect(await openStore().getItem('a')).toBe('09:30');
  expect(await openStore().entries()).toEqual([['a', '09:30']]);
  expect(await openStore().getItem('b')).toBeNull();
});

test('drops what was written longest ago, and a rewrite counts as new', async () => {
  const store = openStore();
  await writeAll(store, 'abcad');
  expect(await keysOf(store)).toEqual(['a', 'c', 'd']);
});

test('remembers the order and the sizes after a restart', async () => {
  await writeAll(openStore(), 'abca');
  await writeAll(openStore(), 'd');
  await writeAll(openStore(), 'e');
  expect(await keysOf(openStore())).toEqual(['a', 'd', 'e']);
});

test('a removal frees its room', async () => {
  const store = openStore();
  await writeAll(store, 'abc');
  await store.removeItem('c');
  await writeAll(store, 'd');
  expect(await keysOf(store)).toEqual(['a', 'b', 'd']);
});

test('a value too long to keep takes its stale copy along, and nothing else', async () => {
  const store = openStore();
  await writeAll(store, 'abc');
  await store.setItem('b', 'x'.repeat(90));
  expect(await keysOf(store)).toEqual(['a', 'c']);
});

test('a failed write is reported and does not stop the next', async () => {
  const store = openStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await expect(store.setItem('a', VALUE)).rejects.toThrow('disk full');
  await writeAll(store, 'b');
  expect(await keysOf(store)).toEqual(['b']);
});
