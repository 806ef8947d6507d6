import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useListEditorMocksQuery,
  useListExamsQuery,
  type EditorMockSummary,
} from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Chip, ChipRow } from '@/src/lib/components/chip';
import { EmptyState } from '@/src/lib/components/empty-state';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, screenListProps, ScreenFooter } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useRefresh } from '@/src/lib/hooks/use-refresh';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { MockSummaryRow } from './mock-summary-row';

export function EditorMockListScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: exams } = useListExamsQuery();
  const [examId, setExamId] = useState(useLocalSearchParams<{ examId?: string }>().examId);
  const mocksQuery = useListEditorMocksQuery(examId);
  const refreshProps = useRefresh(mocksQuery.refetch);
  return (
    <Screen header={<TopBar title={t('editor.areas.mocks.title')} />}>
      <ChipRow>
        <Chip label={t('common.all')} selected={!examId} onPress={() => setExamId(undefined)} />
        {exams?.items.map(({ id, shortName }) => (
          <Chip key={id} label={shortName} selected={id === examId} onPress={() => setExamId(id)} />
        ))}
      </ChipRow>
      <QueryState query={mocksQuery} skeletonHeights={[80, 80, 80, 80, 80]}>
        {({ items }) => (
          <FlatList
            data={[...items].sort(
              (first, second) => getSortPriority(first) - getSortPriority(second),
            )}
            keyExtractor={(mock) => mock.id}
            {...screenListProps}
            {...refreshProps}
            renderItem={({ item }) => <MockCard mock={item} />}
            ListEmptyComponent={
              <EmptyState
                illustration="answerSheet"
                title={t('editorMocks.emptyTitle')}
                message={t('editorMocks.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('editorMocks.create')}
          onPress={() => router.push({ pathname: '/editor/mocks/new', params: { examId } })}
        />
      </ScreenFooter>
    </Screen>
  );
}

/** Flagged mocks come first, then drafts. */
function getSortPriority(mock: EditorMockSummary): number {
  if (mock.isFlagged) return 0;
  return mock.status === 'draft' ? 1 : 2;
}

function MockCard({ mock }: { mock: EditorMockSummary }): ReactElement {
  const language = useLanguage();
  return (
    <Card onPress={() => router.push(`/editor/mocks/${mock.id}`)}>
      <MockSummaryRow mock={mock}>
        <Text bold>{mock.title[language]}</Text>
      </MockSummaryRow>
    </Card>
  );
}
