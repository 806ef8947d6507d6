import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Report } from '@/src/lib/api/api';
import { useListReportPagesInfiniteQuery } from '@/src/lib/api/paged-endpoints';
import { PAGED_QUERY_OPTIONS } from '@/src/lib/api/paging';
import { Badge } from '@/src/lib/components/badge';
import { Card } from '@/src/lib/components/card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Column, Row } from '@/src/lib/components/layout';
import { PagedList } from '@/src/lib/components/paged-list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { formatDateWithYear } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';
import { getLocalizedText } from '../questions/question-language';

const statusBadges = {
  open: { tone: 'warning', icon: 'clock-outline' },
  accepted: { tone: 'success', icon: 'check' },
  rejected: { tone: 'neutral', icon: 'close' },
} as const;

export function MyReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const reportsQuery = useListReportPagesInfiniteQuery(undefined, PAGED_QUERY_OPTIONS);
  return (
    <Screen header={<TopBar title={t('reports.title')} />}>
      <QueryState query={reportsQuery} skeletonHeights={[140, 140, 140]}>
        {({ pages }) => (
          <PagedList
            query={reportsQuery}
            data={pages.flatMap((page) => page.items)}
            keyExtractor={(report) => report.id}
            renderItem={({ item }) => <ReportCard report={item} />}
            ListEmptyComponent={
              <EmptyState
                illustration="answerSheet"
                title={t('reports.emptyTitle')}
                message={t('reports.emptyMessage')}
                action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  return (
    <Card accessible>
      <Row wrap justify="space-between" gap="xs">
        <Text bold>{t(`reports.reasons.${report.reason}`)}</Text>
        <Badge {...statusBadges[report.status]} label={t(`reports.status.${report.status}`)} />
      </Row>
      <Text
        variant="small"
        color="textMuted"
        numberOfLines={3}
        style={[styles.stem, { borderColor: colors.border }]}
      >
        {getLocalizedText(report.stem, language)}
      </Text>
      {report.note ? <Text variant="small">{report.note}</Text> : null}
      {report.editorNote ? (
        <Card tone="primary">
          <Column>
            <Text variant="caption" bold color="primary">
              {t('reports.reply')}
            </Text>
            <Text variant="small">{report.editorNote}</Text>
          </Column>
        </Card>
      ) : null}
      <Text variant="caption" color="textMuted">
        {formatDateWithYear(t, report.createdAt)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ stem: { borderLeftWidth: 2, paddingLeft: spacing.sm } });
