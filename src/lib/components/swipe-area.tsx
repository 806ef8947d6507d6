import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 32;
const VERTICAL_TOLERANCE = 16;
const SWIPE_DISTANCE = 48;

interface SwipeAreaProps {
  onNext?: () => void;
  onPrevious?: () => void;
}

/** Detects horizontal swipes. A scroll view inside it activates earlier and takes precedence. */
export function SwipeArea({
  onNext,
  onPrevious,
  children,
}: PropsWithChildren<SwipeAreaProps>): ReactElement {
  const gesture = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -SWIPE_DISTANCE) onNext?.();
      if (isCompleted && translationX >= SWIPE_DISTANCE) onPrevious?.();
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
