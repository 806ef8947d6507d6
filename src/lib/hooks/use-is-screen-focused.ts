import { use, useCallback, useSyncExternalStore } from 'react';
import { NavigationContext } from 'expo-router/react-navigation';

/** Unlike `useIsFocused`, this also works inside a portal, where it returns true. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
