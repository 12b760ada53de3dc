import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { AppText } from "./AppText";
import { type Action, Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: Action;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} tone="accent" />
      <AppText variant="rowTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondary" style={styles.hint}>
        {hint}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}

export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t("common.noMatches.title")}
      hint={t("common.noMatches.hint")}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.md },
  title: { marginTop: space.md, textAlign: "center" },
  hint: { maxWidth: 320, marginTop: space.sm, marginBottom: space.lg, textAlign: "center" },
});
