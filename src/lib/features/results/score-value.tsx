import type { ReactElement } from 'react';
import { ValueWithSuffix } from '@/src/lib/components/statistic';
import { formatNumber } from '@/src/lib/i18n/format';

/** A score as "110 / 200". */
export function ScoreValue({ score, maxScore }: { score: number; maxScore: number }): ReactElement {
  return <ValueWithSuffix value={formatNumber(score)} suffix={`/ ${formatNumber(maxScore)}`} />;
}
