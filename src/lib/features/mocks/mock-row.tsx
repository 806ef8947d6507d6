import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MockSummary } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Column } from '@/src/lib/components/layout';
import { ListRow } from '@/src/lib/components/list';
import { ValueWithSuffix } from '@/src/lib/components/statistic';
import { formatNumber } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { formatTestSize } from './format-test-size';

export function MockRow({ mock }: { mock: MockSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ListRow
      title={mock.title[language]}
      subtitle={formatTestSize(t, mock)}
      trailing={<MockStatus mock={mock} />}
      onPress={() => router.push(`/mock/${mock.id}`)}
    />
  );
}

function MockStatus({ mock }: { mock: MockSummary }): ReactElement {
  const { t } = useTranslation();
  if (mock.openAttemptId) {
    return <Badge tone="primary" icon="play" label={t('mocks.inProgress')} />;
  }
  const { lastResult, isLocked } = mock;
  return (
    <Column align="flex-end">
      {lastResult && (
        <ValueWithSuffix
          value={formatNumber(lastResult.score)}
          suffix={`/ ${formatNumber(lastResult.maxScore)}`}
        />
      )}
      {isLocked && <Badge tone="warning" icon="lock-outline" label={t('mocks.locked')} />}
    </Column>
  );
}
