import { useState, type ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useListMockCandidatePagesInfiniteQuery } from '@/src/lib/api/editor-endpoints';
import { PAGED_QUERY_OPTIONS } from '@/src/lib/api/paging';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Icon } from '@/src/lib/components/icon';
import { PagedList } from '@/src/lib/components/paged-list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { QuestionSearchField, useSearchParameter } from '../question-search-field';
import { QuestionSummaryCard } from '../question-summary-card';
import { CandidateSheet } from './candidate-sheet';

export function ReplaceQuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const { mockId, sectionId, questionId } = useLocalSearchParams<{
    mockId: string;
    sectionId: string;
    questionId: string;
  }>();
  const [searchText, setSearchText] = useState('');
  const search = useSearchParameter(searchText);
  const candidatesQuery = useListMockCandidatePagesInfiniteQuery(
    { id: mockId, sectionId, search },
    PAGED_QUERY_OPTIONS,
  );
  const [candidateId, setCandidateId] = useState<string>();

  return (
    <Screen header={<TopBar title={t('editorMocks.chooseReplacement')} />}>
      <QuestionSearchField value={searchText} onChangeText={setSearchText} />
      <QueryState query={candidatesQuery} skeletonHeights={[88, 88, 88, 88, 88]}>
        {({ pages }) => (
          <PagedList
            query={candidatesQuery}
            keyboardDismissMode="on-drag"
            data={pages.flatMap((page) => page.items)}
            keyExtractor={(question) => question.id}
            renderItem={({ item }) => (
              <QuestionSummaryCard
                question={item}
                trailing={<Icon name="chevron-right" size={20} color="textMuted" />}
                onPress={() => setCandidateId(item.id)}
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
      {candidateId && (
        <CandidateSheet
          mockId={mockId}
          questionId={questionId}
          candidateId={candidateId}
          onClose={() => setCandidateId(undefined)}
        />
      )}
    </Screen>
  );
}
