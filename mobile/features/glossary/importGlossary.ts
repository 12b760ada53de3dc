import {
  MAX_GLOSSARY_ENTRIES,
  MAX_TERM_LENGTH,
  MAX_TERM_NOTE_LENGTH,
  MEGABYTE,
} from "@twinleaf/core/limits";
import { t } from "i18next";
import { type LanguagePair, listTerms } from "@/database/glossary";
import { pickOrExplain } from "@/features/importing/chooseImports";
import { failureInOneLine, inform } from "@/features/prompts";
import { failureCodeOf } from "@/services/failures";
import type { Services } from "@/services/services";
import { CsvError, readGlossaryCsv } from "./glossaryCsv";
import { type ImportPlan, planImport } from "./importPlan";

const MAX_CSV_MEGABYTES = 20;

const LIMITS = { term: MAX_TERM_LENGTH, note: MAX_TERM_NOTE_LENGTH, max: MAX_GLOSSARY_ENTRIES };

/** The address of the picked file, or null where there is none to import. */
export async function pickGlossaryFile(services: Services): Promise<string | null> {
  const [file] = await pickOrExplain(services, services.pickers.pickSpreadsheet);
  if (!file) return null;
  if (file.size <= MAX_CSV_MEGABYTES * MEGABYTE) return file.uri;
  await inform(services, file.name, t("glossaryImport.tooLarge", { size: MAX_CSV_MEGABYTES }));
  return null;
}

export async function planImportOfFile(
  { database, files }: Services,
  fileUri: string,
  pair: LanguagePair,
): Promise<ImportPlan> {
  const entries = readGlossaryCsv(await files.readPicked(fileUri), pair);
  const glossary = await listTerms(database);
  const plan = planImport(entries, glossary);
  if (glossary.length + plan.added.length > MAX_GLOSSARY_ENTRIES) throw new CsvError("tooMany");
  return plan;
}

export function describeImportError(error: Error): string {
  if (!(error instanceof CsvError)) return failureInOneLine(failureCodeOf(error));
  const hint = t(`glossaryImport.problems.${error.problem}`, { row: error.row, ...LIMITS });
  return t("common.titleAndHint", { title: t("glossaryImport.refused"), hint });
}
