import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { ScoredResult } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { playHaptic } from '@/src/lib/components/haptics';
import { Illustration } from '@/src/lib/components/illustration';
import { Column, Row } from '@/src/lib/components/layout';
import { Heading, Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useTheme } from '@/src/lib/theme/theme';
import { NextSetButton } from './next-set-button';

/** Announces the level that a practice set unlocked. */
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
