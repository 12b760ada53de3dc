import type { Block } from "@twinleaf/core/blocks";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, Text } from "react-native";
import { ReadingText } from "@/components/primitives";
import { showFootnote } from "@/components/reader/sheets/footnoteSheet";
import { reportFailure } from "@/features/prompts";
import type { TextInLanguage } from "@/features/reading/blockText";
import { raised, type Run, splitIntoRuns } from "@/features/reading/runs";
import { splitSentences } from "@/features/reading/sentences";
import { useServices } from "@/hooks/useServices";
import type { Side } from "@/stores/settingsStore";
import { themedStyles, type Tone } from "@/theme";
import { variantOf } from "./blockVariant";
import { usePageScope } from "./pageContext";

interface ParagraphProps extends TextInLanguage {
  block: Block;
  side: Side;
  tone: Tone;
  selected: number[] | undefined;
  /** Takes the index in the text at which the tapped sentence ends. */
  onEdit?: (caret: number) => void;
}

/** Selectable text reports no range on a phone, so each sentence is a pressable piece of its own. */
export function Paragraph(props: ParagraphProps): ReactElement {
  const { block, side, text, language, tone, selected, onEdit } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const scope = usePageScope();
  const sentences = splitSentences(text);
  const select = (indexes: number[]): void => scope.onSelect(side, block.id, indexes);
  const selectAll = (): void => select([...sentences.keys()]);
  const editAt = (index: number): void =>
    onEdit?.(
      sentences
        .slice(0, index + 1)
        .join("")
        .trimEnd().length,
    );

  function renderRun(run: Run, key: number): ReactNode {
    if (run.kind === "plain") return run.text;
    if (run.kind === "term") {
      return (
        <Text key={key} style={styles.term}>
          {run.text}
        </Text>
      );
    }
    return (
      <Text
        key={key}
        role="link"
        aria-label={t("reader.footnote", { marker: run.text })}
        onPress={() => showFootnote(services, scope, run.text).catch(reportFailure)}
        style={styles.marker}
      >
        {`\u202F${raised(run.text)}\u202F`}
      </Text>
    );
  }

  return (
    <Pressable
      role={block.kind === "heading" ? "heading" : undefined}
      aria-selected={scope.isSelecting ? Boolean(selected?.length) : undefined}
      accessibilityHint={onEdit && !scope.isSelecting ? t("reader.edit.hint") : undefined}
      accessibilityActions={[{ name: "longpress", label: t("reader.selection.paragraph") }]}
      onAccessibilityAction={selectAll}
      onPress={scope.isSelecting ? selectAll : () => editAt(sentences.length - 1)}
      onLongPress={selectAll}
      style={styles.paragraph}
    >
      <ReadingText text={text} variant={variantOf(block)} scale={scope.textScale} tone={tone}>
        {sentences.map((sentence, index) => (
          <Text
            key={index}
            role="none"
            suppressHighlighting
            onPress={() => (scope.isSelecting ? select([index]) : editAt(index))}
            onLongPress={() => select([index])}
            style={selected?.includes(index) && styles.selected}
          >
            {splitIntoRuns(sentence, scope.terms[side], language).map(renderRun)}
          </Text>
        ))}
      </ReadingText>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  paragraph: { flex: 1 },
  term: { textDecorationLine: "underline", textDecorationColor: colors.accent },
  marker: { color: colors.accent },
  selected: { backgroundColor: colors.highlight },
}));
