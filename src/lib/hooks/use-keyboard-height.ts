import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(onChange: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', onChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/** Returns 0 while the keyboard is hidden. In edge-to-edge mode it does not resize the window. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
}
