import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dropdown } from '@/src/lib/components/dropdown';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { preferencesChanged } from '../profile/preferences-slice';
import { useTargetExams } from '../profile/use-target-exams';

/** The container of every tab: a `Screen` with the shared top bar. */
export function TabScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <Screen hasTabBar header={<TopBar leading={<ExamDropdown />} />}>
      {children}
    </Screen>
  );
}

function ExamDropdown(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { targetExams, selectedExam } = useTargetExams();
  if (!selectedExam) {
    return null;
  }
  return (
    <Dropdown
      label={t('shell.targetExam')}
      choices={targetExams.map((exam) => ({ value: exam.id, label: exam.shortName }))}
      value={selectedExam.id}
      onChange={(selectedExamId) => dispatch(preferencesChanged({ selectedExamId }))}
    />
  );
}
