import { type Language, LANGUAGES } from "@twinleaf/core/languages";
import type { Voice } from "@/services/speech";

// Android reports some languages by older or narrower codes.
const USUAL_CODES: Record<string, string> = { in: "id", cmn: "zh" };

function partsOf(tag: string): { code: string; region?: string } {
  const [code, ...rest] = tag.toLowerCase().split(/[-_]/);
  return { code: USUAL_CODES[code] ?? code, region: rest.at(-1) };
}

/** A voice of the language's usual region, or else of any. */
export function voiceFor(language: Language, voices: Voice[]): Voice | undefined {
  const wanted = partsOf(LANGUAGES[language].locale);
  const fitting = voices.filter((voice) => partsOf(voice.language).code === wanted.code);
  return fitting.find((voice) => partsOf(voice.language).region === wanted.region) ?? fitting[0];
}
