import { useState, type ReactElement } from 'react';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useUpdateQuestionMutation,
  useGetEditorQuestionQuery,
  type EditorQuestion,
  type QuestionStatus,
} from '@/src/lib/api/api';
import { useSetQuestionStatusMutation } from '@/src/lib/api/editor-endpoints';
import { IconButton } from '@/src/lib/components/button';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { TopBar } from '@/src/lib/components/top-bar';
import { FORM_SKELETON_HEIGHTS, QuestionForm } from './question-form';
import { StatusCard } from './status-card';
import { StatusDialog } from './status-dialog';
import type { SaveQuestion } from './use-question-form';

function openNewQuestion({ subjectId, chapterId, topicId, level }: EditorQuestion): void {
  router.replace({
    pathname: '/editor/questions/new',
    params: { subjectId, chapterId, topicId, level },
  });
}

export function QuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const questionQuery = useGetEditorQuestionQuery(questionId);
  const loadedQuestion = questionQuery.currentData;
  const [updateQuestion] = useUpdateQuestionMutation();
  const [setStatus] = useSetQuestionStatusMutation();
  const [pendingStatus, setPendingStatus] = useState<QuestionStatus>();

  const saveQuestion: SaveQuestion = async (updateQuestionRequest) => {
    const question = await updateQuestion({ id: questionId, updateQuestionRequest }).unwrap();
    showSnackbar({ message: t('editorQuestions.saved') });
    return question;
  };

  const header = (
    <TopBar title={t('editorQuestions.edit')}>
      {loadedQuestion && (
        <IconButton
          icon="plus"
          label={t('editorQuestions.createInTopic')}
          onPress={() => openNewQuestion(loadedQuestion)}
        />
      )}
    </TopBar>
  );

  return (
    <Screen header={header}>
      <QueryState query={questionQuery} skeletonHeights={FORM_SKELETON_HEIGHTS}>
        {(question) => (
          <QuestionForm
            question={question}
            saveLabel={t('editor.save')}
            onSave={saveQuestion}
            fetchQuestion={() => questionQuery.refetch().unwrap()}
            onPublish={
              question.status === 'published' ? undefined : () => setPendingStatus('published')
            }
            header={<StatusCard question={question} onChangeStatus={setPendingStatus} />}
          />
        )}
      </QueryState>
      {pendingStatus && (
        <StatusDialog
          status={pendingStatus}
          questionCount={1}
          sendRequest={() =>
            setStatus({ id: questionId, questionStatusRequest: { status: pendingStatus } })
          }
          onClose={() => setPendingStatus(undefined)}
        />
      )}
    </Screen>
  );
}
