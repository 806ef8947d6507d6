import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useListEditorExamsQuery } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Icon } from '@/src/lib/components/icon';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { formatTestSize } from '../../mocks/format-test-size';

export function PatternListScreen(): ReactElement {
  const { t } = useTranslation();
  const examsQuery = useListEditorExamsQuery();
  return (
    <Screen header={<TopBar title={t('editor.areas.patterns.title')} />}>
      <QueryState query={examsQuery} skeletonHeights={[64, 560]}>
        {({ items }) => (
          <ScreenContent onRefresh={examsQuery.refetch}>
            <Banner message={t('editorPatterns.checkNotice')} />
            <ListGroup>
              {items.map((exam) => (
                <ListRow
                  key={exam.id}
                  title={exam.name}
                  subtitle={[
                    exam.patternYear,
                    formatTestSize(t, exam),
                    exam.misfitMockCount > 0 &&
                      t('editorPatterns.misfitCount', { count: exam.misfitMockCount }),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  trailing={
                    exam.misfitMockCount > 0 && <Icon name="alert-outline" color="danger" />
                  }
                  onPress={() => router.push(`/editor/patterns/${exam.id}`)}
                />
              ))}
            </ListGroup>
          </ScreenContent>
        )}
      </QueryState>
    </Screen>
  );
}
