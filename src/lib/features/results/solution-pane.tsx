import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Solution } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Banner } from '@/src/lib/components/banner';
import { Icon } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { ScreenContent } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { formatDuration, formatSignedNumber, formatTimer } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing } from '@/src/lib/theme/tokens';
import { QuestionLanguageControl } from '../questions/question-language-control';
import { QuestionView } from '../questions/question-view';
import { SolutionCard } from '../questions/solution-card';
import { useQuestionLanguage } from '../questions/use-question-language';

const outcomeTones = { correct: 'success', wrong: 'danger', skipped: 'warning' } as const;

export function SolutionPane({ solution }: { solution: Solution }): ReactElement {
  const { t } = useTranslation();
  const uiLanguage = useLanguage();
  const { question, outcome, score, timeSpentMs } = solution;
  const [language, setLanguage] = useQuestionLanguage(question.id, uiLanguage);
  const outcomeLabel = t(`common.${outcome}`);

  return (
    // The key resets the scroll position for each question.
    <ScreenContent key={question.id} contentContainerStyle={styles.content}>
      <Row wrap justify="space-between" gap="xs" style={styles.header}>
        <Row wrap style={styles.summary}>
          <Heading variant="body">
            {t('questions.number', { number: solution.questionIndex + 1 })}
          </Heading>
          <Badge
            tone={outcomeTones[outcome]}
            label={score === 0 ? outcomeLabel : `${outcomeLabel} ${formatSignedNumber(score)}`}
          />
          <Row
            gap="xs"
            accessible
            role="group"
            aria-label={`${t('results.timeUsed')}: ${formatDuration(t, timeSpentMs)}`}
          >
            <Icon name="timer-outline" size={16} color="textMuted" />
            <Text variant="small" color="textMuted">
              {formatTimer(timeSpentMs)}
            </Text>
          </Row>
        </Row>
        <QuestionLanguageControl
          sourceLang={question.sourceLang}
          language={language}
          onChange={setLanguage}
        />
      </Row>
      {question.isWithdrawn && <Banner tone="warning" message={t('results.withdrawn')} />}
      {solution.isCorrected && !question.isWithdrawn && <Banner message={t('results.corrected')} />}
      <QuestionView
        question={question}
        language={language}
        chosenIndex={solution.chosenIndex}
        correctIndex={question.correctIndex}
      />
      <SolutionCard
        solution={question.solution}
        language={language}
        caption={`${question.topicTitle[uiLanguage]} · ${t(`common.levels.${question.level}`)}`}
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  summary: { flexShrink: 1 },
  header: { paddingLeft: spacing.xs, marginBottom: -spacing.xs },
});
