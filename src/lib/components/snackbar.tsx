import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../hooks/use-keyboard-height';
import { useTheme } from '../theme/theme';
import { FADE_DURATION_MS, MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

const DISPLAY_DURATION_MS = 6000;
/** Keeps the snackbar above a screen footer or the tab bar. */
const BOTTOM_OFFSET = 80;

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (options: SnackbarOptions) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);

  useEffect(() => {
    if (!snackbar) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeoutId = setTimeout(() => setSnackbar(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <Animated.View
          role="status"
          entering={FadeIn.duration(FADE_DURATION_MS)}
          style={[
            styles.snackbar,
            {
              bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET,
              backgroundColor: colors.text,
            },
          ]}
        >
          <Text variant="small" color="surface" style={styles.message}>
            {snackbar.message}
          </Text>
          {snackbar.action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                setSnackbar(null);
                snackbar.action?.onPress();
              }}
            >
              <Text variant="small" bold color="primaryTint">
                {snackbar.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </SnackbarContext>
  );
}

/** Returns a function that shows a snackbar in place of the current one. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires a SnackbarProvider.');
  }
  return showSnackbar;
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
