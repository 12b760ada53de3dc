import { withoutAnchors } from "@twinleaf/core/anchors";
import { t } from "i18next";
import { StyleSheet, View } from "react-native";
import { ReadingText } from "@/components/primitives";
import { findFootnote } from "@/database/passages";
import type { Services } from "@/services/services";
import { openSheet, showToast } from "@/stores/overlayStore";
import { space } from "@/theme";

export async function showFootnote(
  { database }: Services,
  { documentId, pageIndex }: { documentId: string; pageIndex: number },
  marker: string,
): Promise<void> {
  const footnote = await findFootnote(database, documentId, pageIndex, marker);
  if (!footnote) return showToast(t("reader.noFootnote", { marker }));

  const { sourceText, translatedText } = footnote;
  const content = (
    <View style={styles.footnote}>
      {translatedText !== null && (
        <ReadingText selectable text={withoutAnchors(translatedText)} variant="excerpt" />
      )}
      <ReadingText
        selectable
        text={withoutAnchors(sourceText)}
        variant="excerpt"
        tone="secondary"
      />
    </View>
  );
  openSheet({ title: t("reader.footnote", { marker }), closesWith: "done", content });
}

const styles = StyleSheet.create({
  footnote: { gap: space.md, paddingVertical: space.sm },
});
