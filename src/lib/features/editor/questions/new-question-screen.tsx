import { useState, type ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useCreateQuestionMutation, useGetCatalogQuery } from '@/src/lib/api/api';
import { Screen } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { TopBar } from '@/src/lib/components/top-bar';
import { parseFilter } from './question-filter';
import { QuestionForm } from './question-form';
import type { SaveQuestion } from './use-question-form';

/** The route parameters, which are those of the question list, prefill the classification. */
export function NewQuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [createQuestion, { data: createdQuestion }] = useCreateQuestionMutation();
  const filter = parseFilter(useLocalSearchParams());
  const subjects = useGetCatalogQuery().data?.subjects ?? [];
  const subjectId =
    filter.subjectId ??
    subjects.find(({ chapters }) => chapters.some(({ id }) => id === filter.chapterId))?.id;
  const [clientId] = useState(() => uuid.v4());

  const saveQuestion: SaveQuestion = async (input) => {
    await createQuestion({ ...input, clientId }).unwrap();
    showSnackbar({ message: t('editorQuestions.draftSaved') });
    return undefined;
  };

  return (
    <Screen header={<TopBar title={t('editorQuestions.create')} />}>
      <QuestionForm
        classification={subjectId ? { ...filter, subjectId } : { level: filter.level }}
        saveLabel={t('editorQuestions.saveDraft')}
        onSave={saveQuestion}
        exit={
          createdQuestion && { method: 'replace', href: `/editor/questions/${createdQuestion.id}` }
        }
      />
    </Screen>
  );
}
