import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetReportedQuestionQuery } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Row } from '@/src/lib/components/layout';
import { SectionHeader } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { Heading } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { AuditNote } from '../audit-note';
import { QuestionBadges } from '../questions/question-badges';
import { QuestionPreview } from '../questions/question-preview';
import { AnswerSplitCard } from './answer-split-card';
import { ReportNotes } from './report-notes';
import { type ResolveAction, ResolveSheet } from './resolve-sheet';

export function ReportedQuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const reportedQuery = useGetReportedQuestionQuery(questionId);
  return (
    <Screen header={<TopBar title={t('editorReports.review')} />}>
      <QueryState query={reportedQuery} skeletonHeights={[28, 140, 170, 96, 52, 52]}>
        {({ question, reports, reportCount, answerSplit }) => (
          <>
            <ScreenContent onRefresh={reportedQuery.refetch}>
              {reportCount > 0 ? (
                <>
                  <SectionHeader title={t('editorReports.reportCount', { count: reportCount })} />
                  <ReportNotes reports={reports} />
                </>
              ) : (
                <Banner tone="success" message={t('editorReports.alreadyResolved')} />
              )}
              <AnswerSplitCard split={answerSplit} correctIndex={question.correctIndex} />
              <QuestionPreview
                question={question}
                heading={
                  <Row wrap gap="xs">
                    <Heading>{t('editorQuestions.stem')}</Heading>
                    <QuestionBadges question={question} />
                  </Row>
                }
              />
              <AuditNote record={question} />
            </ScreenContent>
            <ScreenFooter>
              {reportCount > 0 ? (
                <ResolveButtons questionId={questionId} />
              ) : (
                <Button
                  label={t('editorReports.backToQueue')}
                  onPress={() => router.dismissTo('/editor/reports')}
                />
              )}
            </ScreenFooter>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ResolveButtons({ questionId }: { questionId: string }): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<ResolveAction>();
  return (
    <>
      <Row wrap gap="xs">
        <Button
          variant="text"
          label={t('editorReports.reject.action')}
          onPress={() => setAction('reject')}
        />
        <Button
          variant="text"
          label={t('editorQuestions.change.withdrawn.action')}
          onPress={() => setAction('withdraw')}
        />
        <Button
          icon="pencil-outline"
          label={t('editorReports.fix.action')}
          style={styles.grow}
          onPress={() => router.push(`/editor/reports/${questionId}/fix`)}
        />
      </Row>
      {action && (
        <ResolveSheet
          questionId={questionId}
          action={action}
          onClose={() => setAction(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
