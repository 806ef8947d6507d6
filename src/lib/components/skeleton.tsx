import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Card } from './card';
import { Column } from './layout';

const PULSE_DURATION_MS = 800;
const MAX_HEADING_HEIGHT = 40;
const ROW_HEIGHT = 64;
const TITLE_WIDTHS = ['64%', '80%', '52%'] as const;

/** A pulsing placeholder: a heading up to `MAX_HEADING_HEIGHT`, otherwise a card of text rows. */
export function Skeleton({ height }: { height: number }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[styles.block, { height }, pulseStyle]}>
      {height <= MAX_HEADING_HEIGHT ? (
        <TextLine width="40%" height={16} />
      ) : (
        <CardPlaceholder height={height} />
      )}
    </Animated.View>
  );
}

function CardPlaceholder({ height }: { height: number }): ReactElement {
  const rowCount = Math.max(1, Math.floor(height / ROW_HEIGHT));
  return (
    <Card style={styles.card}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index} gap="sm">
          <TextLine width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
          {height >= ROW_HEIGHT && <TextLine width="36%" height={10} />}
        </Column>
      ))}
    </Card>
  );
}

function TextLine({ width, height }: { width?: DimensionValue; height: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.line, { width, height, backgroundColor: colors.border }]} />;
}

/** A loading screen body with one `Skeleton` per entry of `heights`. */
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
  block: { justifyContent: 'center' },
  card: { flex: 1, justifyContent: 'space-around', paddingVertical: spacing.xs },
  line: { borderRadius: radii.pill },
  list: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, overflow: 'hidden' },
});
