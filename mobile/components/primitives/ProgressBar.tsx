import type { ReactElement } from "react";
import { View } from "react-native";
import { radius, themedStyles } from "@/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  thickness?: number;
}

/** It only pictures a figure that stands beside it in words, so screen readers pass it by. */
export function ProgressBar({ share, thickness = 4 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, { height: thickness, width: `${Math.min(share, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.divider },
  done: { borderRadius: radius.pill, backgroundColor: colors.accent },
}));
