import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { PracticeSubject } from '@/src/lib/api/api';
import { EmptyState } from '@/src/lib/components/empty-state';
import { screenListProps } from '@/src/lib/components/screen';
import { SearchField } from '@/src/lib/components/search-field';
import { useBackHandler } from '@/src/lib/hooks/use-back-handler';
import { useRefresh } from '@/src/lib/hooks/use-refresh';
import { spacing } from '@/src/lib/theme/tokens';
import { ChapterCard } from './chapter-card';
import { isChapterStarted } from './chapter-progress';
import { searchChapters } from './search-chapters';

interface ChapterBrowserProps {
  subjects: PracticeSubject[];
  searchLabel: string;
  /** Replaces the chapter list while the search field is empty. */
  overview?: ReactElement;
  onRefresh: () => unknown;
}

/** A search field above the matching chapters of `subjects`, started ones first. */
export function ChapterBrowser({
  subjects,
  searchLabel,
  overview,
  onRefresh,
}: ChapterBrowserProps): ReactElement {
  const { t } = useTranslation();
  const refreshProps = useRefresh(onRefresh);
  const [searchText, setSearchText] = useState('');
  const trimmedText = searchText.trim();
  const chapters = searchChapters(subjects, trimmedText);
  const clearSearch = (): void => setSearchText('');
  useBackHandler(useIsFocused() && searchText !== '', clearSearch);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      </View>
      {overview && trimmedText === '' ? (
        overview
      ) : (
        <FlatList
          data={[
            ...chapters.filter(isChapterStarted),
            ...chapters.filter((chapter) => !isChapterStarted(chapter)),
          ]}
          keyExtractor={(chapter) => chapter.id}
          initialNumToRender={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          {...screenListProps}
          {...refreshProps}
          renderItem={({ item }) => <ChapterCard chapter={item} />}
          ListEmptyComponent={
            <EmptyState
              illustration="search"
              title={t('practice.noMatchTitle', { searchText: trimmedText })}
              message={t('practice.noMatchMessage')}
              action={{ label: t('practice.showAll'), onPress: clearSearch }}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
