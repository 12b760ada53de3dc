import { type Block, isTranslatable } from "@twinleaf/core/blocks";
import { LANGUAGES } from "@twinleaf/core/languages";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { ParagraphBars, ReadingText } from "@/components/primitives";
import type { BlockTranslation } from "@/database/translations";
import { blockText } from "@/features/reading/blockText";
import { useActivity } from "@/stores/activityStore";
import type { Side } from "@/stores/settingsStore";
import { radius, space, themedStyles } from "@/theme";
import { variantOf } from "./blockVariant";
import { usePageScope } from "./pageContext";
import { Paragraph } from "./Paragraph";
import { CodeListing, Picture } from "./PrintedBlocks";
import { TranslationEditor } from "./TranslationEditor";

const CHARACTERS_A_LINE = 40;

interface BlockViewProps {
  block: Block;
  /** The pane that it stands in. Where a block has no translation, both show its source. */
  pane: Side;
  translation?: BlockTranslation;
  isAwaited?: boolean;
  selected: number[] | undefined;
}

export const BlockView = memo(function BlockView(props: BlockViewProps): ReactElement {
  const { block, isAwaited } = props;
  if (block.picture) return <Picture picture={block.picture} description={block.sourceText} />;
  if (block.role === "code") return <CodeListing code={block.sourceText} />;
  if (isAwaited && isTranslatable(block)) {
    return <ParagraphBars lines={Math.ceil(block.sourceText.length / CHARACTERS_A_LINE)} />;
  }
  return <TextBlock {...props} />;
});

function TextBlock({ block, pane, translation, selected }: BlockViewProps): ReactElement {
  const styles = useStyles();
  const { languages, textScale } = usePageScope();
  // Null while the block is not being edited. Typing that was left unsaved reopens its editor.
  const [caret, setCaret] = useState(translation?.draftText?.length ?? null);
  const isSpoken = useActivity(
    ({ speaking }) => speaking?.blockId === block.id && speaking.side === pane,
  );

  if (caret !== null && translation) {
    return (
      <TranslationEditor
        block={block}
        translation={translation}
        caret={caret}
        onClose={() => setCaret(null)}
      />
    );
  }

  const { text, language } = blockText(block, translation, languages);
  const isRightToLeft = LANGUAGES[language].script === "arabic";
  const isStandingIn = pane === "translation" && !translation && isTranslatable(block);
  const depth = block.role === "listItem" ? (block.level ?? 1) - 1 : 0;
  return (
    <View style={[styles.block, isRightToLeft && styles.rightToLeft, isSpoken && styles.spoken]}>
      {depth > 0 && <View style={{ width: depth * space.sm }} />}
      {block.marker ? (
        <ReadingText
          text={block.marker}
          variant={variantOf(block)}
          scale={textScale}
          tone="secondary"
        />
      ) : null}

      <Paragraph
        block={block}
        side={translation ? "translation" : "source"}
        text={text}
        language={language}
        tone={isStandingIn || block.role === "caption" ? "secondary" : "text"}
        selected={selected}
        onEdit={translation && setCaret}
      />

      {typeof translation?.editedText === "string" && <View style={styles.editedMark} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { flexDirection: "row", gap: space.sm, borderRadius: radius.thumbnail },
  rightToLeft: { flexDirection: "row-reverse" },
  spoken: { backgroundColor: colors.highlight },
  editedMark: {
    position: "absolute",
    top: space.xs,
    bottom: space.xs,
    right: -space.sm,
    width: 2,
    backgroundColor: colors.accent,
  },
}));
