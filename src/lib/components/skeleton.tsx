import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Column } from './layout';

const PULSE_DURATION_MS = 800;

export function Skeleton({
  height,
  width,
}: {
  height: number;
  width?: DimensionValue;
}): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.block, { height, width, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

/** A loading screen body with one block per entry of `heights`. */
export function SkeletonList({ heights }: { heights: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      fill
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.md },
  list: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, overflow: 'hidden' },
});
