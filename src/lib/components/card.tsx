import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { radii, spacing, tones, type Tone } from '../theme/tokens';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  /** Replaces the bordered surface with the tone's tint. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  const tint = tone && colors[tones[tone].background];
  const cardStyle = [
    styles.card,
    { backgroundColor: tint ?? colors.surface, borderColor: tint ?? colors.border },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm, borderRadius: radii.md, borderWidth: 1 },
});
