import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useTheme } from '../theme/theme';
import { radii, type ColorName } from '../theme/tokens';

interface ProgressProps {
  /** From 0 to 1. Other values, such as the share of a negative score, are clamped. */
  progress: number;
  color?: ColorName;
}

function clampProgress(progress: number): number {
  return Math.min(1, Math.max(0, progress || 0));
}

/** `label` is the accessible name. */
export function ProgressBar({
  progress,
  label,
  color = 'primary',
}: ProgressProps & { label: string }): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clampProgress(progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

/** A decorative ring around `children`, which state the value as text. */
export function ProgressRing({
  progress,
  color = 'primary',
  size = 112,
  children,
}: PropsWithChildren<ProgressProps & { size?: number }>): ReactElement {
  const { colors } = useTheme();
  const clampedProgress = clampProgress(progress);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Circle
          animated={false}
          size={size}
          progress={clampedProgress}
          thickness={size / 11}
          borderWidth={0}
          strokeCap={clampedProgress > 0 ? 'round' : 'butt'}
          fill="none"
          color={colors[color]}
          unfilledColor={colors.primaryTint}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  bar: { height: '100%' },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
