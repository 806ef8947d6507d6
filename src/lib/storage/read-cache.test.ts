import AsyncStorage from '@react-native-async-storage/async-storage';
import { ReadCache } from './read-cache';

// Each Devanagari character takes three bytes, so three such values fit and four do not.
const VALUE_OF_600_KB = 'क'.repeat(200_000);

async function getCachedKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key !== 'readCacheIndex').sort();
}

test('concurrent writes beyond the limit evict the oldest entry', async () => {
  const cache = new ReadCache();
  await Promise.all(['a', 'b', 'c', 'd'].map((key) => cache.write(key, VALUE_OF_600_KB)));
  expect(await getCachedKeys()).toEqual(['b', 'c', 'd']);
});

test('a pinned entry outlasts newer unpinned entries', async () => {
  const cache = new ReadCache();
  await cache.write('a', VALUE_OF_600_KB, true);
  await Promise.all(['b', 'c', 'd'].map((key) => cache.write(key, VALUE_OF_600_KB)));
  expect(await getCachedKeys()).toEqual(['a', 'c', 'd']);
});

test('a value above the limit is refused and evicts nothing', async () => {
  const cache = new ReadCache();
  await cache.write('a', 1);
  expect(await cache.write('b', VALUE_OF_600_KB.repeat(4))).toBe(false);
  expect(await getCachedKeys()).toEqual(['a']);
});

test('the limit covers entries written before a restart', async () => {
  for (const key of ['a', 'b', 'c', 'd']) {
    await new ReadCache().write(key, VALUE_OF_600_KB);
  }
  expect(await getCachedKeys()).toEqual(['b', 'c', 'd']);
});
