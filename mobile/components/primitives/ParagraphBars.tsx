import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radius, themedStyles } from "@/theme";

const PULSE_MS = 800;

interface ParagraphBarsProps {
  lines: number;
}

/** Pulses where a paragraph will be. */
export function ParagraphBars({ lines }: ParagraphBarsProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={pulse}>
      {Array.from({ length: lines }, (_, line) => (
        <View key={line} style={[styles.bar, line === lines - 1 && styles.lastBar]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    height: 14,
    marginVertical: 7,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.divider,
  },
  lastBar: { width: "60%" },
}));
