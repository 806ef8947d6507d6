import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { ChoiceSheet, type Choice } from './choice-sheet';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps {
  label: string;
  /** The current value as text; undefined shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  onPress: () => void;
}

/** A form field that looks like a `TextField` and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder = '',
  icon = 'menu-down',
  error,
  onPress,
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const fieldColors = {
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : colors.border,
  };
  return (
    <Column gap="xs">
      <Text variant="small" bold>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        style={[styles.field, fieldColors]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text color={valueText === undefined ? 'textMuted' : 'text'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

interface SelectFieldProps<Value> extends Pick<
  PickerFieldProps,
  'label' | 'placeholder' | 'error'
> {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A form field whose value is chosen in a bottom sheet. */
export function SelectField<Value extends string | number | null>({
  choices,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...props}
        valueText={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        title={props.label}
        choices={choices}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  value: { flex: 1 },
});
