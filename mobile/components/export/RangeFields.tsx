import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/primitives";
import { typedPageIndex, type TypedRange, typedRange } from "@/features/reading/pageNumbers";
import { space } from "@/theme";

const ENDS = ["from", "to"] as const;

interface RangeFieldsProps {
  typed: TypedRange;
  pageCount: number;
  onChange: (typed: TypedRange) => void;
}

export function RangeFields({ typed, pageCount, onChange }: RangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isPage = (end: keyof TypedRange): boolean => typedPageIndex(typed[end], pageCount) !== null;
  const isBackwards = ENDS.every(isPage) && !typedRange(typed, pageCount);

  function errorOf(end: keyof TypedRange): string | false {
    if (!isPage(end)) return t("reader.goTo.invalid", { total: pageCount });
    return end === "to" && isBackwards && t("export.backwards");
  }

  return (
    <View style={styles.range}>
      {ENDS.map((end) => (
        <View key={end} style={styles.end}>
          <Field
            label={t(`export.${end}`)}
            keyboardType="number-pad"
            selectTextOnFocus
            value={typed[end]}
            onChangeText={(text) => onChange({ ...typed, [end]: text })}
            error={errorOf(end)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: "row", gap: space.md },
  end: { flex: 1 },
});
