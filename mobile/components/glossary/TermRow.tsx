import type { GlossaryEntry } from "@twinleaf/core/glossary";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, ListRow } from "@/components/primitives";
import { joinWithDots, languagePairName } from "@/i18n/formats";
import { space } from "@/theme";

interface TermRowProps {
  term: GlossaryEntry;
  /** What an import would do to the term. */
  change?: string;
  onPress?: () => void;
}

export function TermRow({ term, change, onPress }: TermRowProps): ReactElement {
  return (
    <ListRow onPress={onPress}>
      <View style={styles.pair}>
        <AppText variant="rowTitle" style={styles.term}>
          {term.sourceTerm}
        </AppText>
        <Icon name="arrow-forward" size={16} tone="secondary" />
        <AppText variant="rowTitle" tone="accent" style={styles.term}>
          {term.targetTerm}
        </AppText>
      </View>
      <AppText variant="hint" tone="secondary" numberOfLines={2}>
        {joinWithDots(change ?? null, languagePairName(term), term.note)}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  term: { flexShrink: 1 },
});
