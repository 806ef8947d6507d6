import { useTranslation } from 'react-i18next';
import { useGetProfileQuery, type LiveExam } from '@/src/lib/api/api';

/** Returns the sentence that a confirmation adds when `exam` would use a free live exam. */
export function useFreeExamNotice(exam: LiveExam): string | undefined {
  const { t } = useTranslation();
  const { data: profile } = useGetProfileQuery(undefined, { skip: !exam.usesFreeQuota });
  return exam.usesFreeQuota && profile
    ? t('live.freeExamNotice', { count: profile.freeLiveLimit - profile.freeLiveUsed })
    : undefined;
}
