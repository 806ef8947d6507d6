import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: FlexProps): ReactElement {
  const flexStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[flexStyle, fill && styles.fill, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactElement {
  return (
    <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
