import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGetPracticeCatalogQuery, type ScoredResult } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { spacing } from '@/src/lib/theme/tokens';
import { ChapterSummary } from './chapter-summary';
import { NextSetButton } from './next-set-button';
import { listChapters } from './search-chapters';

/** After a practice set that unlocked nothing, shows what the next level still needs. */
export function NextSetCard({ result }: { result: ScoredResult }): ReactElement | null {
  const { kind, refId, level, unlockedLevel } = result;
  const isApplicable = kind === 'practice' && !unlockedLevel;
  const { data } = useGetPracticeCatalogQuery(undefined, { skip: !isApplicable });
  const chapter = listChapters(data?.subjects ?? []).find(({ id }) => id === refId);
  if (!isApplicable || !chapter || !level) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ChapterSummary chapter={chapter} />
      <NextSetButton
        chapterId={refId}
        level={chapter.nextUnlock?.fromLevel ?? level}
        variant="secondary"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
