import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { Column, Row } from './layout';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, for a cell of a grid. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows the character count against `maxLength`. */
  showCounter?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  showCounter = false,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const message = error ?? hint;
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="small" bold>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
          style,
        ]}
        {...props}
      />
      {(Boolean(message) || showCounter) && (
        <Row align="flex-start">
          <Text
            variant="small"
            color={error ? 'danger' : 'textMuted'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {message}
          </Text>
          {showCounter && (
            <Text
              variant="small"
              color="textMuted"
            >{`${props.value?.length ?? 0} / ${props.maxLength}`}</Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  multiline: { minHeight: 2 * MIN_TOUCH_SIZE, textAlignVertical: 'top' },
  message: { flex: 1 },
});
