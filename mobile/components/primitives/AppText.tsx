import { LANGUAGES } from "@twinleaf/core/languages";
import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";
import { useSettings } from "@/stores/settingsStore";
import { interfaceFont, type InterfaceVariant, type Tone, usePalette } from "@/theme";

/** How far text in a bar follows the system size. Beyond it, the bars would crowd out the content. */
const BAR_TEXT_SCALE_LIMIT = 1.3;

interface AppTextProps extends TextProps {
  variant?: InterfaceVariant;
  tone?: Tone;
  isCentred?: boolean;
}

export function useInterfaceFont(variant: InterfaceVariant): TextStyle {
  const uiLang = useSettings((settings) => settings.uiLang);
  return interfaceFont(variant, LANGUAGES[uiLang].script);
}

export function AppText(props: AppTextProps): ReactElement {
  const { variant = "body", tone = "text", isCentred, style, ...rest } = props;
  const font = useInterfaceFont(variant);
  const color = usePalette()[tone];
  return <Text {...rest} style={[font, { color }, isCentred && { textAlign: "center" }, style]} />;
}

/** One line of text in a header, a footer or a chip. */
export function BarText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE_LIMIT} {...props} />;
}
