import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { Text } from '@/src/lib/components/text';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';

const TAB_BAR_HEIGHT = 64;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + bottom,
      paddingTop: spacing.xs,
      borderTopWidth: 0,
      elevation: 0,
      backgroundColor: colors.surface,
    },
  };
}

export function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={26} color={focused ? 'primary' : 'textMuted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        bold={focused}
        color={focused ? 'primary' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
      >
        {title}
      </Text>
    ),
  };
}
