import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { NoteList } from "@/components/notes/NoteList";
import {
  ChipRow,
  EmptyState,
  IconButton,
  Screen,
  ScreenScroll,
  SearchField,
  showMenu,
  TabHeader,
} from "@/components/primitives";
import { listDocumentsWithNotes } from "@/database/notes";
import { shareNotes } from "@/features/notes/manageNotes";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useServices } from "@/hooks/useServices";

const SHARED_TYPES = [
  { type: "md", icon: "logo-markdown" },
  { type: "csv", icon: "albums-outline" },
] as const;

export function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const [chosenId, setChosenId] = useState<string | null>(null);
  const documents = useLiveQuery({
    key: ["documentsWithNotes"],
    topics: ["notes", "documents"],
    read: listDocumentsWithNotes,
  });

  const options = (documents ?? []).map(({ id, title }) => ({ value: id, label: title }));
  // The chosen document may since have lost its last note.
  const documentId = options.some(({ value }) => value === chosenId) ? chosenId : null;

  function share(): void {
    const entries = SHARED_TYPES.map(({ type, icon }) => ({
      icon,
      label: t(`notes.share.${type}.title`),
      hint: t(`notes.share.${type}.hint`),
      onChoose: () => shareNotes(services, { documentId, query }, type),
    }));
    showMenu(t("notes.share.title"), entries);
  }

  return (
    <Screen isTab>
      <TabHeader title={t("tabs.Notes")}>
        {options.length > 0 && (
          <IconButton
            name="share-outline"
            tone="accent"
            label={t("notes.share.title")}
            onPress={share}
          />
        )}
      </TabHeader>
      {options.length > 0 && (
        <>
          <SearchField label={t("notes.search")} query={query} onChange={setQuery} />
          <ChipRow
            options={[{ value: null, label: t("notes.all") }, ...options]}
            chosen={documentId}
            onChoose={setChosenId}
          />
          <NoteList filter={{ documentId, query }} />
        </>
      )}
      {documents?.length === 0 && (
        <ScreenScroll>
          <EmptyState
            icon="bookmarks-outline"
            title={t("notes.empty.title")}
            hint={t("notes.empty.hint")}
            action={{
              label: t("notes.empty.action"),
              onPress: () => navigation.navigate("Tabs", { screen: "Bookshelf" }),
            }}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
