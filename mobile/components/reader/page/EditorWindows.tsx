import { LANGUAGES } from "@twinleaf/core/languages";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, TextInput, useWindowDimensions } from "react-native";
import { ReadingText } from "@/components/primitives";
import { radius, readingFont, space, themedStyles } from "@/theme";
import { usePageScope } from "./pageContext";

// Source and field together fit in what a keyboard leaves of the screen.
const SOURCE_SHARE_OF_SCREEN = 0.14;
const FIELD_SHARE_OF_SCREEN = 0.2;

interface SourceWindowProps {
  text: string;
  /** How far through the text the part of interest ends, from 0 to 1. */
  share: number;
}

interface EditorFieldProps {
  text: string;
  caret: number;
  autoFocus: boolean;
  onType: (text: string) => void;
}

export function SourceWindow({ text, share }: SourceWindowProps): ReactElement {
  const { textScale } = usePageScope();
  const maxHeight = useWindowDimensions().height * SOURCE_SHARE_OF_SCREEN;
  const scroll = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroll}
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      onContentSizeChange={(_, height) =>
        scroll.current?.scrollTo({ y: Math.max(0, share * height - maxHeight), animated: false })
      }
      style={{ maxHeight }}
    >
      <ReadingText text={text} variant="small" tone="secondary" scale={textScale} />
    </ScrollView>
  );
}

export function EditorField({ text, caret, autoFocus, onType }: EditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { languages, textScale } = usePageScope();
  const height = useWindowDimensions().height * FIELD_SHARE_OF_SCREEN;
  const font = readingFont("excerpt", LANGUAGES[languages.targetLang].script, textScale);
  // The caret is only placed once. Held any longer, it would break typing in Chinese or Japanese.
  const [hasHadFocus, setHasHadFocus] = useState(false);
  return (
    <TextInput
      aria-label={t("reader.edit.label")}
      multiline
      autoFocus={autoFocus}
      selection={hasHadFocus ? undefined : { start: caret, end: caret }}
      onFocus={() => setHasHadFocus(true)}
      value={text}
      onChangeText={onType}
      style={[font, styles.field, { height }]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    color: colors.text,
    textAlignVertical: "top",
  },
}));
