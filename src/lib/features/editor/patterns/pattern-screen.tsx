import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetEditorExamQuery } from '@/src/lib/api/api';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { PatternForm } from './pattern-form';

export function PatternScreen(): ReactElement {
  const { t } = useTranslation();
  const { examId } = useLocalSearchParams<{ examId: string }>();
  const examQuery = useGetEditorExamQuery(examId, { refetchOnMountOrArgChange: true });
  return (
    <Screen
      header={<TopBar title={examQuery.currentData?.name ?? t('editor.areas.patterns.title')} />}
    >
      <QueryState query={examQuery} skeletonHeights={[100, 220, 220]}>
        {(exam) => <PatternForm exam={exam} fetchExam={() => examQuery.refetch().unwrap()} />}
      </QueryState>
    </Screen>
  );
}
