import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { fontFamilies, MIN_TOUCH_SIZE, radii, spacing, textVariants } from '../theme/tokens';
import { Column, Row } from './layout';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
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
  const { colors, scheme } = useTheme();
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
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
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
            color: colors.text,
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
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
  },
  multiline: { minHeight: 2 * MIN_TOUCH_SIZE, textAlignVertical: 'top' },
  message: { flex: 1 },
});
