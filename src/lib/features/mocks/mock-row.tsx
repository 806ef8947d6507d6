import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MockSummary } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Icon } from '@/src/lib/components/icon';
import { Column } from '@/src/lib/components/layout';
import { ListRow } from '@/src/lib/components/list';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useTheme } from '@/src/lib/theme/theme';
import { ScoreValue } from '../results/score-value';
import { formatTestSize } from './format-test-size';

interface MockRowProps {
  mock: MockSummary;
  /** Marks the mock that the user should take next. */
  isNext: boolean;
}

export function MockRow({ mock, isNext }: MockRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ListRow
      leading={<StatusIcon mock={mock} isNext={isNext} />}
      title={mock.title[language]}
      subtitle={formatTestSize(t, mock)}
      trailing={<StatusLabel mock={mock} isNext={isNext} />}
      accessory={mock.isLocked || mock.openAttemptId || isNext ? null : 'chevron-right'}
      onPress={() => router.push(`/mock/${mock.id}`)}
    />
  );
}

function StatusIcon({ mock, isNext }: MockRowProps): ReactElement {
  if (mock.openAttemptId) return <Icon name="progress-clock" color="primary" />;
  if (mock.lastResult) return <Icon name="check-circle" color="success" />;
  if (isNext) return <Icon name="play-circle" color="primary" />;
  return <Icon name="file-document-outline" color="textMuted" />;
}

function StatusLabel({ mock, isNext }: MockRowProps): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { openAttemptId, lastResult, isLocked } = mock;
  if (openAttemptId || isNext) {
    return <Badge tone="primary" label={t(openAttemptId ? 'mocks.inProgress' : 'mocks.upNext')} />;
  }
  return (
    <Column align={hasLargeText ? 'flex-start' : 'flex-end'}>
      {lastResult && <ScoreValue score={lastResult.score} maxScore={lastResult.maxScore} />}
      {isLocked && <Badge tone="warning" icon="lock-outline" label={t('mocks.locked')} />}
    </Column>
  );
}
