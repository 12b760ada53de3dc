import type { ReactElement } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radius, space, themedStyles } from "@/theme";
import { AppText } from "./AppText";
import { type Action, Button } from "./Button";
import { Icon, type IconName } from "./Icon";

export interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: "accent" | "danger";
  action?: Action;
}

export function Notice(props: NoticeProps): ReactElement {
  const { message, icon = "information-circle-outline", tone = "accent", action } = props;
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, styles[tone]]}>
      <View style={styles.line}>
        <Icon name={icon} size={20} tone={tone} />
        <AppText variant="hint" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.action}>
          <Button variant="plain" {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { padding: space.md, borderRadius: radius.card },
  accent: { backgroundColor: colors.accentWash },
  danger: { backgroundColor: colors.fill },
  line: { flexDirection: "row", gap: space.sm },
  message: { flex: 1 },
  action: { alignSelf: "flex-end", marginBottom: -space.md, marginRight: -space.sm },
}));
