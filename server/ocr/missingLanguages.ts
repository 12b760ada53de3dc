import { LANGUAGE_CODES } from "@twinleaf/core/languages";
import type { OcrEngine } from "./ocrEngine";
import { modelsOf } from "./reading/models";

/** One line that says what to install, or null where every language can be recognized. */
export function describeMissingLanguages({
  languages,
}: Pick<OcrEngine, "languages">): string | null {
  const missing = LANGUAGE_CODES.filter((language) => !languages.includes(language));
  if (missing.length === 0) return null;
  const models = missing
    .flatMap(modelsOf)
    .map(({ name }) => name)
    .join(", ");
  return languages.length === 0
    ? `Scans and photos cannot be read: install Tesseract 5 with its data for ${models}.`
    : `Scans and photos in ${missing.join(", ")} cannot be read: install Tesseract's data for ${models}.`;
}
