import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoredResult } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { Heading } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { TopicPracticeList } from '../practice/topic-practice-list';
import { hasNegativeMarking } from '../results/negative-marks-card';

/** The topics whose wrong answers cost the most marks in one attempt. */
export function ResultInsightCard({ result }: { result: ScoredResult }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { costliestTopics, quickWrongCount, quickAnswerSeconds } = result.insight;
  // With negative marking, NegativeMarksCard states this count.
  const quickWrongBanner = quickWrongCount > 0 && !hasNegativeMarking(result.kind) && (
    <Banner
      tone="warning"
      icon="timer-alert-outline"
      message={t('results.quickWrong', { count: quickWrongCount, seconds: quickAnswerSeconds })}
    />
  );
  // The only topic of a practice set would repeat its title and its button for the next set.
  const minTopicCount = result.kind === 'practice' ? 2 : 1;
  return (
    <>
      {quickWrongBanner}
      {costliestTopics.length >= minTopicCount && (
        <Card>
          <Heading variant="body">{t('analysis.costliestTopics')}</Heading>
          <TopicPracticeList
            topics={costliestTopics.map((topic) => ({
              ...topic,
              title: topic.title[language],
              value: formatNumber(-topic.marksLost),
              color: 'danger',
            }))}
          />
        </Card>
      )}
    </>
  );
}
