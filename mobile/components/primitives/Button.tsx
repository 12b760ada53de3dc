import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { radius, space, themedStyles, type Tone, TOUCH_TARGET, usePalette } from "@/theme";
import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  /** "primary" is a screen's main action, "compact" the same in a row, and "plain" bare text. */
  variant?: "primary" | "compact" | "plain";
  /** The colour of a plain button. */
  tone?: Tone;
  /** For screen readers, where the label alone does not say enough. */
  spokenLabel?: string;
  disabled?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = "primary", tone = "accent", disabled, isBusy } = props;
  const styles = useStyles();
  const colors = usePalette();
  const labelTone = variant === "plain" ? tone : "onAccent";
  return (
    <Tappable
      aria-label={props.spokenLabel}
      aria-busy={isBusy}
      onPress={onPress}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator color={colors[labelTone]} />}
      <AppText variant="strong" tone={labelTone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.pill,
  },
  primary: { minHeight: 56, paddingHorizontal: space.xl, backgroundColor: colors.accent },
  compact: { paddingHorizontal: space.md, backgroundColor: colors.accent },
  plain: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: "center" },
}));
