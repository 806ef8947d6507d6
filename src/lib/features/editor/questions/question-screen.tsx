import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useSetQuestionStatusMutation,
  useUpdateQuestionMutation,
  useGetEditorQuestionQuery,
  type EditorQuestion,
  type QuestionStatus,
} from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Column, Row } from '@/src/lib/components/layout';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing } from '@/src/lib/theme/tokens';
import { AuditNote } from '../audit-note';
import { QuestionBadges } from './question-badges';
import { FORM_SKELETON_HEIGHTS, QuestionForm } from './question-form';
import { StatusDialog } from './status-dialog';
import type { SaveQuestion } from './use-question-form';

export function QuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const questionQuery = useGetEditorQuestionQuery(questionId);
  const [updateQuestion] = useUpdateQuestionMutation();
  const [setStatus] = useSetQuestionStatusMutation();
  const [pendingStatus, setPendingStatus] = useState<QuestionStatus>();

  const saveQuestion: SaveQuestion = async (updateQuestionRequest) => {
    const question = await updateQuestion({ id: questionId, updateQuestionRequest }).unwrap();
    showSnackbar({ message: t('editorQuestions.saved') });
    return question;
  };

  return (
    <Screen header={<TopBar title={t('editorQuestions.edit')} />}>
      <QueryState query={questionQuery} skeletonHeights={FORM_SKELETON_HEIGHTS}>
        {(question) => (
          <QuestionForm
            question={question}
            saveLabel={t('editor.save')}
            onSave={saveQuestion}
            refetch={questionQuery.refetch}
            onPublish={
              question.status === 'published' ? undefined : () => setPendingStatus('published')
            }
            renderHeader={(hasChanges) => (
              <StatusCard
                question={question}
                isDisabled={hasChanges}
                onChangeStatus={setPendingStatus}
              />
            )}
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

interface StatusCardProps {
  question: EditorQuestion;
  /** A status change raises the revision, which would conflict with unsaved input. */
  isDisabled: boolean;
  onChangeStatus: (status: QuestionStatus) => void;
}

function StatusCard({ question, isDisabled, onChangeStatus }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const titles = question.mocks.map(({ title }) => title[language]).join(', ');
  const statuses = (['draft', 'withdrawn'] as const).filter((status) => status !== question.status);
  return (
    <Card>
      <Row wrap gap="xs" justify="space-between" style={styles.header}>
        <Row wrap gap="xs">
          <QuestionBadges question={question} />
        </Row>
        <Row wrap gap="xs">
          {statuses.map((status) => (
            <Button
              key={status}
              variant="text"
              label={t(`editorQuestions.change.${status}.action`)}
              disabled={isDisabled}
              onPress={() => onChangeStatus(status)}
            />
          ))}
        </Row>
      </Row>
      <Column>
        {titles !== '' && (
          <Text variant="small" color="textMuted">
            {t('editorQuestions.usedIn', { titles })}
          </Text>
        )}
        <Text selectable variant="caption" color="textMuted">
          {t('editorQuestions.identity', {
            id: question.externalId ?? question.id,
            version: question.version,
          })}
        </Text>
        <AuditNote record={question} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
