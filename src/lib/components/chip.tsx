import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  selected?: boolean;
  /** `radio` for one filter of several; `button` for a chip that opens a sheet. */
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: IconName;
  onPress: () => void;
}

export function Chip({
  label,
  selected = false,
  role = 'radio',
  trailingIcon,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = selected ? 'onPrimary' : 'text';
  const pillColors = {
    backgroundColor: selected ? colors.primary : colors.surface,
    borderColor: selected ? colors.primary : colors.border,
  };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, pillColors]}>
        <Text variant="small" bold={selected} color={foreground} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that includes the screen gutter. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
