import {
  Component,
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal, PortalHost } from '@rn-primitives/portal';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useBackHandler } from '../hooks/use-back-handler';
import { useIsScreenFocused } from '../hooks/use-is-screen-focused';
import { FADE_DURATION_MS } from '../theme/tokens';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      {/* A flattened view would re-parent every native screen whenever aria-hidden changes. */}
      <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <PortalHost />
    </OverlayCountContext>
  );
}

/** Hides the screens from screen readers while it is mounted. */
export function ModalScope(): null {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);
  return null;
}

/** Reports an exception of `children`, which a portal renders outside the router's error boundary. */
class PortalErrorBoundary extends Component<
  PropsWithChildren<{ onError: (error: Error) => void }>,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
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
}: PropsWithChildren<{ onClose?: () => void }>): ReactElement | null {
  const id = useId();
  const [error, setError] = useState<Error>();
  const isScreenFocused = useIsScreenFocused();
  useBackHandler(isScreenFocused, () => onClose?.());
  useEffect(() => Keyboard.dismiss(), []);

  if (error) {
    throw error;
  }
  // A reminder or a link can open another screen, which the overlay must not cover.
  if (!isScreenFocused) {
    return null;
  }
  return (
    <Portal name={id}>
      <Animated.View
        key={id}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <ModalScope />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <PortalErrorBoundary onError={setError}>{children}</PortalErrorBoundary>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
