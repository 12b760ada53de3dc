import type { ReactElement } from "react";
import { FlatList, View } from "react-native";
import { radius, space, themedStyles, type Tone, TOUCH_TARGET } from "@/theme";
import { BarText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface ChipProps {
  label: string;
  spokenLabel?: string;
  icon?: IconName;
  tone?: Tone;
  isChosen?: boolean;
  onPress?: () => void;
}

interface ChipRowProps<Value> {
  options: { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, spokenLabel, icon, isChosen, onPress } = props;
  const styles = useStyles();
  const tone = isChosen ? "onAccent" : props.tone;
  const chip = (
    <View style={[styles.chip, isChosen && styles.chosen]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <BarText variant="label" tone={tone} style={styles.label}>
        {label}
      </BarText>
    </View>
  );
  if (!onPress) {
    return (
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={spokenLabel}
        style={styles.target}
      >
        {chip}
      </View>
    );
  }
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-selected={isChosen}
      onPress={onPress}
      style={styles.target}
    >
      {chip}
    </Tappable>
  );
}

/** One choice out of a row that scrolls sideways. */
export function ChipRow<Value>({ options, chosen, onChoose }: ChipRowProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={options}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item: { value, label } }) => (
        <Chip label={label} isChosen={value === chosen} onPress={() => onChoose(value)} />
      )}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: 280, flexShrink: 1, justifyContent: "center" },
  chip: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  chosen: { backgroundColor: colors.accent },
  label: { flexShrink: 1, paddingHorizontal: 6 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
}));
