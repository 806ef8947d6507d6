import AsyncStorage from '@react-native-async-storage/async-storage';
import { readJson, removeKeys, writeJson } from './json-storage';

/** Android limits AsyncStorage to about 6 MB in total and 2 MB per entry. */
const READ_CACHE_LIMIT_BYTES = 1_900_000;

const INDEX_KEY = 'readCacheIndex';

interface IndexEntry {
  key: string;
  sizeBytes: number;
  isPinned: boolean;
}

/** Returns the UTF-8 size of `text`; it overestimates a surrogate pair by two bytes. */
function getSizeBytes(text: string): number {
  let sizeBytes = 0;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    sizeBytes += 1 + Number(codeUnit >= 0x80) + Number(codeUnit >= 0x800);
  }
  return sizeBytes;
}

/**
 * Stores data that the server can send again, within one size limit for all users of the device.
 * Eviction takes the least recently written entries first, and pinned entries last.
 */
export class ReadCache {
  /** The latest operation. Chaining on it serializes updates of the index. */
  private lastOperation: Promise<unknown> = Promise.resolve();

  async read<Value>(key: string): Promise<Value | undefined> {
    await this.lastOperation;
    return readJson<Value>(key).catch(() => undefined);
  }

  /** Resolves to false when the value was not stored. An unpinned value evicts no pinned one. */
  write(key: string, value: unknown, isPinned = false): Promise<boolean> {
    return this.enqueue(async (index) => {
      const json = JSON.stringify(value);
      const entry = { key, sizeBytes: getSizeBytes(key + json), isPinned };
      const otherEntries = index.filter((other) => other.key !== key);
      const pinnedEntries = otherEntries.filter((other) => other.isPinned);
      const unpinnedEntries = otherEntries.filter((other) => !other.isPinned);
      const evictionOrder = isPinned
        ? [...unpinnedEntries, ...pinnedEntries, entry]
        : [...unpinnedEntries, entry, ...pinnedEntries];

      let totalBytes = 0;
      const keptEntries = [...evictionOrder]
        .reverse()
        .filter(({ sizeBytes }) => {
          const fits = totalBytes + sizeBytes <= READ_CACHE_LIMIT_BYTES;
          totalBytes += fits ? sizeBytes : 0;
          return fits;
        })
        .reverse();

      // The index is written first, so that an interrupted write leaves no unindexed value.
      await this.replaceIndex(index, keptEntries);
      if (!keptEntries.includes(entry)) {
        return false;
      }
      await AsyncStorage.setItem(key, json);
      return true;
    });
  }

  async removeByPrefix(prefix: string): Promise<void> {
    await this.removeEntries((entry) => entry.key.startsWith(prefix));
  }

  /** Frees storage for data that cannot be fetched again. */
  async evictUnpinned(): Promise<void> {
    await this.removeEntries((entry) => !entry.isPinned);
  }

  private removeEntries(predicate: (entry: IndexEntry) => boolean): Promise<boolean> {
    return this.enqueue(async (index) => {
      await this.replaceIndex(
        index,
        index.filter((entry) => !predicate(entry)),
      );
      return true;
    });
  }

  private async replaceIndex(previousIndex: IndexEntry[], index: IndexEntry[]): Promise<void> {
    const keptKeys = new Set(index.map((entry) => entry.key));
    await removeKeys(previousIndex.map((entry) => entry.key).filter((key) => !keptKeys.has(key)));
    await writeJson(INDEX_KEY, index);
  }

  /** Runs `operation` after all earlier ones. A storage error resolves to false. */
  private enqueue(operation: (index: IndexEntry[]) => Promise<boolean>): Promise<boolean> {
    const result = this.lastOperation
      .then(async () => operation((await readJson<IndexEntry[]>(INDEX_KEY)) ?? []))
      .catch(() => false);
    this.lastOperation = result;
    return result;
  }
}
