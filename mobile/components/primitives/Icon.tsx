import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type Tone, TOUCH_TARGET, usePalette } from "@/theme";
import { Tappable } from "./Tappable";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

interface IconButtonProps extends IconProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export const Icon = memo(function Icon({
  name,
  size = 24,
  tone = "text",
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});

export function IconButton({ label, onPress, disabled, ...icon }: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon {...icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
