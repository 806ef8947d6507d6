import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { LocalizedText, SourceLang, Stimulus } from '@/src/lib/api/api';
import { Column } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import type { Language } from '@/src/lib/i18n/language';
import { spacing } from '@/src/lib/theme/tokens';
import { OptionRow, type OptionStatus } from './option-row';
import { getLocalizedText, resolveQuestionLanguage } from './question-language';
import { StimulusView } from './stimulus-view';

export interface QuestionPrompt {
  sourceLang: SourceLang;
  stimulus?: Stimulus;
  stem: LocalizedText;
  options: LocalizedText[];
}

interface QuestionViewProps {
  question: QuestionPrompt;
  /** The preferred language. A single-language question ignores it. */
  language: Language;
  chosenIndex?: number | null;
  /** Marks the correct option, and the chosen one as correct or wrong. */
  correctIndex?: number;
  /** Makes the options selectable. A stable reference keeps unchanged options from re-rendering. */
  onSelect?: (index: number) => void;
}

function getOptionStatus(
  index: number,
  chosenIndex?: number | null,
  correctIndex?: number,
): OptionStatus {
  if (index !== chosenIndex) {
    return index === correctIndex ? 'correct' : 'idle';
  }
  if (correctIndex === undefined) {
    return 'selected';
  }
  return index === correctIndex ? 'chosenCorrect' : 'chosenWrong';
}

/** A question's passage, table, figure, stem and options. */
export function QuestionView({
  question,
  language,
  chosenIndex,
  correctIndex,
  onSelect,
}: QuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const displayLanguage = resolveQuestionLanguage(question.sourceLang, language);
  return (
    <Column gap="md">
      {question.stimulus && (
        <StimulusView stimulus={question.stimulus} language={displayLanguage} />
      )}
      <Text variant="large" style={styles.stem}>
        {getLocalizedText(question.stem, displayLanguage)}
      </Text>
      <Column gap="sm" role={onSelect ? 'radiogroup' : 'group'} aria-label={t('questions.options')}>
        {question.options.map((option, index) => (
          <OptionRow
            key={index}
            index={index}
            text={getLocalizedText(option, displayLanguage)}
            status={getOptionStatus(index, chosenIndex, correctIndex)}
            onSelect={onSelect}
          />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  stem: { paddingHorizontal: spacing.xs, marginBottom: spacing.xs },
});
