import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { Screen } from "@/components/primitives";
import { TermForm } from "@/components/glossary/TermForm";
import { likelyPair } from "@/features/glossary/manageGlossary";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import type { ScreenProps } from "./navigation/routes";

export function TermEditorScreen({ route }: ScreenProps<"TermEditor">): ReactElement {
  const { term: stored, documentId, foundIn } = route.params;
  const [newId] = useState(() => randomUUID());
  const pair = useLiveQuery({
    key: ["likelyPair", documentId],
    topics: [],
    read: (database) => likelyPair(database, documentId),
  });
  const term = stored ?? (pair && { id: newId, sourceTerm: "", targetTerm: "", note: "", ...pair });
  return <Screen>{term && <TermForm term={term} isNew={!stored} foundIn={foundIn} />}</Screen>;
}
