import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarText, Button, IconButton } from "@/components/primitives";
import { startNote } from "@/features/notes/manageNotes";
import {
  countSentences,
  type Excerpts,
  excerptsOf,
  type Selection,
} from "@/features/notes/selection";
import { reportFailure } from "@/features/prompts";
import type { OpenPage } from "@/hooks/reader/useOpenPage";
import { useServices } from "@/hooks/useServices";
import { showToast } from "@/stores/overlayStore";
import { space, themedStyles } from "@/theme";

interface SelectionBarProps {
  open: OpenPage;
  selection: Selection;
  onDone: () => void;
}

export function SelectionBar({ open, selection, onDone }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { system } = useServices();
  const { document, page } = open;
  const count = countSentences(selection);

  function finishWith(action: (excerpts: Excerpts) => void): () => void {
    return () => {
      const excerpts = excerptsOf(page, selection);
      if (excerpts) action(excerpts);
      onDone();
    };
  }

  const saveNote = finishWith((excerpts) => {
    navigation.navigate("NoteEditor", {
      note: startNote(document.id, page.index, excerpts),
      isNew: true,
    });
  });
  const addTerm = finishWith(({ sourceExcerpt }) => {
    navigation.navigate("TermEditor", { documentId: document.id, foundIn: sourceExcerpt });
  });
  const copy = finishWith(({ sourceExcerpt, translationExcerpt }) => {
    const text = `${sourceExcerpt}\n\n${translationExcerpt}`.trim();
    system.copy(text).then(() => showToast(t("reader.selection.copied")), reportFailure);
  });

  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <BarText aria-live="polite" variant="hint" style={styles.count}>
          {count > 0 ? t("reader.selection.count", { count }) : t("reader.selection.hint")}
        </BarText>
        <IconButton name="close" label={t("reader.selection.cancel")} onPress={onDone} />
      </View>
      <View style={styles.line}>
        <Button
          variant="plain"
          label={t("reader.selection.copy")}
          disabled={!count}
          onPress={copy}
        />
        <Button variant="plain" label={t("glossary.add")} disabled={!count} onPress={addTerm} />
        <Button
          variant="compact"
          label={t("reader.selection.save")}
          disabled={!count}
          onPress={saveNote}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: space.md, paddingBottom: space.sm, backgroundColor: colors.accentWash },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.sm,
  },
  count: { flex: 1 },
}));
