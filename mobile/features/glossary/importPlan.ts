import type { GlossaryEntry } from "@twinleaf/core/glossary";
import { randomUUID } from "expo-crypto";
import { identityOf, type StoredTerm } from "@/database/glossary";

export interface PlannedTerm {
  term: StoredTerm;
  /** The entry that it changes, or null for a new one. */
  before: StoredTerm | null;
}

export interface ImportPlan {
  changed: PlannedTerm[];
  added: PlannedTerm[];
  unchangedCount: number;
}

/** What importing the entries would do. A row with no note leaves the present note alone. */
export function planImport(entries: GlossaryEntry[], glossary: StoredTerm[]): ImportPlan {
  const present = new Map(glossary.map((term) => [identityOf(term), term]));
  const plan: ImportPlan = { changed: [], added: [], unchangedCount: 0 };
  for (const entry of entries) {
    const before = present.get(identityOf(entry));
    if (!before) {
      plan.added.push({ term: { ...entry, id: randomUUID() }, before: null });
      continue;
    }
    const term = { ...before, targetTerm: entry.targetTerm, note: entry.note || before.note };
    if (term.targetTerm === before.targetTerm && term.note === before.note) plan.unchangedCount++;
    else plan.changed.push({ term, before });
  }
  return plan;
}
