import Slider, { type SliderProps } from "@react-native-community/slider";
import type { ReactElement } from "react";
import { TOUCH_TARGET, usePalette } from "@/theme";

export function ValueSlider({ style, ...slider }: Omit<SliderProps, "ref">): ReactElement {
  const colors = usePalette();
  return (
    <Slider
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.accent}
      {...slider}
      style={[{ height: TOUCH_TARGET }, style]}
    />
  );
}
