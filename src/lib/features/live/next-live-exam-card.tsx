import type { ReactElement } from 'react';
import { useListLiveExamsQuery, type LiveExam } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { useTargetExams } from '../profile/use-target-exams';
import { openLobby } from './live-exam-card';
import { LiveExamSummary } from './live-exam-summary';
import { getLivePhase, isEntryPossible } from './live-phase';

/** The earliest exam that the user can still enter, preferring registered and selected exams. */
export function NextLiveExamCard(): ReactElement | null {
  const { data } = useListLiveExamsQuery();
  const { selectedExam } = useTargetExams();
  const nextExam = useServerTimeSelector((timeMs) => {
    const isEnterable = (exam: LiveExam): boolean =>
      exam.attempt === null && isEntryPossible(getLivePhase(exam, timeMs));
    const exams = (data?.items ?? []).filter(isEnterable).reverse();
    return exams.find((exam) => exam.isRegistered || exam.examId === selectedExam?.id) ?? exams[0];
  });
  return nextExam ? (
    <Card onPress={() => openLobby(nextExam)}>
      <LiveExamSummary exam={nextExam} />
    </Card>
  ) : null;
}
