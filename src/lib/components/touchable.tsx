import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme/theme';
import { playHaptic, type HapticKind } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  haptic?: HapticKind;
}

/** The base of every control: a ripple on Android, reduced opacity elsewhere, optional haptics. */
export function Touchable({ style, haptic, onPress, ...props }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      onPress={(event) => {
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to the border radius.
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.65 },
});
