import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/lib/components/badge';

export const MIN_STREAK_DAY_COUNT = 2;

export function StreakBadge({ dayCount }: { dayCount: number }): ReactElement | null {
  const { t } = useTranslation();
  return dayCount >= MIN_STREAK_DAY_COUNT ? (
    <Badge tone="warning" icon="fire" label={t('dailyTest.streak', { dayCount })} />
  ) : null;
}
