import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While given a handler, takes Android's Back button before the navigator does. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
