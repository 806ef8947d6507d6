import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Level } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Row } from '@/src/lib/components/layout';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useFocusedSelector } from '@/src/lib/store/use-focused-selector';
import { selectLocalAttempts } from '../attempt/attempts-slice';
import { useStartAttempt } from '../attempt/use-start-attempt';
import { ChapterSummary } from './chapter-summary';
import { LevelChip } from './level-chip';
import { LevelLockSheet } from './level-lock-sheet';
import type { SubjectChapter } from './search-chapters';

/** The width, in dp at a font scale of 1, below which four level names do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 300;

export function ChapterCard({ chapter }: { chapter: SubjectChapter }): ReactElement {
  const language = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const { startAttempt, isStarting } = useStartAttempt();
  const [startedLevel, setStartedLevel] = useState<Level | null>(null);
  const [lockedLevel, setLockedLevel] = useState<Level | null>(null);

  const startSet = (level: Level): void => {
    if (isStarting) return;
    setStartedLevel(level);
    void startAttempt({ kind: 'practice', refId: chapter.id, level });
  };

  const { levels } = chapter;
  const levelRows =
    width / fontScale < MIN_SINGLE_ROW_WIDTH ? [levels.slice(0, 2), levels.slice(2)] : [levels];
  const resumableLevels = Object.values(useFocusedSelector(selectLocalAttempts))
    .filter(({ header, progress }) => header.refId === chapter.id && !progress.submittedAt)
    .map(({ header }) => header.level);

  return (
    <Card>
      <ChapterSummary chapter={chapter} hasUnfinishedSet={resumableLevels.length > 0} />
      {levelRows.map((rowLevels, rowIndex) => (
        <Row key={rowIndex} gap="xs" align="stretch">
          {rowLevels.map((progress) => (
            <LevelChip
              key={progress.level}
              chapterTitle={chapter.title[language]}
              progress={progress}
              isResumable={resumableLevels.includes(progress.level)}
              isStarting={isStarting && progress.level === startedLevel}
              onPress={() => (progress.unlocked ? startSet : setLockedLevel)(progress.level)}
            />
          ))}
        </Row>
      ))}
      {lockedLevel && (
        <LevelLockSheet
          chapter={chapter}
          lockedLevel={lockedLevel}
          onStart={startSet}
          onClose={() => setLockedLevel(null)}
        />
      )}
    </Card>
  );
}
