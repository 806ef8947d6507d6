import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal, PortalHost } from '@rn-primitives/portal';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useBackHandler } from '../hooks/use-back-handler';
import { FADE_DURATION_MS } from '../theme/tokens';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <View aria-hidden={overlayCount > 0} style={styles.fill}>
        {children}
      </View>
      <PortalHost />
    </OverlayCountContext>
  );
}

/**
 * A full-screen modal layer that avoids the keyboard and closes on Android Back.
 *
 * The portal delivers new `children` one commit late and outside the navigator's context, so a
 * text input keeps its state in a component inside the overlay, and navigation uses `router`.
 */
export function Overlay({
  onClose,
  children,
}: PropsWithChildren<{ onClose?: () => void }>): ReactElement {
  const id = useId();
  const setOverlayCount = use(OverlayCountContext);
  useBackHandler(true, () => onClose?.());

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal name={id}>
      <Animated.View
        key={id}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
