import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { ButtonRow } from '@/src/lib/components/button-row';
import { Sheet } from '@/src/lib/components/sheet';
import { Text } from '@/src/lib/components/text';
import { useRemainingMs } from '@/src/lib/hooks/use-server-time';
import { formatTimer } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppSelector } from '@/src/lib/store/hooks';
import { MarkerLegend } from '../../questions/marker-legend';
import {
  markerAppearances,
  NumberCell,
  NumberGrid,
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
  const legendEntries = QUESTION_STATUSES.map((status) => ({
    label: t(`attempt.status.${status}`),
    count: counts[status],
    appearance: appearances[status],
  }));

  return (
    <Sheet
      visible
      title={section.shortTitle[language]}
      titleAccessory={groupEndMs !== undefined && <TimeLeft endTimeMs={groupEndMs} />}
      onClose={onClose}
    >
      <MarkerLegend entries={legendEntries} />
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
