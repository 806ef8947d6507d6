import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCountQuestionsQuery } from '@/src/lib/api/api';
import { useSearchQuestionPagesInfiniteQuery } from '@/src/lib/api/editor-endpoints';
import { PAGED_QUERY_OPTIONS } from '@/src/lib/api/paging';
import { Button, IconButton } from '@/src/lib/components/button';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Column, Row } from '@/src/lib/components/layout';
import { PagedList } from '@/src/lib/components/paged-list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenFooter } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useBackHandler } from '@/src/lib/hooks/use-back-handler';
import { formatNumber } from '@/src/lib/i18n/format';
import { MIN_TOUCH_SIZE, spacing } from '@/src/lib/theme/tokens';
import { QuestionSearchField, useSearchParameter } from '../question-search-field';
import { QuestionSummaryCard } from '../question-summary-card';
import { type QuestionSelection, BulkStatusFooter } from './bulk-status-footer';
import { QuestionBadges } from './question-badges';
import { parseFilter, type QuestionFilter } from './question-filter';
import { QuestionFilterChips } from './question-filter-chips';

/** The route parameters give the initial filter. */
export function QuestionListScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(parseFilter(useLocalSearchParams()));
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<QuestionSelection>();
  const search = useSearchParameter(searchText);
  const criteria = { ...filter, search };
  const questionsQuery = useSearchQuestionPagesInfiniteQuery(criteria, PAGED_QUERY_OPTIONS);
  const { currentData: count } = useCountQuestionsQuery(criteria);
  const questions = questionsQuery.currentData?.pages.flatMap((page) => page.items) ?? [];
  const selectedCount = (selection === 'all' ? count?.matchCount : selection?.length) ?? 0;
  const selectedIds = selection === 'all' ? questions.map(({ id }) => id) : selection;

  const endSelection = (): void => setSelection(undefined);
  useBackHandler(selection !== undefined, endSelection);

  // A selection must not contain questions that the new criteria hide.
  const changeCriteria = (nextFilter: QuestionFilter, nextSearchText: string): void => {
    setFilter(nextFilter);
    setSearchText(nextSearchText);
    setSelection(selection && []);
  };
  const handleQuestionPress = (questionId: string): void => {
    if (!selectedIds) router.push(`/editor/questions/${questionId}`);
    else if (selectedIds.includes(questionId))
      setSelection(selectedIds.filter((id) => id !== questionId));
    else setSelection([...selectedIds, questionId]);
  };

  const header = selection ? (
    <TopBar
      title={t('editorQuestions.selected', { number: formatNumber(selectedCount) })}
      leading={
        <IconButton icon="close" label={t('editorQuestions.endSelection')} onPress={endSelection} />
      }
    />
  ) : (
    <TopBar title={t('editor.areas.questions.title')} />
  );

  return (
    <Screen header={header}>
      <QuestionSearchField
        value={searchText}
        onChangeText={(text) => changeCriteria(filter, text)}
      />
      <QuestionFilterChips
        filter={filter}
        onChange={(nextFilter) => changeCriteria(nextFilter, searchText)}
      />
      <Row justify="space-between" style={styles.summary}>
        <Text variant="small" color="textMuted" aria-live="polite" style={styles.count}>
          {count &&
            t('editorQuestions.matchCount', {
              count: count.matchCount,
              number: formatNumber(count.matchCount),
            })}
        </Text>
        {questions.length > 0 && !selection && (
          <Button
            variant="text"
            icon="checkbox-multiple-marked-outline"
            label={t('editorQuestions.select')}
            onPress={() => setSelection([])}
          />
        )}
        {questions.length > 0 && selection && count?.isBulkAllowed && (
          <Button
            variant="text"
            label={t(
              selection === 'all' ? 'editorQuestions.selectNone' : 'editorQuestions.selectAll',
            )}
            onPress={() => setSelection(selection === 'all' ? [] : 'all')}
          />
        )}
      </Row>
      <Column fill>
        <QueryState query={questionsQuery} skeletonHeights={[100, 100, 100, 100]}>
          {() => (
            <PagedList
              query={questionsQuery}
              keyboardDismissMode="on-drag"
              data={questions}
              keyExtractor={(question) => question.id}
              renderItem={({ item }) => (
                <QuestionSummaryCard
                  question={item}
                  isSelected={selectedIds?.includes(item.id)}
                  details={<QuestionBadges question={item} />}
                  onPress={() => handleQuestionPress(item.id)}
                />
              )}
              ListEmptyComponent={
                <EmptyState
                  illustration="search"
                  title={t('editorQuestions.emptyTitle')}
                  message={t('editorQuestions.emptyMessage')}
                >
                  {Object.values(criteria).some(Boolean) && (
                    <Button
                      variant="text"
                      label={t('editorQuestions.clearFilters')}
                      onPress={() => changeCriteria({}, '')}
                    />
                  )}
                </EmptyState>
              }
            />
          )}
        </QueryState>
      </Column>
      {selection ? (
        <BulkStatusFooter
          selection={selection}
          selectedCount={selectedCount}
          filter={criteria}
          onChanged={endSelection}
        />
      ) : (
        <ScreenFooter>
          <Button
            icon="plus"
            label={t('editorQuestions.create')}
            onPress={() => router.push({ pathname: '/editor/questions/new', params: filter })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  count: { flexShrink: 1 },
});
