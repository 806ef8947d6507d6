import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { ButtonRow } from '@/src/lib/components/button-row';
import { DataTable } from '@/src/lib/components/data-table';
import { Sheet } from '@/src/lib/components/sheet';
import { Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppSelector } from '@/src/lib/store/hooks';
import { selectAnswers } from '../attempts-slice';
import type { SectionLayout } from './paper-layout';
import { countStatuses } from './question-status';

interface SummarySheetProps {
  attemptId: string;
  layouts: SectionLayout[];
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms the end of a timing group or of the attempt, with the answer counts per section. */
export function SummarySheet({
  attemptId,
  layouts,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: SummarySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const answers = useAppSelector((state) => selectAnswers(state, attemptId));
  const rows = layouts.map(({ section, questions }) => {
    const { answered, answeredMarked, marked } = countStatuses(questions, answers);
    const answeredCount = answered + answeredMarked;
    return {
      title: section.shortTitle[language],
      answeredCount,
      unansweredCount: questions.length - answeredCount,
      markedCount: marked + answeredMarked,
    };
  });

  return (
    <Sheet visible title={title} onClose={onClose}>
      <DataTable
        items={rows}
        columns={[
          { title: t('common.section'), getValue: (row) => row.title },
          {
            title: t('attempt.status.answered'),
            getValue: (row) => row.answeredCount,
            color: 'success',
            bold: true,
            width: 64,
          },
          {
            title: t('attempt.unanswered'),
            getValue: (row) => row.unansweredCount,
            color: 'textMuted',
            width: 80,
          },
          {
            title: t('attempt.status.marked'),
            getValue: (row) => row.markedCount,
            color: 'primary',
            width: 56,
          },
        ]}
      />
      <Text variant="small" color="textMuted">
        {message}
      </Text>
      <ButtonRow>
        <Button fill variant="secondary" label={t('attempt.keepGoing')} onPress={onClose} />
        <Button fill label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
