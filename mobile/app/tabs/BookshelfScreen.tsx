import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  NoMatches,
  Screen,
  SearchField,
  TabHeader,
} from "@/components/primitives";
import { showImportMenu } from "@/components/shelf/importMenu";
import { ShelfControls } from "@/components/shelf/ShelfControls";
import { ShelfList } from "@/components/shelf/ShelfList";
import { listDocuments } from "@/database/documents";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useServices } from "@/hooks/useServices";
import { useSettings } from "@/stores/settingsStore";

export function BookshelfScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const order = useSettings((settings) => settings.shelfOrder);
  const [query, setQuery] = useState("");
  const shelf = useLiveQuery({
    key: ["shelf", order, query],
    topics: ["documents", "place"],
    read: async (database) => ({
      order,
      query,
      documents: await listDocuments(database, order, query),
    }),
    keepsLastData: true,
  });
  const isBare = shelf?.query === "" && shelf.documents.length === 0;
  const startImport = (): void => showImportMenu(services);

  const invitation = (
    <EmptyState
      icon="library-outline"
      title={t("shelf.empty.title")}
      hint={t("shelf.empty.hint")}
      action={{ label: t("import.title"), onPress: startImport }}
    />
  );
  return (
    <Screen isTab>
      <TabHeader title={t("tabs.Bookshelf")}>
        <IconButton
          name="add"
          size={28}
          tone="accent"
          label={t("import.add")}
          onPress={startImport}
        />
      </TabHeader>
      {shelf && !isBare && (
        <>
          <SearchField label={t("shelf.search")} query={query} onChange={setQuery} />
          <ShelfControls />
        </>
      )}
      {/* A list in a new order starts from its top. */}
      <ShelfList
        key={shelf?.order}
        documents={shelf?.documents}
        empty={isBare ? invitation : <NoMatches />}
      />
    </Screen>
  );
}
