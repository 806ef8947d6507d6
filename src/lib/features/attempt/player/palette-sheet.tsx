import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { ButtonRow } from '@/src/lib/components/button-row';
import { Row } from '@/src/lib/components/layout';
import { Sheet } from '@/src/lib/components/sheet';
import { Text } from '@/src/lib/components/text';
import { useRemainingMs } from '@/src/lib/hooks/use-server-time';
import { formatTimer } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppSelector } from '@/src/lib/store/hooks';
import { spacing } from '@/src/lib/theme/tokens';
import {
  markerAppearances,
  NumberCell,
  NumberGrid,
  NumberMarker,
  type MarkerAppearance,
} from '../../questions/number-grid';
import { selectAnswers } from '../attempts-slice';
import type { Position } from './paper-layout';
import {
  countStatuses,
  getQuestionStatus,
  QUESTION_STATUSES,
  type QuestionStatus,
} from './question-status';

const appearances: Record<QuestionStatus, MarkerAppearance> = {
  answered: markerAppearances.positive,
  skipped: markerAppearances.negative,
  marked: markerAppearances.flagged,
  answeredMarked: { ...markerAppearances.flagged, hasDot: true },
  notVisited: markerAppearances.blank,
};

interface PaletteSheetProps {
  attemptId: string;
  position: Position;
  groupEndMs: number | undefined;
  onSelectQuestion: (questionIndex: number) => void;
  onFinishGroup: (() => void) | undefined;
  onSubmit: () => void;
  onClose: () => void;
}

export function PaletteSheet({
  attemptId,
  position,
  groupEndMs,
  onSelectQuestion,
  onFinishGroup,
  onSubmit,
  onClose,
}: PaletteSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const answers = useAppSelector((state) => selectAnswers(state, attemptId));
  const { section, firstIndex, questions } = position.sectionLayout;
  const counts = countStatuses(questions, answers);

  return (
    <Sheet
      visible
      title={section.shortTitle[language]}
      titleAccessory={groupEndMs !== undefined && <TimeLeft endTimeMs={groupEndMs} />}
      onClose={onClose}
    >
      <View style={styles.legend}>
        {QUESTION_STATUSES.map((status) => (
          <Row key={status} accessible style={styles.legendItem}>
            <NumberMarker small number={counts[status]} appearance={appearances[status]} />
            <Text variant="small" maxFontSizeMultiplier={1.5} style={styles.legendLabel}>
              {t(`attempt.status.${status}`)}
            </Text>
          </Row>
        ))}
      </View>
      <NumberGrid>
        {questions.map((question, offset) => {
          const status = getQuestionStatus(answers?.[question.id]);
          return (
            <NumberCell
              key={question.id}
              number={offset + 1}
              appearance={appearances[status]}
              label={`${t('questions.number', { number: offset + 1 })}, ${t(`attempt.status.${status}`)}`}
              isCurrent={question === position.question}
              onPress={() => onSelectQuestion(firstIndex + offset)}
            />
          );
        })}
      </NumberGrid>
      <ButtonRow>
        <Button fill variant="secondary" label={t('attempt.submitTest')} onPress={onSubmit} />
        {onFinishGroup && (
          <Button fill label={t('attempt.finishSection')} onPress={onFinishGroup} />
        )}
      </ButtonRow>
    </Sheet>
  );
}

function TimeLeft({ endTimeMs }: { endTimeMs: number }): ReactElement {
  const { t } = useTranslation();
  const time = formatTimer(useRemainingMs(endTimeMs));
  return (
    <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.3}>
      {t('attempt.timeLeft', { time })}
    </Text>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  legendItem: { width: '50%' },
  legendLabel: { flex: 1 },
});
