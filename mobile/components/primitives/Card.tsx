import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface CardProps {
  title?: string;
  children: ReactNode;
}

interface CardRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Makes the row one of a set of choices. */
  isChosen?: boolean;
  /** A control in place of the chevron. */
  children?: ReactNode;
}

/** Rows on a surface, with a hairline between them. */
export function Card({ title, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="label" tone="secondary" role="heading">
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

export function CardRow(props: CardRowProps): ReactElement {
  const { icon, label, hint, value, onPress, isDestructive, isChosen, children } = props;
  const styles = useStyles();
  const isChoice = isChosen !== undefined;
  const leadsOn = onPress && !isDestructive && !isChoice;
  const content = (
    <>
      <Icon name={icon} tone={isDestructive ? "danger" : "accent"} />
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText tone={isDestructive ? "danger" : "text"}>{label}</AppText>
          {hint && (
            <AppText variant="hint" tone="secondary">
              {hint}
            </AppText>
          )}
        </View>
        {value && <AppText tone="secondary">{value}</AppText>}
      </View>
      {children}
      {isChosen && <Icon name="checkmark" tone="accent" />}
      {leadsOn && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      role={isChoice ? "radio" : "button"}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  card: {
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  // The value drops below its label where the two do not fit on a line.
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    marginLeft: space.xs,
  },
  labels: { flexShrink: 1 },
}));
