import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/primitives";
import { Cover } from "@/components/shelf/Cover";
import { changeDocument, MAX_TITLE_LENGTH, type ShelfDocument } from "@/database/documents";
import { reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";
import { space } from "@/theme";

interface TitleFieldProps {
  document: ShelfDocument;
}

/** The title is saved as it is typed. Left blank, it goes back to what it was. */
export function TitleField({ document }: TitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const [titleAtFirst] = useState(document.title);
  const [typed, setTyped] = useState(document.title);

  function rename(text: string): void {
    setTyped(text);
    const title = text.trim() || titleAtFirst;
    changeDocument(database, document.id, { title }).catch(reportFailure);
  }

  return (
    <View style={styles.row}>
      <Cover document={document} width={60} />
      <View style={styles.field}>
        <Field
          label={t("details.name")}
          value={typed}
          onChangeText={rename}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          error={typed.trim() === "" && t("details.nameNeeded")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  field: { flex: 1 },
});
