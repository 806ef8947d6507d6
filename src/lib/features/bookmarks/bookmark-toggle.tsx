import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Solution } from '@/src/lib/api/api';
import { IconButton } from '@/src/lib/components/button';
import { useBookmarkActions } from './use-bookmark-actions';

export function BookmarkToggle({ solution }: { solution: Solution }): ReactElement {
  const { t } = useTranslation();
  const { changeBookmark } = useBookmarkActions();
  const { question, isBookmarked } = solution;
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'text'}
      label={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add')}
      haptic="selection"
      onPress={() => changeBookmark({ questionId: question.id, isBookmarked: !isBookmarked })}
    />
  );
}
