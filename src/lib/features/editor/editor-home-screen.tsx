import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetEditorOverviewQuery, type EditorOverview } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Card } from '@/src/lib/components/card';
import { IconTile, type IconName } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { ListGroup, ListRow, SectionHeader } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { Statistic } from '@/src/lib/components/statistic';
import { TopBar } from '@/src/lib/components/top-bar';
import { formatNumber } from '@/src/lib/i18n/format';

const areaIcons = {
  reports: 'alert-circle-outline',
  questions: 'help-box-multiple-outline',
  import: 'file-table-outline',
  catalog: 'format-list-group',
  mocks: 'file-document-edit-outline',
  live: 'access-point',
  patterns: 'tune-variant',
} satisfies Record<string, IconName>;

export function EditorHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const overviewQuery = useGetEditorOverviewQuery();
  return (
    <Screen header={<TopBar title={t('editor.title')} />}>
      <QueryState query={overviewQuery} skeletonHeights={[80, 28, 280, 28, 210]}>
        {(overview) => (
          <ScreenContent onRefresh={overviewQuery.refetch}>
            <OverviewCard overview={overview} />
            <SectionHeader title={t('editor.bank')} />
            <ListGroup>
              <AreaRow area="reports" alertCount={overview.reportedQuestionCount} />
              <AreaRow area="questions" />
              <AreaRow area="import" />
              <AreaRow area="catalog" />
            </ListGroup>
            <SectionHeader title={t('editor.tests')} />
            <ListGroup>
              <AreaRow area="mocks" alertCount={overview.misfitMockCount} />
              <AreaRow area="live" />
              <AreaRow area="patterns" />
            </ListGroup>
          </ScreenContent>
        )}
      </QueryState>
    </Screen>
  );
}

function OverviewCard({ overview }: { overview: EditorOverview }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row align="flex-start">
        <Statistic
          value={formatNumber(overview.publishedQuestionCount)}
          label={t('editor.overview.published')}
        />
        <Statistic
          value={formatNumber(overview.draftQuestionCount)}
          label={t('editor.overview.drafts')}
        />
        <Statistic value={formatNumber(overview.mockCount)} label={t('editor.overview.mocks')} />
        <Statistic
          value={formatNumber(overview.scheduledLiveExamCount)}
          label={t('editor.overview.live')}
        />
      </Row>
    </Card>
  );
}

function AreaRow({
  area,
  alertCount = 0,
}: {
  area: keyof typeof areaIcons;
  alertCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile name={areaIcons[area]} />}
      title={t(`editor.areas.${area}.title`)}
      subtitle={t(`editor.areas.${area}.subtitle`)}
      trailing={alertCount > 0 && <Badge tone="danger" label={formatNumber(alertCount)} />}
      onPress={() => router.push(`/editor/${area}`)}
    />
  );
}
