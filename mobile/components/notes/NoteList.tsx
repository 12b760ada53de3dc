import { type ReactElement, useState } from "react";
import { List, NoMatches } from "@/components/primitives";
import { listNotes, type NoteFilter } from "@/database/notes";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { NoteRow } from "./NoteRow";

const NOTES_AT_FIRST = 50;

interface NoteListProps {
  filter: NoteFilter;
}

/** Reads more notes as its end is reached, so that thousands cost no more than a few. */
export function NoteList({ filter }: NoteListProps): ReactElement {
  const [limit, setLimit] = useState(NOTES_AT_FIRST);
  const notes = useLiveQuery({
    key: ["notes", filter, limit],
    topics: ["notes", "documents"],
    read: (database) => listNotes(database, filter, limit),
    keepsLastData: true,
  });
  return (
    <List
      data={notes}
      renderItem={({ item }) => <NoteRow note={item} />}
      onEndReached={() => notes?.length === limit && setLimit(2 * limit)}
      empty={<NoMatches />}
    />
  );
}
