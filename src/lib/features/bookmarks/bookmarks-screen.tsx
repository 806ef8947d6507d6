import { useState, type ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { BookmarkSubject } from '@/src/lib/api/api';
import { Chip, ChipRow } from '@/src/lib/components/chip';
import { EmptyState } from '@/src/lib/components/empty-state';
import { PagedList } from '@/src/lib/components/paged-list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { formatNumber } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { BookmarkCard } from './bookmark-card';
import { useBookmarkActions } from './use-bookmark-actions';
import { useBookmarkPages } from './use-bookmark-pages';

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const { removeWithUndo } = useBookmarkActions();
  const [selectedSubjectId, setSelectedSubjectId] = useState<string>();
  const unfiltered = useBookmarkPages();
  const { subjects, totalCount } = unfiltered;
  // Removing the last bookmark of the selected subject clears the filter.
  const subjectId = subjects.find(({ id }) => id === selectedSubjectId)?.id;
  const filtered = useBookmarkPages(subjectId);

  // Until the filtered pages load, which needs a connection, the unfiltered ones supply the list.
  const loadedMatches = unfiltered.bookmarks?.filter(
    ({ question }) => question.subjectId === subjectId,
  );
  const bookmarks = filtered.bookmarks ?? (loadedMatches?.length ? loadedMatches : undefined);

  return (
    <Screen header={<TopBar title={t('bookmarks.title')} />}>
      {subjects.length > 0 && (
        <SubjectFilter
          subjects={subjects}
          totalCount={totalCount}
          selectedId={subjectId}
          onSelect={setSelectedSubjectId}
        />
      )}
      <QueryState
        query={{ ...filtered.query, currentData: bookmarks }}
        skeletonHeights={[36, 136, 136, 136, 136]}
      >
        {(items) => (
          <PagedList
            // The key scrolls back to the top when another subject is selected.
            key={subjectId}
            query={filtered.query}
            data={items}
            keyExtractor={({ question }) => question.id}
            renderItem={({ item }) => <BookmarkCard bookmark={item} onRemove={removeWithUndo} />}
            ListEmptyComponent={
              <EmptyState
                illustration="bookmark"
                title={t('bookmarks.emptyTitle')}
                message={t('bookmarks.emptyMessage')}
                action={{
                  label: t('bookmarks.openHistory'),
                  onPress: () => router.push('/history'),
                }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

interface SubjectFilterProps {
  subjects: BookmarkSubject[];
  totalCount: number;
  selectedId: string | undefined;
  onSelect: (subjectId: string | undefined) => void;
}

function SubjectFilter({
  subjects,
  totalCount,
  selectedId,
  onSelect,
}: SubjectFilterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ChipRow>
      <Chip
        label={`${t('common.all')} ${formatNumber(totalCount)}`}
        selected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {subjects.map(({ id, title, bookmarkCount }) => (
        <Chip
          key={id}
          label={`${title[language]} ${formatNumber(bookmarkCount)}`}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
