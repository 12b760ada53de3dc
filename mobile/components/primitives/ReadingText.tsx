import { mainScript } from "@twinleaf/core/scripts";
import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { directionMark, readingFont, type ReadingVariant, type Tone, usePalette } from "@/theme";

interface ReadingTextProps extends TextProps {
  /** Decides the font and the direction, and is what shows unless there are children. */
  text: string;
  variant: ReadingVariant;
  tone?: Tone;
  scale?: number;
}

/** A document's own words, in any script. */
export function ReadingText(props: ReadingTextProps): ReactElement {
  const { text, variant, tone = "text", scale, style, children, ...rest } = props;
  const script = mainScript(text) ?? "latin";
  const color = usePalette()[tone];
  return (
    <Text {...rest} style={[readingFont(variant, script, scale), { color }, style]}>
      {directionMark(script)}
      {children ?? text}
    </Text>
  );
}
