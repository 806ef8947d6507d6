import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useReplaceMockQuestionMutation } from '@/src/lib/api/api';
import { useListMockCandidatePagesInfiniteQuery } from '@/src/lib/api/editor-endpoints';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Icon } from '@/src/lib/components/icon';
import { PagedList } from '@/src/lib/components/paged-list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { SearchField } from '@/src/lib/components/search-field';
import { navigateBack, TopBar } from '@/src/lib/components/top-bar';
import { useDebouncedValue } from '@/src/lib/hooks/use-debounced-value';
import { spacing } from '@/src/lib/theme/tokens';
import { QuestionSummaryCard } from '../question-summary-card';
import { useEditorRequest } from '../use-editor-request';

export function ReplaceQuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const runRequest = useEditorRequest();
  const { mockId, sectionId, questionId } = useLocalSearchParams<{
    mockId: string;
    sectionId: string;
    questionId: string;
  }>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const candidatesQuery = useListMockCandidatePagesInfiniteQuery({ id: mockId, sectionId, search });
  const [replaceQuestion, replacement] = useReplaceMockQuestionMutation();

  const replace = async (replacementId: string): Promise<void> => {
    if (replacement.isLoading) return;
    const request = replaceQuestion({
      id: mockId,
      replaceMockQuestionRequest: { questionId, replacementId },
    });
    if (await runRequest(request, t('editorMocks.replaced'))) navigateBack();
  };

  return (
    <Screen header={<TopBar title={t('editorMocks.chooseReplacement')} />}>
      <View style={styles.search}>
        <SearchField
          label={t('editorMocks.searchCandidates')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryState query={candidatesQuery} skeletonHeights={[88, 88, 88, 88, 88]}>
        {({ pages }) => (
          <PagedList
            query={candidatesQuery}
            keyboardShouldPersistTaps="handled"
            data={pages.flatMap((page) => page.items)}
            keyExtractor={(question) => question.id}
            renderItem={({ item }) => (
              <QuestionSummaryCard
                question={item}
                trailing={<Icon name="swap-horizontal" color="primary" />}
                onPress={() => void replace(item.id)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                illustration="search"
                title={t('editorMocks.noCandidates')}
                message={t('editorMocks.noCandidatesMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
