import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import type { Script } from "@twinleaf/core/languages";
import { Platform, type TextStyle } from "react-native";

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Literata_400Regular,
  Literata_700Bold,
};

const INTER = { 400: "Inter_400Regular", 600: "Inter_600SemiBold", 700: "Inter_700Bold" };
const LITERATA = { 400: "Literata_400Regular", 700: "Literata_700Bold" };
const MONOSPACE = Platform.select({ ios: "Menlo", default: "monospace" });

const INTERFACE_TYPE = {
  screenTitle: { size: 30, leading: 36, weight: 700 },
  rowTitle: { size: 18, leading: 24, weight: 600 },
  strong: { size: 16, leading: 24, weight: 600 },
  body: { size: 16, leading: 24, weight: 400 },
  label: { size: 14, leading: 20, weight: 600 },
  hint: { size: 14, leading: 20, weight: 400 },
  smallLabel: { size: 12, leading: 16, weight: 600 },
  caption: { size: 12, leading: 16, weight: 400 },
  tab: { size: 11, leading: 16, weight: 400 },
} as const;

const READING_TYPE = {
  title: { size: 24, leading: 32, weight: 700 },
  section: { size: 22, leading: 30, weight: 700 },
  subsection: { size: 20, leading: 28, weight: 700 },
  prose: { size: 18, leading: 28, weight: 400 },
  excerpt: { size: 16, leading: 24, weight: 400 },
  small: { size: 14, leading: 20, weight: 400 },
  code: { size: 14, leading: 20, weight: 400 },
} as const;

const TALL_SCRIPT_LEADING = 1.12;

export type InterfaceVariant = keyof typeof INTERFACE_TYPE;
export type ReadingVariant = keyof typeof READING_TYPE;

/** Our fonts lack the other scripts, and a fallback glyph would not take their weight. */
const hasOwnFont = (script: Script): boolean => script === "latin" || script === "cyrillic";

export function interfaceFont(variant: InterfaceVariant, script: Script): TextStyle {
  const { size, leading, weight } = INTERFACE_TYPE[variant];
  const face = hasOwnFont(script) ? { fontFamily: INTER[weight] } : { fontWeight: weight };
  return { fontSize: size, lineHeight: leading, ...face };
}

export function readingFont(variant: ReadingVariant, script: Script, scale = 1): TextStyle {
  const { size, leading, weight } = READING_TYPE[variant];
  const isRightToLeft = script === "arabic";
  const style: TextStyle = {
    fontSize: size * scale,
    lineHeight: leading * scale,
    textAlign: isRightToLeft ? "right" : "left",
    writingDirection: isRightToLeft ? "rtl" : "ltr",
  };
  if (variant === "code") return { ...style, fontFamily: MONOSPACE };
  if (hasOwnFont(script)) return { ...style, fontFamily: LITERATA[weight] };
  return { ...style, fontWeight: weight, lineHeight: leading * scale * TALL_SCRIPT_LEADING };
}

/** Android takes a paragraph's direction from its first letter, so this mark goes before it. */
export function directionMark(script: Script): string {
  return script === "arabic" ? "\u200F" : "";
}
