import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { reportFailure } from "@/features/prompts";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { hideToast, useOverlays } from "@/stores/overlayStore";
import { COLUMN_WIDTH, radius, space, themedStyles } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";

const SHOWN_MS = 4000;
const SHOWN_WITH_UNDO_MS = 8000;
/** Clears the tab bar and the Reader's footer. */
const HEIGHT_ABOVE_BOTTOM = 104;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const toast = useOverlays((overlays) => overlays.toast);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.onUndo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function undo(): void {
    hideToast();
    toast?.onUndo?.().catch(reportFailure);
  }

  if (!toast) return null;
  const bottom = Math.max(insets.bottom + HEIGHT_ABOVE_BOTTOM, keyboardHeight + space.md);
  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={[styles.place, { bottom }]}>
      <View style={styles.toast}>
        <AppText variant="hint" tone="background" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.onUndo && (
          <Button variant="plain" tone="background" label={t("common.undo")} onPress={undo} />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: "absolute",
    left: space.md,
    right: space.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  message: { flex: 1, padding: space.sm },
}));
