import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { AppText, ReadingText } from "@/components/primitives";
import { space, themedStyles } from "@/theme";

// Scripts without spaces are picked letter by letter.
const UNSPACED_LETTER = "[\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Thai}]";
const WORD = new RegExp(
  `(${UNSPACED_LETTER}\\p{M}*|(?:(?!${UNSPACED_LETTER})[\\p{L}\\p{M}\\p{N}])+)`,
  "u",
);

interface WordPickerProps {
  text: string;
  onPick: (words: string) => void;
}

/** Lets a term be tapped out of a sentence, in a script that the reader may have no keyboard for. */
export function WordPicker({ text, onPick }: WordPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [picked, setPicked] = useState<{ first: number; last: number } | null>(null);
  // Words stand at the odd indexes, and what parts them at the even ones.
  const pieces = text.split(WORD);

  /** A word next to the picked ones joins them, and any other starts afresh. */
  function pick(index: number): void {
    const first = picked?.last === index - 2 ? picked.first : index;
    const last = picked?.first === index + 2 ? picked.last : index;
    setPicked({ first, last });
    onPick(pieces.slice(first, last + 1).join(""));
  }

  return (
    <View style={styles.picker}>
      <AppText variant="label" tone="secondary">
        {t("glossary.pickWords")}
      </AppText>
      <ReadingText text={text} variant="prose">
        {pieces.map((piece, index) => (
          <Text
            key={index}
            onPress={index % 2 === 1 ? () => pick(index) : undefined}
            style={picked && index >= picked.first && index <= picked.last && styles.picked}
          >
            {piece}
          </Text>
        ))}
      </ReadingText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { gap: space.sm },
  picked: { backgroundColor: colors.highlight },
}));
