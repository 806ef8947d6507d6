import { useGetProfileQuery, useListExamsQuery, type Exam } from '@/src/lib/api/api';
import { useAppSelector } from '@/src/lib/store/hooks';
import { selectPreferences } from './preferences-slice';

interface TargetExams {
  /** In the profile's order; empty until the profile and the exams have loaded. */
  targetExams: Exam[];
  /** The exam chosen in the top bar, which defaults to the first target exam. */
  selectedExam: Exam | undefined;
}

export function useTargetExams(): TargetExams {
  const { data: profile } = useGetProfileQuery();
  const { data: exams } = useListExamsQuery();
  const { selectedExamId } = useAppSelector(selectPreferences);
  const targetExams = (profile?.targetExamIds ?? []).flatMap(
    (examId) => exams?.items.find((exam) => exam.id === examId) ?? [],
  );
  return {
    targetExams,
    selectedExam: targetExams.find((exam) => exam.id === selectedExamId) ?? targetExams[0],
  };
}
