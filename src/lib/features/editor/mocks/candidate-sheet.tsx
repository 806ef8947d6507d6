import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetEditorQuestionQuery } from '@/src/lib/api/api';
import { useReplaceMockQuestionMutation } from '@/src/lib/api/editor-endpoints';
import { Button } from '@/src/lib/components/button';
import { QueryState } from '@/src/lib/components/query-state';
import { Sheet } from '@/src/lib/components/sheet';
import { navigateBack } from '@/src/lib/components/top-bar';
import { QuestionPreview } from '../questions/question-preview';
import { useEditorRequest } from '../use-editor-request';
import { ignoreNotFound } from './ignore-not-found';

interface CandidateSheetProps {
  mockId: string;
  /** The mock's question that the candidate would replace. */
  questionId: string;
  candidateId: string;
  onClose: () => void;
}

/** Shows a candidate in full, since many stems differ only in their passage, table or options. */
export function CandidateSheet({
  mockId,
  questionId,
  candidateId,
  onClose,
}: CandidateSheetProps): ReactElement {
  const { t } = useTranslation();
  const runRequest = useEditorRequest();
  const candidateQuery = useGetEditorQuestionQuery(candidateId);
  const [replaceQuestion, replacement] = useReplaceMockQuestionMutation();

  const replaceWithCandidate = async (): Promise<void> => {
    const request = replaceQuestion({
      id: mockId,
      replaceMockQuestionRequest: { questionId, replacementId: candidateId },
    });
    const result = await runRequest(ignoreNotFound(request), t('editorMocks.replaced'));
    onClose();
    if (result) navigateBack();
  };

  return (
    <Sheet visible title={t('editorQuestions.preview')} onClose={onClose}>
      <Button
        icon="swap-horizontal"
        label={t('editorMocks.useQuestion')}
        loading={replacement.isLoading}
        onPress={() => void replaceWithCandidate()}
      />
      <QueryState query={candidateQuery}>
        {(candidate) => <QuestionPreview question={candidate} />}
      </QueryState>
    </Sheet>
  );
}
