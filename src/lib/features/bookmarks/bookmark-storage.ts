import { getUserKeyPrefix, readJsonByPrefix } from '@/src/lib/storage/json-storage';
import type { AppThunk } from '@/src/lib/store/store-types';
import {
  bookmarkQueueRestored,
  type BookmarkChange,
  type BookmarkQueueState,
} from './bookmark-queue-slice';

function getChangeKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}bookmarkChange/`;
}

export function getBookmarkQueueEntries(
  userId: string,
  { changes }: BookmarkQueueState,
): [string, unknown][] {
  return Object.entries(changes).map(([questionId, change]) => [
    getChangeKeyPrefix(userId) + questionId,
    change,
  ]);
}

export function restoreBookmarkQueue(userId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const changes = await readJsonByPrefix<BookmarkChange>(getChangeKeyPrefix(userId));
    dispatch(bookmarkQueueRestored(Object.fromEntries(changes)));
  };
}
