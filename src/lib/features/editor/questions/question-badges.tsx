import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionSummary } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';

const statusTones = { draft: 'warning', published: 'success', withdrawn: 'neutral' } as const;

export function QuestionBadges({ question }: { question: QuestionSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Badge
        tone={statusTones[question.status]}
        label={t(`editorQuestions.status.${question.status}`)}
      />
      {!question.isComplete && <Badge tone="danger" label={t('editorQuestions.incomplete')} />}
      {question.isReserved && <Badge tone="primary" label={t('editorMocks.reserved')} />}
    </>
  );
}
