import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  FadeIn,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { useBackButton } from "@/hooks/useBackButton";
import { closeSheet, type SheetRequest, useOverlays } from "@/stores/overlayStore";
import { COLUMN_WIDTH, radius, space, themedStyles } from "@/theme";
import { BarText } from "./AppText";
import { Button } from "./Button";

const MOTION_MS = 200;
const RISES_FROM = 240;
const CLOSING_DRAG = 80;

/**
 * Shows the open sheet above the screens. It is no native modal, since iOS cannot present a picker
 * or an alert while one of those is closing.
 */
export function SheetHost(): ReactElement | null {
  const sheet = useOverlays((overlays) => overlays.sheet);
  return sheet && <Sheet key={sheet.title} {...sheet} />;
}

function Sheet({ title, content, closesWith }: SheetRequest): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISES_FROM);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useBackButton(closeSheet);
  useEffect(() => {
    drop.set(withTiming(0, { duration: MOTION_MS }));
  }, [drop]);

  const dragDown = Gesture.Pan()
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DRAG) scheduleOnRN(closeSheet);
      else drop.set(withTiming(0, { duration: MOTION_MS }));
    });

  return (
    <Animated.View
      role="dialog"
      aria-modal
      onAccessibilityEscape={closeSheet}
      exiting={FadeOut.duration(MOTION_MS)}
      style={[StyleSheet.absoluteFill, styles.clipped]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Animated.View entering={FadeIn.duration(MOTION_MS)} style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden onPress={closeSheet} style={styles.scrim} />
        </Animated.View>
        <Animated.View style={[styles.sheet, { marginTop: insets.top + space.lg }, dropped]}>
          <GestureDetector gesture={dragDown}>
            <View>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <View style={styles.side} />
                <BarText variant="rowTitle" role="heading" numberOfLines={2} style={styles.title}>
                  {title}
                </BarText>
                <View style={styles.side}>
                  <Button variant="plain" label={t(`common.${closesWith}`)} onPress={closeSheet} />
                </View>
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}
          >
            {content}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  clipped: { overflow: "hidden" },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    width: 36,
    height: 5,
    alignSelf: "center",
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  side: { minWidth: 72, alignItems: "flex-end" },
  title: { flex: 1, textAlign: "center" },
  content: { paddingHorizontal: space.lg },
}));
