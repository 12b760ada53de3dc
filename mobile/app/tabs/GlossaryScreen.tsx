import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TermList } from "@/components/glossary/TermList";
import {
  EmptyState,
  IconButton,
  Screen,
  ScreenScroll,
  showMenu,
  TabHeader,
} from "@/components/primitives";
import { listPairsInUse } from "@/database/glossary";
import { pickGlossaryFile } from "@/features/glossary/importGlossary";
import { likelyPair, shareGlossary } from "@/features/glossary/manageGlossary";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useServices } from "@/hooks/useServices";

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { navigate } = useNavigation();
  const pairs = useLiveQuery({ key: ["pairsInUse"], topics: ["glossary"], read: listPairsInUse });
  const addTerm = (): void => navigate("TermEditor", {});

  async function importCsv(): Promise<void> {
    const fileUri = await pickGlossaryFile(services);
    if (fileUri) navigate("GlossaryImport", { fileUri, pair: await likelyPair(services.database) });
  }

  function showMore(): void {
    showMenu(t("tabs.Glossary"), [
      {
        icon: "download-outline",
        label: t("glossaryImport.title"),
        hint: t("glossaryImport.hint"),
        onChoose: importCsv,
      },
      {
        icon: "share-outline",
        label: t("glossary.export"),
        disabled: !pairs?.length,
        onChoose: () => shareGlossary(services),
      },
    ]);
  }

  return (
    <Screen isTab>
      <TabHeader title={t("tabs.Glossary")}>
        <IconButton name="ellipsis-horizontal" label={t("common.more")} onPress={showMore} />
        <IconButton
          name="add"
          size={28}
          tone="accent"
          label={t("glossary.add")}
          onPress={addTerm}
        />
      </TabHeader>
      {pairs && pairs.length > 0 && <TermList pairs={pairs} />}
      {pairs?.length === 0 && (
        <ScreenScroll>
          <EmptyState
            icon="language-outline"
            title={t("glossary.empty.title")}
            hint={t("glossary.empty.hint")}
            action={{ label: t("glossary.empty.action"), onPress: addTerm }}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
