import { memo, type ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ResultSummary } from '@/src/lib/api/api';
import type { IconName } from '@/src/lib/components/icon';
import { ListRow } from '@/src/lib/components/list';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatPercent, formatRelativeDate } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { formatAttemptTitle } from '../attempt/format-attempt-title';
import { getResultTimestamp } from './result-timestamp';
import { ScoreValue } from './score-value';

interface ResultRowProps {
  result: ResultSummary;
  icon?: IconName;
  /** For a row under a date heading. */
  hidesDate?: boolean;
}

export const ResultRow = memo(function ResultRow({
  result,
  icon,
  hidesDate = false,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = useServerTimeSelector((timeMs) =>
    formatRelativeDate(t, getResultTimestamp(result), timeMs),
  );
  const accuracy = t('results.accuracyValue', { percent: formatPercent(result.accuracy) });
  return (
    <ListRow
      icon={icon}
      title={formatAttemptTitle(t, language, result)}
      subtitle={hidesDate ? accuracy : `${date} · ${accuracy}`}
      trailing={<ScoreValue score={result.score} maxScore={result.maxScore} />}
      onPress={() => router.push(`/result/${result.id}`)}
    />
  );
});
