import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import * as DropdownMenu from '@rn-primitives/dropdown-menu';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import type { Choice } from './choice-sheet';
import { Icon, type IconName } from './icon';
import { Divider } from './layout';
import { ModalScope } from './overlay';
import { Text } from './text';
import { Touchable } from './touchable';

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
  return (
    <DropdownMenu.Root style={styles.shrink}>
      <DropdownMenu.Trigger asChild>
        <Touchable aria-label={`${label}: ${selectedLabel}`} style={styles.trigger}>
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
        </Touchable>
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
                <MenuItem
                  key={choice.value}
                  label={choice.label}
                  isSelected={choice.value === value}
                  onPress={() => onChange(choice.value)}
                />
              ))}
              <Divider />
              <MenuItem {...action} icon="chevron-right" />
            </ScrollView>
          </DropdownMenu.Content>
        </DropdownMenu.Overlay>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

interface MenuItemProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

function MenuItem({ label, icon, isSelected = false, onPress }: MenuItemProps): ReactElement {
  return (
    <DropdownMenu.Item asChild onPress={onPress}>
      <Touchable role="menuitem" accessibilityState={{ selected: isSelected }} style={styles.item}>
        <Text bold={isSelected} color={isSelected ? 'primary' : 'text'} style={styles.shrink}>
          {label}
        </Text>
        {isSelected && <Icon name="check" size={20} color="primary" />}
        {icon && <Icon name={icon} size={20} color="textMuted" />}
      </Touchable>
    </DropdownMenu.Item>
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
    borderRadius: radii.md,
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
