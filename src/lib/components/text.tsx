import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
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
  const { colors, isTextScaled } = useTheme();
  const fontFamily = bold ? fontFamilies.bold : fontFamilies.regular;
  // Android scales lineHeight less than fontSize from version 14, which clips Devanagari, and never
  // applies maxFontSizeMultiplier to it. Hind's own line height is 1.6 × the scaled size.
  const size = isTextScaled ? { fontSize: textVariants[variant].fontSize } : textVariants[variant];
  const { role, children, 'aria-live': liveMode } = props;
  useAnnouncement(role === 'alert' && typeof children === 'string' ? children : undefined);
  return (
    <NativeText
      // Unlike a View, a native Text ignores aria-live.
      accessibilityLiveRegion={liveMode === 'off' ? 'none' : liveMode}
      // Android's default strategy mismeasures Devanagari in a custom font and drops the last word.
      textBreakStrategy="simple"
      style={[size, { color: colors[color], fontFamily, textAlign: align }, style]}
      {...props}
    />
  );
}

export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" variant="large" bold {...props} />;
}
