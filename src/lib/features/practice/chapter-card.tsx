import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Level } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { IconTile } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { ProgressBar } from '@/src/lib/components/progress';
import { Heading, Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useFocusedSelector } from '@/src/lib/store/use-focused-selector';
import { selectLocalAttempts } from '../attempt/attempts-slice';
import { useStartAttempt } from '../attempt/use-start-attempt';
import { getChapterIcon } from './catalog-icons';
import { formatChapterStatus } from './format-progress';
import { LevelChip } from './level-chip';
import { LevelLockSheet } from './level-lock-sheet';
import type { SubjectChapter } from './search-chapters';

/** The width, in dp at a font scale of 1, below which four level names do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 300;

/** The icon, the title and the progress toward the next level. */
export function ChapterSummary({ chapter }: { chapter: SubjectChapter }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const status = formatChapterStatus(t, chapter);
  return (
    <>
      <Row gap="md">
        <IconTile name={getChapterIcon(chapter.id, chapter.subjectId)} />
        <Column fill>
          <Heading variant="body">{chapter.title[language]}</Heading>
          <Text variant="small" color="textMuted">
            {status}
          </Text>
        </Column>
      </Row>
      <ProgressBar
        label={status}
        progress={chapter.nextUnlock?.progress ?? 1}
        color={chapter.nextUnlock ? 'primary' : 'success'}
      />
    </>
  );
}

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
      <ChapterSummary chapter={chapter} />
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
