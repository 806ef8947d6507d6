import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useUpdateQuestionMutation,
  useGetReportedQuestionQuery,
  useResolveReportsMutation,
} from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { TopBar } from '@/src/lib/components/top-bar';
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

  // When another editor has resolved the reports meanwhile, the typed fix can still be saved.
  const saveFix: SaveQuestion = async (question, editorNote) => {
    if (hasOpenReports) {
      const { resolvedCount } = await resolveReports({
        questionId,
        resolveReportsRequest: { action: 'fix', question, editorNote },
      }).unwrap();
      showSnackbar({ message: t('editorReports.fix.done', { count: resolvedCount }) });
    } else {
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
            refetch={reportedQuery.refetch}
            exit={
              resolution.isSuccess || update.isSuccess
                ? { method: 'dismissTo', href: '/editor/reports' }
                : undefined
            }
            renderHeader={() =>
              hasOpenReports ? (
                <ReportNotes reports={reports} />
              ) : (
                <Banner tone="warning" message={t('editorReports.alreadyResolved')} />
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
