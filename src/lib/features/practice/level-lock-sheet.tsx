import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Level, PracticeChapter } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { ProgressBar } from '@/src/lib/components/progress';
import { Sheet } from '@/src/lib/components/sheet';
import { ValueWithSuffix } from '@/src/lib/components/statistic';
import { Text } from '@/src/lib/components/text';
import { formatPercent } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { formatLevelAccuracy } from './chapter-progress';

interface LevelLockSheetProps {
  chapter: PracticeChapter;
  lockedLevel: Level;
  onStart: (level: Level) => void;
  onClose: () => void;
}

/** Lists what the chapter's first locked level still needs. */
export function LevelLockSheet({
  chapter,
  lockedLevel,
  onStart,
  onClose,
}: LevelLockSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { nextUnlock } = chapter;
  const current = chapter.levels.find(({ level }) => level === nextUnlock?.fromLevel);
  if (!nextUnlock || !current) {
    return null;
  }
  const { missingAnswerCount, missingCorrectCount, requiredAnswerCount, requiredAccuracy } =
    nextUnlock;
  const percent = formatPercent(requiredAccuracy);
  const fromLevel = t(`common.levels.${current.level}`);
  const hasAnswers = current.answered > 0;
  const accuracyShortfall = hasAnswers
    ? t('practice.lock.missingCorrect', { count: missingCorrectCount, percent })
    : t('practice.lock.noAnswers');

  return (
    <Sheet
      visible
      title={t('practice.lock.title', { level: t(`common.levels.${lockedLevel}`) })}
      onClose={onClose}
    >
      <Text color="textMuted">
        {t(lockedLevel === nextUnlock.level ? 'practice.lock.next' : 'practice.lock.later', {
          chapter: chapter.title[language],
          level: t(`common.levels.${nextUnlock.level}`),
          fromLevel,
        })}
      </Text>
      <Requirement
        label={t('practice.lock.answers')}
        value={String(current.answered)}
        target={String(requiredAnswerCount)}
        progress={current.answered / requiredAnswerCount}
        shortfall={
          missingAnswerCount > 0
            ? t('practice.lock.missingAnswers', { count: missingAnswerCount })
            : null
        }
      />
      <Requirement
        label={t('common.accuracy')}
        value={formatLevelAccuracy(current)}
        target={percent}
        progress={current.accuracy / requiredAccuracy}
        shortfall={hasAnswers && missingCorrectCount === 0 ? null : accuracyShortfall}
      />
      <Button
        label={t('practice.startLevel', { level: fromLevel })}
        onPress={() => {
          onClose();
          onStart(current.level);
        }}
      />
    </Sheet>
  );
}

interface RequirementProps {
  label: string;
  value: string;
  target: string;
  progress: number;
  /** What is missing; null when the requirement is met. */
  shortfall: string | null;
}

function Requirement({
  label,
  value,
  target,
  progress,
  shortfall,
}: RequirementProps): ReactElement {
  const { t } = useTranslation();
  const isMet = shortfall === null;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Row>
          <Icon
            name={isMet ? 'check-circle' : 'bullseye-arrow'}
            size={20}
            color={isMet ? 'success' : 'textMuted'}
          />
          <Text bold>{label}</Text>
        </Row>
        <ValueWithSuffix value={value} suffix={`/ ${target}`} />
      </Row>
      <ProgressBar label={label} progress={progress} color={isMet ? 'success' : 'primary'} />
      <Text variant="small" color={isMet ? 'success' : 'textMuted'}>
        {shortfall ?? t('practice.lock.met')}
      </Text>
    </Card>
  );
}
