import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

const BAR_HEIGHT = 6;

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
    >
      <Bar
        animated={false}
        progress={percent / 100}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors[color]}
        unfilledColor={colors.border}
      />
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
  const strokeWidth = size / 11;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clampProgress(progress);
  const circle = { r: radius, cx: size / 2, cy: size / 2, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.primaryTint} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
