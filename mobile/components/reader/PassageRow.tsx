import { useNavigation } from "@react-navigation/native";
import { withoutAnchors } from "@twinleaf/core/anchors";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { AppText, ListRow, ReadingText } from "@/components/primitives";
import type { Passage } from "@/database/passages";
import { snippetAround } from "@/features/reading/snippet";
import { space, themedStyles } from "@/theme";

const DEEPEST_INDENT = 3;

interface PassageRowProps {
  documentId: string;
  passage: Passage;
}

function useJumpTo({ documentId, passage: { pageIndex, blockId } }: PassageRowProps): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate("Reader", { documentId, place: { pageIndex, blockId } }, { pop: true });
}

export function MatchRow({ query, ...props }: PassageRowProps & { query: string }): ReactElement {
  const { t } = useTranslation();
  const { pageIndex, sourceText, translatedText } = props.passage;
  return (
    <ListRow onPress={useJumpTo(props)}>
      <AppText variant="caption" tone="secondary">
        {t("common.page", { page: pageIndex + 1 })}
      </AppText>
      <Match text={sourceText} query={query} />
      <Match text={translatedText ?? ""} query={query} />
    </ListRow>
  );
}

function Match({ text, query }: { text: string; query: string }): ReactElement | null {
  const styles = useStyles();
  const snippet = snippetAround(text, query);
  if (!snippet) return null;
  return (
    <ReadingText text={text} variant="excerpt" numberOfLines={3}>
      {snippet.before}
      <Text style={styles.match}>{snippet.match}</Text>
      {snippet.after}
    </ReadingText>
  );
}

export function HeadingRow(props: PassageRowProps): ReactElement {
  const styles = useStyles();
  const { pageIndex, level, sourceText, translatedText } = props.passage;
  const paddingLeft = Math.min((level ?? 1) - 1, DEEPEST_INDENT) * space.md;
  return (
    <ListRow onPress={useJumpTo(props)}>
      <View style={[styles.heading, { paddingLeft }]}>
        <View style={styles.titles}>
          <ReadingText
            text={withoutAnchors(translatedText ?? sourceText)}
            variant="excerpt"
            numberOfLines={2}
          />
          {translatedText !== null && (
            <ReadingText
              text={withoutAnchors(sourceText)}
              variant="small"
              tone="secondary"
              numberOfLines={2}
            />
          )}
        </View>
        <AppText variant="hint" tone="secondary">
          {pageIndex + 1}
        </AppText>
      </View>
    </ListRow>
  );
}

const useStyles = themedStyles((colors) => ({
  match: { backgroundColor: colors.highlight },
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  titles: { flex: 1 },
}));
