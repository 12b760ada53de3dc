import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LanguagePairCard } from "@/components/glossary/LanguagePairCard";
import { TermRow } from "@/components/glossary/TermRow";
import {
  AppText,
  Button,
  List,
  Notice,
  ParagraphBars,
  Screen,
  StackHeader,
} from "@/components/primitives";
import { storeTerms } from "@/database/glossary";
import { describeImportError, planImportOfFile } from "@/features/glossary/importGlossary";
import { reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";
import { showToast } from "@/stores/overlayStore";
import { space } from "@/theme";
import type { ScreenProps } from "./navigation/routes";

/** Shows what a file would add and change before it does. */
export function GlossaryImportScreen({
  route,
  navigation,
}: ScreenProps<"GlossaryImport">): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { fileUri } = route.params;
  const [pair, setPair] = useState(route.params.pair);
  const { data: plan, error } = useQuery({
    queryKey: ["importPlan", fileUri, pair],
    queryFn: () => planImportOfFile(services, fileUri, pair),
  });
  const planned = plan ? [...plan.changed, ...plan.added] : [];

  async function apply(): Promise<void> {
    const terms = planned.map(({ term }) => term);
    await storeTerms(services.database, terms);
    showToast(t("glossaryImport.done"));
    navigation.popToTop();
  }

  const overview = (
    <View style={styles.padded}>
      <LanguagePairCard title={t("glossaryImport.languages")} pair={pair} onChange={setPair} />
      {error && (
        <Notice icon="alert-circle-outline" tone="danger" message={describeImportError(error)} />
      )}
      {!error && !plan && <ParagraphBars lines={4} />}
      {plan && (
        <AppText variant="label" tone="secondary">
          {t("glossaryImport.summary", {
            added: plan.added.length,
            changed: plan.changed.length,
            unchanged: plan.unchangedCount,
          })}
        </AppText>
      )}
    </View>
  );
  return (
    <Screen>
      <StackHeader title={t("glossaryImport.title")} />
      <List
        data={planned}
        ListHeaderComponent={overview}
        renderItem={({ item: { term, before } }) => (
          <TermRow
            term={term}
            change={
              before
                ? t("glossaryImport.was", { term: before.targetTerm })
                : t("glossaryImport.added")
            }
          />
        )}
      />
      {planned.length > 0 && (
        <View style={styles.padded}>
          <Button
            label={t("glossaryImport.action", { count: planned.length })}
            onPress={() => apply().catch(reportFailure)}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { gap: space.md, padding: space.md },
});
