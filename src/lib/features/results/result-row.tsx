import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ResultSummary } from '@/src/lib/api/api';
import { ListRow } from '@/src/lib/components/list';
import { ValueWithSuffix } from '@/src/lib/components/statistic';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatNumber, formatPercent, formatRelativeDate } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';

export function ResultRow({ result }: { result: ResultSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = useServerTimeSelector((timeMs) => formatRelativeDate(t, result.submittedAt, timeMs));
  return (
    <ListRow
      title={result.title[language]}
      subtitle={`${date} · ${t('results.accuracyValue', { percent: formatPercent(result.accuracy) })}`}
      trailing={
        <ValueWithSuffix
          value={formatNumber(result.score)}
          suffix={`/ ${formatNumber(result.maxScore)}`}
        />
      }
      onPress={() => router.push(`/result/${result.id}`)}
    />
  );
}
