import type { ExportKind } from "@twinleaf/core/api";
import { t } from "i18next";
import type { ShelfDocument } from "@/database/documents";
import type { PageRange } from "@/database/pages";

// File systems allow 255 bytes a name, and a character takes up to four.
const MAX_TITLE_CHARACTERS = 50;
const UNFIT_FOR_A_FILE_NAME = /[\\/:*?"<>|%#[\]^\p{Cc}\s]+/gu;

export function exportFileName(
  { title, pageCount }: Pick<ShelfDocument, "title" | "pageCount">,
  kind: ExportKind,
  { from, to }: PageRange,
): string {
  const fitTitle = title.replace(UNFIT_FOR_A_FILE_NAME, " ").replace(/^[. ]+/, "");
  const shortTitle = [...fitTitle].slice(0, MAX_TITLE_CHARACTERS).join("").trim();
  const name = `${shortTitle || t("shelf.untitled")} - ${t(`export.kinds.${kind}.title`)}`;
  if (from === 0 && to === pageCount - 1) return name;
  return from === to ? `${name} (${from + 1})` : `${name} (${from + 1}-${to + 1})`;
}
