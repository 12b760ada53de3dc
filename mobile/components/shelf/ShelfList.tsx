import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { List } from "@/components/primitives";
import type { ShelfDocument } from "@/database/documents";
import { useSettings } from "@/stores/settingsStore";
import { COLUMN_WIDTH, space } from "@/theme";
import { DocumentRow } from "./DocumentRow";
import { DocumentTile } from "./DocumentTile";

interface ShelfListProps {
  documents: ShelfDocument[] | undefined;
  empty: ReactElement;
}

export function ShelfList({ documents, empty }: ShelfListProps): ReactElement {
  const view = useSettings((settings) => settings.shelfView);
  const columns = useWindowDimensions().width < COLUMN_WIDTH ? 2 : 4;

  if (view === "list" || !documents?.length) {
    return (
      <List
        data={documents}
        renderItem={({ item }) => <DocumentRow document={item} />}
        empty={empty}
      />
    );
  }

  // A tile has no room for progress or for the reason of a failure.
  const importRows = documents
    .filter((document) => document.status !== "ready")
    .map((document) => <DocumentRow key={document.id} document={document} />);
  return (
    <List
      key={columns}
      numColumns={columns}
      initialNumToRender={3}
      data={documents.filter((document) => document.status === "ready")}
      renderItem={({ item }) => <DocumentTile document={item} columns={columns} />}
      ListHeaderComponent={<View>{importRows}</View>}
      columnWrapperStyle={styles.tiles}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { paddingHorizontal: space.sm, paddingTop: space.sm },
});
