import { t } from "i18next";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Field } from "@/components/primitives";
import { typedPageIndex } from "@/features/reading/pageNumbers";
import { closeSheet, openSheet } from "@/stores/overlayStore";
import { space } from "@/theme";

interface PageNumberFormProps {
  pageCount: number;
  onTurnTo: (pageIndex: number) => void;
}

export function showPageNumberSheet(pageCount: number, onTurnTo: (index: number) => void): void {
  const content = <PageNumberForm pageCount={pageCount} onTurnTo={onTurnTo} />;
  openSheet({ title: t("reader.goTo.title"), closesWith: "cancel", content });
}

function PageNumberForm({ pageCount, onTurnTo }: PageNumberFormProps): ReactElement {
  const [typed, setTyped] = useState("");
  const pageIndex = typedPageIndex(typed, pageCount);

  function go(): void {
    if (pageIndex === null) return;
    closeSheet();
    onTurnTo(pageIndex);
  }

  return (
    <View style={styles.form}>
      <Field
        autoFocus
        label={t("reader.slider")}
        keyboardType="number-pad"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
        error={typed !== "" && pageIndex === null && t("reader.goTo.invalid", { total: pageCount })}
      />
      <Button label={t("reader.goTo.action")} disabled={pageIndex === null} onPress={go} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
});
