import AsyncStorage from '@react-native-async-storage/async-storage';
import { removeKeys } from './json-storage';

const RETRY_DELAY_MS = 3000;

/** Immutable values by storage key. */
export type StorageEntries = ReadonlyMap<string, unknown>;

interface EntryWriterOptions {
  /** Returns false for a key that must stay in storage although it is no longer an entry. */
  canRemove: (key: string) => boolean;
  freeSpace: () => Promise<void>;
  onFailureChange: (hasFailure: boolean) => void;
}

/** Mirrors entries to AsyncStorage, and retries a failed write until it succeeds. */
export class EntryWriter {
  /** Changes not yet in storage. An undefined value is a removal. */
  private pendingChanges = new Map<string, unknown>();
  private isWriting = false;
  private hasFailure = false;
  private retryTimeoutId?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: EntryWriterOptions) {}

  /** Writes the values whose identity changed, and removes the keys that `entries` lacks. */
  writeChanges(previousEntries: StorageEntries, entries: StorageEntries): void {
    let hasChanges = false;
    for (const key of new Set([...entries.keys(), ...previousEntries.keys()])) {
      const value = entries.get(key);
      if (
        value !== previousEntries.get(key) &&
        (value !== undefined || this.options.canRemove(key))
      ) {
        this.pendingChanges.set(key, value);
        hasChanges = true;
      }
    }
    if (hasChanges) {
      void this.flush();
    }
  }

  private async flush(): Promise<void> {
    if (this.isWriting) {
      return;
    }
    this.isWriting = true;
    clearTimeout(this.retryTimeoutId);
    let hasFailure = false;
    try {
      while (this.pendingChanges.size > 0) {
        await this.writePendingChanges().catch(async () => {
          await this.options.freeSpace();
          await this.writePendingChanges();
        });
      }
    } catch {
      hasFailure = true;
      this.retryTimeoutId = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
    }
    this.isWriting = false;
    if (hasFailure !== this.hasFailure) {
      this.hasFailure = hasFailure;
      this.options.onFailureChange(hasFailure);
    }
  }

  private async writePendingChanges(): Promise<void> {
    const changes = [...this.pendingChanges];
    const writes = changes.filter(([, value]) => value !== undefined);
    await Promise.all([
      removeKeys(changes.filter(([, value]) => value === undefined).map(([key]) => key)),
      writes.length > 0 &&
        AsyncStorage.multiSet(writes.map(([key, value]) => [key, JSON.stringify(value)])),
    ]);
    for (const [key, value] of changes) {
      // A key that changed again during the write stays pending.
      if (this.pendingChanges.get(key) === value) {
        this.pendingChanges.delete(key);
      }
    }
  }
}
