import type { Block } from "@twinleaf/core/blocks";
import { LANGUAGES } from "@twinleaf/core/languages";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, TextInput, useWindowDimensions, View } from "react-native";
import { AppText, Button, ReadingText } from "@/components/primitives";
import { type EditTarget, storeDraft } from "@/database/edits";
import { pageIdOf } from "@/database/pages";
import { type BlockTranslation, shownText } from "@/database/translations";
import { reportFailure } from "@/features/prompts";
import { discardDraft, restoreOriginal, saveEdit } from "@/features/reading/editing";
import { useServices } from "@/hooks/useServices";
import { radius, readingFont, space, themedStyles } from "@/theme";
import { usePageScope } from "./pageContext";

// Source and field together fit in what a keyboard leaves of the screen.
const SOURCE_SHARE_OF_SCREEN = 0.14;
const FIELD_SHARE_OF_SCREEN = 0.2;

interface TranslationEditorProps {
  block: Block;
  translation: BlockTranslation;
  onClose: () => void;
}

export function TranslationEditor({
  block,
  translation,
  onClose,
}: TranslationEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { height } = useWindowDimensions();
  const { documentId, pageIndex, languages, isSourceInSight, textScale } = usePageScope();
  const [typed, setTyped] = useState(translation.draftText ?? shownText(translation));

  const { targetLang } = languages;
  const target: EditTarget = {
    pageId: pageIdOf(documentId, pageIndex),
    targetLang,
    blockId: block.id,
  };
  const isUnsaved = typed !== shownText(translation);

  function type(text: string): void {
    setTyped(text);
    const draft = text === shownText(translation) ? null : text;
    storeDraft(services.database, target, draft).catch(reportFailure);
  }

  async function save(): Promise<void> {
    await saveEdit(services, target, translation, typed);
    onClose();
  }

  async function cancel(): Promise<void> {
    if (!isUnsaved || (await discardDraft(services, target))) onClose();
  }

  async function restore(): Promise<void> {
    await restoreOriginal(services, target, typed.trim() || shownText(translation));
    onClose();
  }

  return (
    <View style={styles.editor}>
      {!isSourceInSight && (
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="always"
          style={{ maxHeight: height * SOURCE_SHARE_OF_SCREEN }}
        >
          <ReadingText text={block.sourceText} variant="small" tone="secondary" scale={textScale} />
        </ScrollView>
      )}
      <TextInput
        aria-label={t("reader.edit.label")}
        multiline
        autoFocus={!isUnsaved}
        value={typed}
        onChangeText={type}
        style={[
          readingFont("excerpt", LANGUAGES[targetLang].script, textScale),
          styles.field,
          { height: height * FIELD_SHARE_OF_SCREEN },
        ]}
      />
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

const useStyles = themedStyles((colors) => ({
  editor: { gap: space.sm },
  field: {
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    color: colors.text,
    textAlignVertical: "top",
  },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
  aside: { flexGrow: 1, alignItems: "flex-start" },
}));
