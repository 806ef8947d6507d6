import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../theme/theme';
import { radii, tones, type ColorName, type Tone } from '../theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The surrounding control supplies the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** An icon on a tinted square, which leads a list row or a card. */
export function IconTile({
  name,
  tone = 'primary',
}: {
  name: IconName;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={name} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
