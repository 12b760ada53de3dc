import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AppText,
  EmptyState,
  List,
  ListRow,
  NoMatches,
  Screen,
  SearchField,
  StackHeader,
} from "@/components/primitives";
import { MatchRow } from "@/components/reader/PassageRow";
import { findInDocument } from "@/features/reading/findInDocument";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import type { ScreenProps } from "./navigation/routes";

export function FindScreen({ route }: ScreenProps<"Find">): ReactElement {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const found = useLiveQuery({
    key: ["passages", documentId, query],
    topics: ["pages"],
    read: (database) => findInDocument(database, documentId, query),
    keepsLastData: true,
  });

  const invitation = (
    <EmptyState icon="search-outline" title={t("find.start.title")} hint={t("find.start.hint")} />
  );
  const capNote = (
    <ListRow>
      <AppText variant="hint" tone="secondary">
        {t("find.capped")}
      </AppText>
    </ListRow>
  );
  return (
    <Screen>
      <StackHeader title={t("find.title")} />
      <SearchField autoFocus label={t("find.search")} query={typed} onChange={setTyped} />
      {found && (
        <List
          data={found.passages}
          renderItem={({ item }) => (
            <MatchRow documentId={documentId} passage={item} query={found.query} />
          )}
          empty={found.query ? <NoMatches /> : invitation}
          ListFooterComponent={found.mayBeMore ? capNote : null}
        />
      )}
    </Screen>
  );
}
