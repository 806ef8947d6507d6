import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUpdateQuestionMutation, useGetReportedQuestionQuery } from '@/src/lib/api/api';
import { useResolveReportsMutation } from '@/src/lib/api/editor-endpoints';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { TopBar } from '@/src/lib/components/top-bar';
import { getErrorCode } from '@/src/lib/i18n/error-message';
import { MAX_NOTE_LENGTH } from '../../reports/report-sheet';
import { FORM_SKELETON_HEIGHTS, QuestionForm } from '../questions/question-form';
import type { SaveQuestion } from '../questions/use-question-form';
import { ReportNotes } from './report-notes';

export function FixQuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const reportedQuery = useGetReportedQuestionQuery(questionId);
  const [resolveReports, resolution] = useResolveReportsMutation();
  const [updateQuestion, update] = useUpdateQuestionMutation();
  const hasOpenReports = reportedQuery.currentData?.reportCount !== 0;

  const saveFix: SaveQuestion = async (question, editorNote) => {
    try {
      const { resolvedCount } = await resolveReports({
        questionId,
        resolveReportsRequest: { action: 'fix', question, editorNote },
      }).unwrap();
      showSnackbar({ message: t('editorReports.fix.done', { count: resolvedCount }) });
    } catch (error) {
      if (getErrorCode(error) !== 'edit_conflict') throw error;
      // Either no report is open, and the fix alone is saved, or this request conflicts as well.
      await updateQuestion({ id: questionId, updateQuestionRequest: question }).unwrap();
      showSnackbar({ message: t('editorQuestions.saved') });
    }
    return undefined;
  };

  return (
    <Screen header={<TopBar title={t('editorReports.fix.title')} />}>
      <QueryState query={reportedQuery} skeletonHeights={FORM_SKELETON_HEIGHTS}>
        {({ question, reports }) => (
          <QuestionForm
            question={question}
            saveLabel={t(hasOpenReports ? 'editorReports.fix.confirm' : 'editor.save')}
            onSave={saveFix}
            fetchQuestion={async () => (await reportedQuery.refetch().unwrap()).question}
            exit={
              resolution.isSuccess || update.isSuccess
                ? { method: 'dismissTo', href: '/editor/reports' }
                : undefined
            }
            header={
              hasOpenReports ? (
                <ReportNotes reports={reports} />
              ) : (
                <Banner tone="success" message={t('editorReports.alreadyResolved')} />
              )
            }
            renderExtraFields={(control) =>
              hasOpenReports && (
                <Card>
                  <FormTextField
                    multiline
                    showCounter
                    control={control}
                    name="editorNote"
                    maxLength={MAX_NOTE_LENGTH}
                    label={t('editorReports.optionalReply')}
                  />
                </Card>
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
