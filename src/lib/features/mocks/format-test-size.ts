import type { TFunction } from 'i18next';

interface TestSize {
  questionCount: number;
  durationMin: number | null;
}

/** Formats as "100 questions · 60 min". */
export function formatTestSize(t: TFunction, { questionCount, durationMin }: TestSize): string {
  const questions = t('common.questionCount', { count: questionCount });
  return durationMin === null
    ? questions
    : `${questions} · ${t('format.minutes', { count: durationMin })}`;
}
