import type { Block } from "@twinleaf/core/blocks";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button } from "@/components/primitives";
import { type EditTarget, storeDraft } from "@/database/edits";
import { pageIdOf } from "@/database/pages";
import { type BlockTranslation, shownText } from "@/database/translations";
import { reportFailure } from "@/features/prompts";
import { discardDraft, restoreOriginal, saveEdit } from "@/features/reading/editing";
import { useServices } from "@/hooks/useServices";
import { space } from "@/theme";
import { EditorField, SourceWindow } from "./EditorWindows";
import { usePageScope } from "./pageContext";

interface TranslationEditorProps {
  block: Block;
  translation: BlockTranslation;
  /** Where in the text the editor opens. */
  caret: number;
  onClose: () => void;
}

export function TranslationEditor(props: TranslationEditorProps): ReactElement {
  const { block, translation, caret, onClose } = props;
  const { t } = useTranslation();
  const services = useServices();
  const { documentId, pageIndex, languages, isSourceInSight } = usePageScope();
  // Until a key is pressed, the field follows the translation, which a late reply may change.
  const [draft, setDraft] = useState(translation.draftText);
  const typed = draft ?? shownText(translation);

  const { targetLang } = languages;
  const target: EditTarget = {
    pageId: pageIdOf(documentId, pageIndex),
    targetLang,
    blockId: block.id,
  };
  const isUnsaved = draft !== null;

  function type(text: string): void {
    const changed = text === shownText(translation) ? null : text;
    setDraft(changed);
    storeDraft(services.database, target, changed).catch(reportFailure);
  }

  async function save(): Promise<void> {
    await saveEdit(services, target, translation, typed);
    onClose();
  }

  async function cancel(): Promise<void> {
    if (!isUnsaved || (await discardDraft(services, target))) onClose();
  }

  async function restore(): Promise<void> {
    if (isUnsaved && !(await discardDraft(services, target))) return;
    await restoreOriginal(services, target, translation);
    onClose();
  }

  return (
    <View style={styles.editor}>
      {!isSourceInSight && (
        <SourceWindow text={block.sourceText} share={caret / shownText(translation).length} />
      )}
      <EditorField text={typed} caret={caret} autoFocus={!isUnsaved} onType={type} />
      <View style={styles.buttons}>
        <View style={styles.aside}>
          {translation.editedText !== null ? (
            <Button
              variant="plain"
              label={t("reader.edit.restore")}
              onPress={() => restore().catch(reportFailure)}
            />
          ) : (
            <AppText variant="caption" tone="secondary">
              {isUnsaved && t("reader.edit.unsaved")}
            </AppText>
          )}
        </View>
        <Button
          variant="plain"
          tone="secondary"
          label={t("common.cancel")}
          onPress={() => cancel().catch(reportFailure)}
        />
        <Button
          variant="compact"
          label={t("common.save")}
          disabled={typed.trim() === ""}
          onPress={() => save().catch(reportFailure)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.sm },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
  aside: { flexGrow: 1, alignItems: "flex-start" },
});
