import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { selectionAsync } from "expo-haptics";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, openURL } from "expo-linking";
import { Appearance, Platform } from "react-native";

export interface System {
  openAppSettings(): Promise<unknown>;
  openUrl(url: string): Promise<unknown>;
  copy(text: string): Promise<unknown>;
  setKeepAwake(isKeptAwake: boolean): void;
  /** A light haptic tick. */
  tick(): void;
  /** Has the system's own parts, such as the keyboard and alerts, match the app. */
  setAppearance(appearance: "system" | "light" | "dark"): void;
}

export const phoneSystem: System = {
  openAppSettings() {
    if (Platform.OS !== "android") return openSettings();
    const data = `package:${Constants.expoConfig?.android?.package}`;
    return startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data });
  },
  openUrl: openURL,
  copy: setStringAsync,
  setKeepAwake: (isKeptAwake) =>
    void (isKeptAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  tick: () => void selectionAsync(),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
};
