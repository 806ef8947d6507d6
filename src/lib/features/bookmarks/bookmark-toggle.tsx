import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Solution } from '@/src/lib/api/api';
import { IconButton } from '@/src/lib/components/button';
import { useServerClock } from '@/src/lib/services/server-clock';
import { useAppSelector } from '@/src/lib/store/hooks';
import { selectBookmarkChanges } from './bookmark-queue-slice';
import { useBookmarkActions } from './use-bookmark-actions';

export function BookmarkToggle({ solution }: { solution: Solution }): ReactElement {
  const { t } = useTranslation();
  const { changeBookmark } = useBookmarkActions();
  const serverClock = useServerClock();
  const { question } = solution;
  const { isBookmarked } = useAppSelector(selectBookmarkChanges)[question.id] ?? solution;
  const toggleBookmark = (): void => {
    const createdAt = new Date(serverClock.getTimeMs()).toISOString();
    changeBookmark({ bookmark: { question, createdAt }, isBookmarked: !isBookmarked });
  };
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'text'}
      label={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add')}
      haptic="selection"
      onPress={toggleBookmark}
    />
  );
}
