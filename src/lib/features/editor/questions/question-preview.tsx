import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { EditorQuestion } from '@/src/lib/api/api';
import { Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing } from '@/src/lib/theme/tokens';
import { QuestionLanguageControl } from '../../questions/question-language-control';
import { QuestionView } from '../../questions/question-view';
import { SolutionCard } from '../../questions/solution-card';

export type PreviewQuestion = Pick<
  EditorQuestion,
  'sourceLang' | 'stimulus' | 'stem' | 'options' | 'correctIndex' | 'solution'
>;

/** Shows `question` through the components of the player and of Solutions. */
export function QuestionPreview({
  question,
  heading,
}: {
  question: PreviewQuestion;
  /** Replaces the default caption. */
  heading?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  return (
    <>
      <Row wrap justify="space-between" style={styles.header}>
        {heading ?? (
          <Text variant="small" color="textMuted">
            {t('editorQuestions.previewHint')}
          </Text>
        )}
        <QuestionLanguageControl
          sourceLang={question.sourceLang}
          language={language}
          onChange={setLanguage}
        />
      </Row>
      <QuestionView question={question} language={language} correctIndex={question.correctIndex} />
      <SolutionCard solution={question.solution} language={language} />
    </>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: -spacing.sm } });
