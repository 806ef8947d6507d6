import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import * as DropdownMenu from '@rn-primitives/dropdown-menu';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import type { Choice } from './choice-sheet';
import { Icon } from './icon';
import { Divider } from './layout';
import { ModalScope } from './overlay';
import { Text } from './text';

interface DropdownProps<Value> {
  /** The accessible name of the trigger, without the selected value. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The last item of the menu, below the choices. */
  action: { label: string; onPress: () => void };
}

/** A title that opens a menu of alternatives below itself. */
export function Dropdown<Value extends string>({
  label,
  choices,
  value,
  onChange,
  action,
}: DropdownProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const selectedLabel = choices.find((choice) => choice.value === value)?.label ?? label;
  const ripple = { color: colors.ripple };
  return (
    <DropdownMenu.Root style={styles.shrink}>
      <DropdownMenu.Trigger
        role="button"
        aria-label={`${label}: ${selectedLabel}`}
        android_ripple={ripple}
        style={styles.trigger}
      >
        <Text
          variant="large"
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.shrink}
        >
          {selectedLabel}
        </Text>
        <Icon name="menu-down" />
      </DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Overlay accessible={false} style={StyleSheet.absoluteFill}>
          <DropdownMenu.Content
            accessible={false}
            align="start"
            alignOffset={spacing.sm}
            style={{
              ...styles.menu,
              maxHeight: height * 0.75,
              backgroundColor: colors.surface,
              borderColor: colors.border,
            }}
          >
            <ModalScope />
            <ScrollView>
              {choices.map((choice) => (
                <DropdownMenu.Item
                  key={choice.value}
                  accessibilityState={{ selected: choice.value === value }}
                  android_ripple={ripple}
                  onPress={() => onChange(choice.value)}
                  style={styles.item}
                >
                  <Text
                    bold={choice.value === value}
                    color={choice.value === value ? 'primary' : 'text'}
                    style={styles.shrink}
                  >
                    {choice.label}
                  </Text>
                  {choice.value === value && <Icon name="check" size={20} color="primary" />}
                </DropdownMenu.Item>
              ))}
              <Divider />
              <DropdownMenu.Item
                android_ripple={ripple}
                onPress={action.onPress}
                style={styles.item}
              >
                <Text color="textMuted" style={styles.shrink}>
                  {action.label}
                </Text>
                <Icon name="chevron-right" size={20} color="textMuted" />
              </DropdownMenu.Item>
            </ScrollView>
          </DropdownMenu.Content>
        </DropdownMenu.Overlay>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  trigger: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
  menu: {
    width: 256,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
    borderRadius: radii.md,
    borderWidth: 1,
    overflow: 'hidden',
  },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
