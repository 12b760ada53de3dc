import { Image } from "expo-image";
import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { Icon } from "@/components/primitives";
import type { ShelfDocument } from "@/database/documents";
import { coverOf } from "@/features/documents/images";
import { useImageUri } from "@/hooks/useImageUri";
import { radius, themedStyles } from "@/theme";

interface CoverProps {
  document: ShelfDocument;
  width: DimensionValue;
}

export function Cover({ document, width }: CoverProps): ReactElement {
  const styles = useStyles();
  const { uri } = useImageUri(coverOf(document), document.storedPageCount > 0);
  return (
    <View aria-hidden style={[styles.cover, { width }]}>
      {uri ? (
        <Image
          source={{ uri }}
          contentPosition="top"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="document-text-outline" tone="secondary" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: {
    aspectRatio: 3 / 4,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.thumbnail,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.fill,
  },
}));
