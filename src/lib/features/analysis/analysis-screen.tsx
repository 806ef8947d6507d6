import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetAnalysisQuery, type Analysis, type SubjectAnalysis } from '@/src/lib/api/api';
import { BarList } from '@/src/lib/components/bar-list';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Column } from '@/src/lib/components/layout';
import { ProgressBar } from '@/src/lib/components/progress';
import { QueryState } from '@/src/lib/components/query-state';
import { ScreenContent } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { formatNumber, formatPercent, formatTimer, MINUTE_MS } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing, type ColorName } from '@/src/lib/theme/tokens';
import { TopicPracticeList } from '../practice/topic-practice-list';
import { TabScreen } from '../shell/tab-screen';
import { TrendCard } from './trend-card';

const MIN_FAIR_ACCURACY = 50;
const MIN_GOOD_ACCURACY = 70;

function getAccuracyColor(accuracy: number): ColorName {
  if (accuracy < MIN_FAIR_ACCURACY) return 'danger';
  return accuracy < MIN_GOOD_ACCURACY ? 'warning' : 'success';
}

function openPractice(): void {
  router.navigate('/practice');
}

export function AnalysisScreen(): ReactElement {
  const analysisQuery = useGetAnalysisQuery();
  return (
    <TabScreen>
      <QueryState query={analysisQuery} skeletonHeights={[248, 300, 140]}>
        {(analysis) => (
          <ScreenContent onRefresh={analysisQuery.refetch}>
            {analysis.answeredCount < analysis.requiredAnswerCount ? (
              <EmptyAnalysis analysis={analysis} />
            ) : (
              <>
                <TrendCard points={analysis.trend} />
                <WeakTopicsCard analysis={analysis} />
                <SubjectAccuracyCard analysis={analysis} />
                <SubjectTimeCard subjects={analysis.subjects} />
              </>
            )}
          </ScreenContent>
        )}
      </QueryState>
    </TabScreen>
  );
}

function EmptyAnalysis({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation();
  const { answeredCount, requiredAnswerCount } = analysis;
  const progressText = t('analysis.emptyProgress', { answeredCount, requiredAnswerCount });
  return (
    <EmptyState
      illustration="chart"
      title={t('analysis.emptyTitle')}
      message={t('analysis.emptyMessage', { count: requiredAnswerCount - answeredCount })}
      action={{ label: t('analysis.startPractising'), onPress: openPractice }}
    >
      <Column gap="sm" style={styles.emptyProgress}>
        <ProgressBar label={progressText} progress={answeredCount / requiredAnswerCount} />
        <Text variant="small" bold align="center">
          {progressText}
        </Text>
      </Column>
    </EmptyState>
  );
}

function WeakTopicsCard({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card>
      <Heading>{t('analysis.weakTopics')}</Heading>
      {analysis.weakTopics.length === 0 ? (
        <>
          <Text variant="small" color="textMuted">
            {t('analysis.noWeakTopics', { answerCount: analysis.weakTopicAnswerCount })}
          </Text>
          <Button variant="secondary" label={t('analysis.keepPractising')} onPress={openPractice} />
        </>
      ) : (
        <TopicPracticeList
          topics={analysis.weakTopics.map((topic) => ({
            topicId: topic.id,
            chapterId: topic.chapterId,
            title: topic.title[language],
            detail: t('analysis.answerCount', { total: formatNumber(topic.answeredCount) }),
            value: formatPercent(topic.accuracy),
            color: getAccuracyColor(topic.accuracy),
          }))}
        />
      )}
    </Card>
  );
}

function SubjectAccuracyCard({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card>
      <Heading>{t('analysis.subjectAccuracy')}</Heading>
      <BarList
        bars={[...analysis.subjects]
          .sort((first, second) => second.accuracy - first.accuracy)
          .map(({ title, accuracy }) => ({
            label: title[language],
            progress: accuracy / 100,
            value: formatPercent(accuracy),
          }))}
      />
      <Text variant="caption" color="textMuted">
        {t('analysis.basis', { total: formatNumber(analysis.answeredCount) })}
      </Text>
    </Card>
  );
}

function SubjectTimeCard({ subjects }: { subjects: SubjectAnalysis[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const maxTimeMs = Math.max(MINUTE_MS, ...subjects.map((subject) => subject.averageTimeMs));
  return (
    <Card>
      <Heading>{t('analysis.subjectTime')}</Heading>
      <BarList
        bars={[...subjects]
          .sort((first, second) => second.averageTimeMs - first.averageTimeMs)
          .map(({ title, averageTimeMs }) => ({
            label: title[language],
            progress: averageTimeMs / maxTimeMs,
            value: formatTimer(averageTimeMs),
            color: 'textMuted',
          }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ emptyProgress: { width: 200, marginTop: spacing.md } });
