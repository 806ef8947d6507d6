import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { fontFamilies, textVariants, type ColorName, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  bold = false,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const fontFamily = bold ? fontFamilies.bold : fontFamilies.regular;
  return (
    <NativeText
      // Android's default strategy mismeasures Devanagari in a custom font and drops the last word.
      textBreakStrategy="simple"
      style={[textVariants[variant], { color: colors[color], fontFamily, textAlign: align }, style]}
      {...props}
    />
  );
}

export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" variant="large" bold {...props} />;
}
