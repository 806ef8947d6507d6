import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetReportQueueQuery, type ReportQueueItem } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Card } from '@/src/lib/components/card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Row } from '@/src/lib/components/layout';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, screenListProps } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useRefresh } from '@/src/lib/hooks/use-refresh';
import { formatDateWithYear } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { getLocalizedText } from '../../questions/question-language';

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const queueQuery = useGetReportQueueQuery();
  const refreshProps = useRefresh(queueQuery.refetch);
  return (
    <Screen header={<TopBar title={t('editor.areas.reports.title')} />}>
      <QueryState query={queueQuery} skeletonHeights={[20, 108, 108, 108]}>
        {({ items, questionCount }) => (
          <FlatList
            {...refreshProps}
            {...screenListProps}
            data={items}
            keyExtractor={(item) => item.questionId}
            renderItem={({ item }) => <QueueCard item={item} />}
            ListHeaderComponent={
              questionCount > 0 ? (
                <Text variant="small" color="textMuted">
                  {t('editorReports.waiting', { count: questionCount })}
                </Text>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                illustration="success"
                title={t('editorReports.emptyTitle')}
                message={t('editorReports.emptyMessage')}
                action={{
                  label: t('editorReports.backToEditor'),
                  onPress: () => router.dismissTo('/editor'),
                }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

function QueueCard({ item }: { item: ReportQueueItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card onPress={() => router.push(`/editor/reports/${item.questionId}`)}>
      <Row wrap>
        <Badge
          tone="danger"
          icon="alert-circle-outline"
          label={t('editorReports.reportCount', { count: item.reportCount })}
        />
        <Text variant="small" bold>
          {t(`reports.reasons.${item.topReason}`)}
        </Text>
      </Row>
      <Text numberOfLines={2}>{getLocalizedText(item.stem, language)}</Text>
      <Text variant="caption" color="textMuted">
        {t('editorReports.firstReported', { date: formatDateWithYear(t, item.firstReportedAt) })}
      </Text>
    </Card>
  );
}
