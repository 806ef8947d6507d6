import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The accessible name, when `label` is an abbreviation. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Divides the parent's width equally among the segments. */
  fill?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  fill = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View
        style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
      />
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel}
            haptic="selection"
            onPress={() => onChange(segment.value)}
            style={[styles.touchTarget, fill && styles.fill]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primaryTint }]}>
              <Text variant="small" bold color={isSelected ? 'primary' : 'textMuted'}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The visible track is shorter than the touch target by this margin at the top and the bottom.
const TRACK_MARGIN = 7;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: 1 },
  track: {
    position: 'absolute',
    top: TRACK_MARGIN,
    bottom: TRACK_MARGIN,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: TRACK_MARGIN + 1,
    borderRadius: radii.pill,
  },
  fill: { flex: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
