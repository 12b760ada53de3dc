import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space, TOUCH_TARGET } from "@/theme";
import { BarText } from "./AppText";
import { Button } from "./Button";
import { IconButton } from "./Icon";

interface HeaderProps {
  title: string;
}

export function TabHeader({
  title,
  children,
}: HeaderProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <BarText variant="screenTitle" role="heading" style={styles.fill}>
        {title}
      </BarText>
      {children}
    </View>
  );
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton name="chevron-back" label={t("common.back")} onPress={navigation.goBack} />;
}

export function StackHeader({ title }: HeaderProps): ReactElement {
  return (
    <View style={styles.bar}>
      <BackButton />
      <BarText variant="rowTitle" role="heading" style={[styles.title, styles.besideOneButton]}>
        {title}
      </BarText>
    </View>
  );
}

export function FormHeader({ title, onSave }: HeaderProps & { onSave: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, styles.formBar]}>
      <Button
        variant="plain"
        tone="secondary"
        label={t("common.cancel")}
        onPress={navigation.goBack}
      />
      <BarText variant="rowTitle" role="heading" style={styles.title}>
        {title}
      </BarText>
      <Button variant="compact" label={t("common.save")} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  fill: { flex: 1 },
  bar: { flexDirection: "row", alignItems: "center", padding: space.xs },
  formBar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  title: { flex: 1, textAlign: "center" },
  besideOneButton: { marginRight: TOUCH_TARGET },
});
