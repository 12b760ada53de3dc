import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, List, Screen, StackHeader } from "@/components/primitives";
import { HeadingRow } from "@/components/reader/PassageRow";
import { listHeadings } from "@/database/passages";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import type { ScreenProps } from "./navigation/routes";

export function ContentsScreen({ route }: ScreenProps<"Contents">): ReactElement {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const headings = useLiveQuery({
    key: ["headings", documentId],
    topics: ["pages"],
    read: (database) => listHeadings(database, documentId),
  });
  return (
    <Screen>
      <StackHeader title={t("contents.title")} />
      <List
        data={headings}
        renderItem={({ item }) => <HeadingRow documentId={documentId} passage={item} />}
        empty={
          <EmptyState
            icon="list-outline"
            title={t("contents.empty.title")}
            hint={t("contents.empty.hint")}
          />
        }
      />
    </Screen>
  );
}
