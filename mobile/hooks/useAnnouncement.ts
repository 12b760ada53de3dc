import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say each new message. `aria-live` would do so on Android alone. */
export function useAnnouncement(message: string | false | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
