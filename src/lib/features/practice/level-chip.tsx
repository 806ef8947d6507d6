import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { LevelProgress } from '@/src/lib/api/api';
import { Icon } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { useTheme } from '@/src/lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing, textVariants } from '@/src/lib/theme/tokens';
import { formatLevelAccuracy } from './chapter-progress';

const appearances = {
  locked: { foreground: 'textMuted', background: 'surface', border: 'border' },
  unlocked: { foreground: 'primary', background: 'surface', border: 'primary' },
  passed: { foreground: 'success', background: 'successTint', border: 'successTint' },
} as const;

interface LevelChipProps {
  chapterTitle: string;
  progress: LevelProgress;
  /** True when an unfinished set of this level is on the device. */
  isResumable: boolean;
  isStarting: boolean;
  onPress: () => void;
}

function formatValue(t: TFunction, progress: LevelProgress, isResumable: boolean): string {
  if (!progress.unlocked) return t('practice.locked');
  if (isResumable) return t('practice.resume');
  return progress.answered > 0 ? formatLevelAccuracy(progress) : t('practice.start');
}

export function LevelChip({
  chapterTitle,
  progress,
  isResumable,
  isStarting,
  onPress,
}: LevelChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { level, unlocked, passed } = progress;
  const { foreground, background, border } =
    appearances[passed ? 'passed' : unlocked ? 'unlocked' : 'locked'];
  const levelName = t(`common.levels.${level}`);
  const value = formatValue(t, progress, isResumable);
  const labelParts = [chapterTitle, levelName, passed && t('practice.cleared'), value];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-busy={isStarting}
      haptic={unlocked ? 'selection' : 'warning'}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      <Text variant="caption" color={foreground} align="center">
        {levelName}
      </Text>
      <Row gap="xs" style={styles.value}>
        {isStarting ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : unlocked ? (
          <>
            {passed && !isResumable && <Icon name="check-bold" size={12} color={foreground} />}
            <Text variant="small" bold color={foreground}>
              {value}
            </Text>
          </>
        ) : (
          <Icon name="lock-outline" size={16} color={foreground} />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  value: { minHeight: textVariants.body.lineHeight },
});
