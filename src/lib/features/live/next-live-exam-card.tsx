import type { ReactElement } from 'react';
import { useListLiveExamsQuery, type LiveExam } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { useTargetExams } from '../profile/use-target-exams';
import { LiveExamSummary, openLobby } from './live-exam-card';
import { getLivePhase } from './live-phase';

/** The earliest exam that the user can still enter, preferring registered and selected exams. */
export function NextLiveExamCard(): ReactElement | null {
  const { data } = useListLiveExamsQuery();
  const { selectedExam } = useTargetExams();
  const nextExam = useServerTimeSelector((timeMs) => {
    const isEnterable = (exam: LiveExam): boolean =>
      exam.attempt === null && ['upcoming', 'open'].includes(getLivePhase(exam, timeMs));
    const exams = (data?.items ?? []).filter(isEnterable).reverse();
    return exams.find((exam) => exam.isRegistered || exam.examId === selectedExam?.id) ?? exams[0];
  });
  return nextExam ? (
    <Card onPress={() => openLobby(nextExam)}>
      <LiveExamSummary exam={nextExam} />
    </Card>
  ) : null;
}
