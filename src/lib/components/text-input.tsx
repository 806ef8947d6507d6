import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useTheme } from '../theme/theme';
import { fontFamilies, MIN_TOUCH_SIZE, textVariants } from '../theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A borderless input in the theme's font and colours, for `TextField` and `SearchField`. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS draws the cursor in this colour and lightens the selection; Android uses it unchanged.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.selection}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
  },
});
