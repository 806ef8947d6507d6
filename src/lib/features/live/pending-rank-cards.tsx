import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useListLiveExamsQuery, type LiveExam } from '@/src/lib/api/api';
import { IconTile } from '@/src/lib/components/icon';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { formatTime } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useLiveAttempt } from './use-live-attempt';
import { isRankPending, usePublicationRefresh } from './use-publication-refresh';

/** A link to the result of each live exam that the user has finished and that has no ranks yet. */
export function PendingRankCards(): ReactElement {
  const { data } = useListLiveExamsQuery();
  return (
    <>
      {data?.items.filter(isRankPending).map((exam) => (
        <PendingRankCard key={exam.id} exam={exam} />
      ))}
    </>
  );
}

function PendingRankCard({ exam }: { exam: LiveExam }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const attempt = useLiveAttempt(exam);
  usePublicationRefresh(exam);
  if (!attempt?.isFinished) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile name="podium" />}
        title={exam.title[language]}
        subtitle={t('live.rankAt', { time: formatTime(t, exam.rankingAt) })}
        onPress={() => router.push(`/result/${attempt.id}`)}
      />
    </ListGroup>
  );
}
