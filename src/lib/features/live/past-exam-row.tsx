import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { LiveExam } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Column } from '@/src/lib/components/layout';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { Text } from '@/src/lib/components/text';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatNumber, formatRelativeDate } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useTheme } from '@/src/lib/theme/theme';
import { useLiveAttempt } from './use-live-attempt';
import { usePublicationRefresh } from './use-publication-refresh';

export function PastExamRow({ exam }: { exam: LiveExam }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const attempt = useLiveAttempt(exam);
  const date = useServerTimeSelector((timeMs) => formatRelativeDate(t, exam.startsAt, timeMs));
  const { participantCount: count } = exam;
  usePublicationRefresh(exam);

  const details = [
    date,
    count && t('live.participantCount', { count, total: formatNumber(count) }),
  ];
  return (
    <ListGroup>
      <ListRow
        title={exam.title[language]}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <>
            {exam.rank !== null && <Rank rank={exam.rank} />}
            {attempt && exam.status !== 'ranked' && (
              <Badge tone="warning" label={t('results.rankPending')} />
            )}
            {!attempt && <Badge label={t('live.notTaken')} />}
          </>
        }
        onPress={attempt ? () => router.push(`/result/${attempt.id}`) : undefined}
      />
    </ListGroup>
  );
}

function Rank({ rank }: { rank: number }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  return (
    <Column align={hasLargeText ? 'flex-start' : 'flex-end'}>
      <Text variant="caption" color="textMuted">
        {t('live.rank')}
      </Text>
      <Text variant="large" bold color="primary">
        {formatNumber(rank)}
      </Text>
    </Column>
  );
}
