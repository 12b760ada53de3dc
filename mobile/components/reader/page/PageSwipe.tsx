import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const STARTING_DRAG = 24;
const SCROLLING_DRAG = 16;
const TURNING_DRAG = 80;
/** A flick counts for as far as it would carry in this time. */
const FLICK_SECONDS = 0.1;
/** The edge from which iOS swipes back. */
const BACK_SWIPE_EDGE = 24;

interface PageSwipeProps {
  onTurn: (pages: number) => void;
  children: ReactNode;
}

/** The page follows a finger sideways, and turns when it is let go far enough. */
export function PageSwipe({ onTurn, children }: PageSwipeProps): ReactElement {
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  const swipe = Gesture.Pan()
    .enabled(!isTyping)
    .activeOffsetX([-STARTING_DRAG, STARTING_DRAG])
    .failOffsetY([-SCROLLING_DRAG, SCROLLING_DRAG])
    .hitSlop({ left: -BACK_SWIPE_EDGE })
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX, velocityX }, wasCompleted) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      if (wasCompleted && Math.abs(reach) > TURNING_DRAG) {
        scheduleOnRN(onTurn, -Math.sign(reach));
        // The new page glides in from the other side.
        shift.set(-Math.sign(reach) * TURNING_DRAG);
      }
      shift.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.page, shifted]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
