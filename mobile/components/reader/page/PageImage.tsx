import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type LayoutRectangle, View } from "react-native";
import { scheduleOnRN } from "react-native-worklets";
import { ResumableZoom, type SwipeDirection } from "react-native-zoom-toolkit";
import { Notice } from "@/components/primitives";
import type { DocumentImage } from "@/features/documents/images";
import { failureInOneLine } from "@/features/prompts";
import { useImageUri } from "@/hooks/useImageUri";
import { failureCodeOf } from "@/services/failures";
import { space, themedStyles, usePalette } from "@/theme";

interface PageImageProps {
  image: DocumentImage;
  onTurn: (pages: number) => void;
}

interface ImageFailureProps {
  error: Error;
  onRetry: () => void;
}

/** The page as printed. It can be pinched and double-tapped, and swiped at its edge to turn. */
export function PageImage({ image, onTurn }: PageImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const { uri, error, retry } = useImageUri(image);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  function onSwipe(direction: SwipeDirection): void {
    "worklet";
    if (direction === "left") scheduleOnRN(onTurn, 1);
    if (direction === "right") scheduleOnRN(onTurn, -1);
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {error && (
        <View style={styles.failure}>
          <ImageFailure error={error} onRetry={retry} />
        </View>
      )}
      {!error && !uri && (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
      )}
      {uri && frame && (
        <ResumableZoom onSwipe={onSwipe}>
          <Image
            accessible
            accessibilityLabel={t("reader.pageImage")}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={{ width: frame.width, height: frame.height }}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

export function ImageFailure({ error, onRetry }: ImageFailureProps): ReactElement {
  const { t } = useTranslation();
  const code = failureCodeOf(error);
  return (
    <Notice
      icon="image-outline"
      message={code === "offline" ? t("reader.imageOffline") : failureInOneLine(code)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, justifyContent: "center", overflow: "hidden", backgroundColor: colors.fill },
  failure: { padding: space.lg },
}));
