import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { useTheme } from '@/src/lib/theme/theme';
import { radii, spacing, type ColorName } from '@/src/lib/theme/tokens';

const COLUMN_COUNT = 6;

export interface MarkerAppearance {
  background: ColorName;
  border: ColorName;
  foreground: ColorName;
  /** Distinguishes states without relying on colour. */
  shape: 'square' | 'roundTop' | 'roundBottom' | 'circle';
  hasDot?: boolean;
}

export const markerAppearances = {
  positive: {
    background: 'success',
    border: 'success',
    foreground: 'onPrimary',
    shape: 'roundTop',
  },
  negative: {
    background: 'dangerTint',
    border: 'danger',
    foreground: 'danger',
    shape: 'roundBottom',
  },
  flagged: { background: 'primary', border: 'primary', foreground: 'onPrimary', shape: 'circle' },
  blank: { background: 'surface', border: 'border', foreground: 'text', shape: 'square' },
} as const satisfies Record<string, MarkerAppearance>;

interface MarkerProps {
  number: number;
  appearance: MarkerAppearance;
  /** The size used in a legend. */
  small?: boolean;
}

export function NumberMarker({ number, appearance, small = false }: MarkerProps): ReactElement {
  const { colors } = useTheme();
  const { background, border, foreground, shape, hasDot } = appearance;
  const cornerRadius = small ? radii.md / 2 : radii.md;
  const roundRadius = shape === 'circle' ? radii.pill : 2.25 * cornerRadius;
  const topRadius = shape === 'roundTop' || shape === 'circle' ? roundRadius : cornerRadius;
  const bottomRadius = shape === 'roundBottom' || shape === 'circle' ? roundRadius : cornerRadius;
  const shapeStyle = {
    backgroundColor: colors[background],
    borderColor: colors[border],
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return (
    <View style={[styles.marker, small ? styles.smallMarker : styles.largeMarker, shapeStyle]}>
      <Text
        variant={small ? 'caption' : 'small'}
        bold
        color={foreground}
        maxFontSizeMultiplier={1.3}
      >
        {number}
      </Text>
      {hasDot && (
        <View
          style={[styles.dot, { backgroundColor: colors.success, borderColor: colors.surface }]}
        />
      )}
    </View>
  );
}

interface NumberCellProps extends MarkerProps {
  /** The accessible name, which includes the state. */
  label: string;
  isCurrent: boolean;
  onPress: () => void;
}

export function NumberCell({
  label,
  isCurrent,
  onPress,
  ...markerProps
}: NumberCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isCurrent }}
      haptic="selection"
      onPress={onPress}
      style={[styles.cell, isCurrent && { borderColor: colors.text }]}
    >
      <NumberMarker {...markerProps} />
    </Touchable>
  );
}

export function NumberGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (cell) => (
        <View style={styles.column}>{cell}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  // Rounding down keeps six columns from exceeding the row by a subpixel.
  column: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%` },
  cell: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.md + spacing.xs,
  },
  marker: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  largeMarker: { width: '100%', aspectRatio: 1 },
  smallMarker: { width: 28, height: 28 },
  dot: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: '40%',
    height: '40%',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
