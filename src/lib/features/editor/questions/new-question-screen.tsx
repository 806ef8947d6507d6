import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useCreateQuestionMutation } from '@/src/lib/api/api';
import { Screen } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { TopBar } from '@/src/lib/components/top-bar';
import { QuestionForm } from './question-form';
import type { SaveQuestion } from './use-question-form';

export function NewQuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [createQuestion, { data: createdQuestion }] = useCreateQuestionMutation();
  const [clientId] = useState(() => uuid.v4());

  const saveQuestion: SaveQuestion = async (input) => {
    await createQuestion({ ...input, clientId }).unwrap();
    showSnackbar({ message: t('editorQuestions.draftSaved') });
    return undefined;
  };

  return (
    <Screen header={<TopBar title={t('editorQuestions.create')} />}>
      <QuestionForm
        saveLabel={t('editorQuestions.saveDraft')}
        onSave={saveQuestion}
        exit={
          createdQuestion && { method: 'replace', href: `/editor/questions/${createdQuestion.id}` }
        }
      />
    </Screen>
  );
}
