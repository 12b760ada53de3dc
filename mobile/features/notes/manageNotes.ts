import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import { listNotes, type Note, type NoteFilter, removeNote, storeNote } from "@/database/notes";
import type { Services } from "@/services/services";
import { showToast } from "@/stores/overlayStore";
import { notesAsAnkiCsv, notesAsMarkdown } from "./noteFormats";
import type { Excerpts } from "./selection";

export function startNote(documentId: string, pageIndex: number, excerpts: Excerpts): Note {
  const now = Date.now();
  const dates = { createdAt: now, updatedAt: now };
  return { id: randomUUID(), documentId, pageIndex, comment: "", ...excerpts, ...dates };
}

export async function saveNote({ database }: Services, note: Note): Promise<void> {
  await storeNote(database, { ...note, updatedAt: Date.now() });
  showToast(t("notes.saved"));
}

export async function deleteNote({ database }: Services, note: Note): Promise<void> {
  await removeNote(database, note.id);
  showToast(t("notes.deleted"), () => storeNote(database, note));
}

export async function shareNotes(
  { database, sharing }: Services,
  filter: NoteFilter,
  type: "md" | "csv",
): Promise<void> {
  const notes = await listNotes(database, filter);
  const content = type === "md" ? notesAsMarkdown(notes) : notesAsAnkiCsv(notes);
  await sharing.share({ name: t("notes.fileName"), type, content });
}
