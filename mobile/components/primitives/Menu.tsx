import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { reportFailure } from "@/features/prompts";
import { closeSheet, openSheet } from "@/stores/overlayStore";
import { space } from "@/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

export interface MenuEntry {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  isChosen?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onChoose: () => unknown;
}

interface MenuProps {
  /** `false` stands for an entry that does not apply just now. */
  entries: (MenuEntry | false)[];
  footnote?: string;
}

export function showMenu(title: string, entries: MenuProps["entries"], footnote?: string): void {
  openSheet({
    title,
    closesWith: "cancel",
    content: <Menu entries={entries} footnote={footnote} />,
  });
}

export function Menu({ entries, footnote }: MenuProps): ReactElement {
  return (
    <View>
      {entries.map((entry) => entry && <MenuRow key={entry.label} {...entry} />)}
      {footnote && (
        <AppText variant="hint" tone="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

function MenuRow(entry: MenuEntry): ReactElement {
  const { label, hint, value, icon, isChosen, isDestructive, disabled, onChoose } = entry;

  async function choose(): Promise<void> {
    closeSheet();
    await onChoose();
  }

  return (
    <Tappable
      aria-selected={isChosen}
      disabled={disabled}
      onPress={() => choose().catch(reportFailure)}
      style={styles.row}
    >
      {icon && <Icon name={icon} tone={isDestructive ? "danger" : "accent"} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText variant={isChosen ? "strong" : "body"} tone={isDestructive ? "danger" : "text"}>
            {label}
          </AppText>
          {value && (
            <AppText variant="hint" tone="secondary">
              {value}
            </AppText>
          )}
        </View>
        {hint && (
          <AppText variant="hint" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
      {isChosen !== undefined && (
        <View style={styles.tick}>{isChosen && <Icon name="checkmark" tone="accent" />}</View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  firstLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  tick: { width: 24 },
  footnote: { paddingTop: space.sm },
});
