import type { Block } from "@twinleaf/core/blocks";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { ReadingText } from "@/components/primitives";
import { pictureOf } from "@/features/documents/images";
import { useImageUri } from "@/hooks/useImageUri";
import { radius, space, themedStyles } from "@/theme";
import { ImageFailure } from "./PageImage";
import { usePageScope } from "./pageContext";

/** Brings the 11-point type of a printed formula up to about the size of our prose. */
const SCREEN_UNITS_A_POINT = 1.6;

interface PictureProps {
  picture: NonNullable<Block["picture"]>;
  description: string;
}

export function Picture({ picture, description }: PictureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { documentId, textScale } = usePageScope();
  const { uri, error, retry } = useImageUri(pictureOf(documentId, picture.ref));
  if (error) return <ImageFailure error={error} onRetry={retry} />;

  return (
    <View
      accessible
      role="img"
      aria-label={description || t("reader.figure")}
      style={[styles.picture, { maxWidth: picture.width * SCREEN_UNITS_A_POINT * textScale }]}
    >
      <View style={{ aspectRatio: picture.width / picture.height }}>
        {uri && <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
      </View>
    </View>
  );
}

export function CodeListing({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal style={styles.listing} contentContainerStyle={styles.code}>
      <ReadingText selectable text={code} variant="code" scale={usePageScope().textScale} />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: {
    width: "100%",
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radius.thumbnail,
    backgroundColor: colors.fill,
  },
  listing: { flexGrow: 0, borderRadius: radius.thumbnail, backgroundColor: colors.fill },
  code: { padding: space.sm },
}));
