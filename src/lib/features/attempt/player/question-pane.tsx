import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { PaperQuestion } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Row } from '@/src/lib/components/layout';
import { ScreenContent } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import type { Language } from '@/src/lib/i18n/language';
import { useAppSelector } from '@/src/lib/store/hooks';
import { spacing } from '@/src/lib/theme/tokens';
import { QuestionLanguageControl } from '../../questions/question-language-control';
import { QuestionView } from '../../questions/question-view';
import { useQuestionLanguage } from '../../questions/use-question-language';
import { selectAnswer, type AnswerChange } from '../attempts-slice';
import type { AttemptHeader } from '../local-attempt';
import type { Position } from './paper-layout';

interface QuestionPaneProps {
  header: AttemptHeader;
  position: Position;
  onChangeAnswer: (change: AnswerChange) => void;
}

export function QuestionPane({
  header,
  position,
  onChangeAnswer,
}: QuestionPaneProps): ReactElement {
  const { t } = useTranslation();
  const { question, questionIndex, sectionLayout } = position;
  const { section, firstIndex, questions } = sectionLayout;
  const [language, setLanguage] = useQuestionLanguage(question.id, header.language);
  const selectOption = useCallback(
    (index: number) => onChangeAnswer({ chosenIndex: index }),
    [onChangeAnswer],
  );

  // Scrolling back is cheaper than mounting the views again for each question.
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [question.id]);

  return (
    <ScreenContent ref={scrollRef} contentContainerStyle={styles.content}>
      <Row wrap justify="space-between" gap="xs">
        <Row>
          <Heading variant="body" style={styles.number}>
            {t('questions.number', { number: questionIndex - firstIndex + 1 })}
            <Text color="textMuted">{` / ${questions.length}`}</Text>
          </Heading>
          <Badge tone="success" label={`+${section.marksCorrectText}`} />
          {section.marksWrong > 0 && <Badge tone="danger" label={`−${section.marksWrongText}`} />}
        </Row>
        <QuestionLanguageControl
          sourceLang={question.sourceLang}
          language={language}
          onChange={setLanguage}
        />
      </Row>
      <AnswerableQuestion
        attemptId={header.id}
        question={question}
        language={language}
        onSelect={selectOption}
      />
    </ScreenContent>
  );
}

interface AnswerableQuestionProps {
  attemptId: string;
  question: PaperQuestion;
  language: Language;
  onSelect: (index: number) => void;
}

/** Reads the chosen option itself, so that a selection does not re-render the pane around it. */
function AnswerableQuestion({ attemptId, ...props }: AnswerableQuestionProps): ReactElement {
  const chosenIndex = useAppSelector(
    (state) => selectAnswer(state, attemptId, props.question.id)?.chosenIndex ?? null,
  );
  return <QuestionView {...props} chosenIndex={chosenIndex} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  number: { paddingLeft: spacing.xs },
});
