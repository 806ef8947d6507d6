import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useGetPracticeCatalogQuery, type Level, type ScoredResult } from '@/src/lib/api/api';
import { Button, type ButtonVariant } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { playHaptic } from '@/src/lib/components/haptics';
import { Illustration } from '@/src/lib/components/illustration';
import { Column, Row } from '@/src/lib/components/layout';
import { Heading, Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';
import { useStartAttempt } from '../attempt/use-start-attempt';
import { ChapterSummary } from './chapter-summary';
import { listChapters } from './search-chapters';

/** Celebrates the level that a practice set unlocked. */
export function UnlockCard({ result }: { result: ScoredResult }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hasLargeText } = useTheme();
  const { unlockedLevel } = result;

  useEffect(() => {
    if (unlockedLevel) playHaptic('success');
  }, [unlockedLevel]);

  if (!unlockedLevel) {
    return null;
  }
  return (
    <Card tone="success">
      <Row gap="md">
        {!hasLargeText && (
          <Animated.View entering={ZoomIn.springify()}>
            <Illustration name="unlocked" width={96} height={96} color="success" />
          </Animated.View>
        )}
        <Column fill>
          <Heading variant="title" color="success">
            {t('practice.unlockedTitle', { level: t(`common.levels.${unlockedLevel}`) })}
          </Heading>
          <Text variant="small">
            {t('practice.unlockedMessage', { chapter: result.title[language] })}
          </Text>
        </Column>
      </Row>
      <NextSetButton chapterId={result.refId} level={unlockedLevel} variant="primary" />
    </Card>
  );
}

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

interface NextSetButtonProps {
  chapterId: string;
  level: Level;
  variant: ButtonVariant;
}

function NextSetButton({ chapterId, level, variant }: NextSetButtonProps): ReactElement {
  const { t } = useTranslation();
  const { startAttempt, isStarting } = useStartAttempt();
  return (
    <Button
      variant={variant}
      label={t('practice.startLevel', { level: t(`common.levels.${level}`) })}
      trailingIcon="arrow-right"
      loading={isStarting}
      onPress={() =>
        void startAttempt({ kind: 'practice', refId: chapterId, level }, { replace: true })
      }
    />
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
