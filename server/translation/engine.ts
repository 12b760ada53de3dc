import type { TranslateRequest } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import type { TermPair } from "@twinleaf/core/glossary";
import type { Language } from "@twinleaf/core/languages";
import type { Mode } from "@twinleaf/core/units";

export interface TranslationJob {
  texts: readonly string[];
  sourceLang: Language;
  targetLang: Language;
  /** The end of the page before. Empty in Smart. */
  context: TranslateRequest["context"];
  /** The page as JPEG, PNG or HEIC. Set in Visual alone. */
  image?: Buffer;
  /** The glossary entries that occur in the texts. */
  terms: TermPair[];
  /** A page prepared in advance waits behind those that a reader waits for. */
  isAhead: boolean;
  signal: AbortSignal;
}

export interface TranslationEngine {
  /**
   * An engine that reads sentences gets all of a page's in one job. One that reads blocks gets a
   * job a block, and is first trusted to copy signs, addresses and markers by itself.
   */
  reads: "sentences" | "blocks";
  /** Whether it can take work now. Quick, and never rejects. */
  isAvailable(): Promise<boolean>;
  /** One text out for each text in; one that it could not finish comes back empty. */
  translate(job: TranslationJob): Promise<string[]>;
  close(): Promise<void>;
}

export type TranslationEngines = Record<Mode, TranslationEngine>;

/** Whether the error says that no engine or model can be had for the job, now or on Retry. */
export function isEngineMissing(error: unknown): error is Refusal {
  return (
    error instanceof Refusal && ["engine_unavailable", "unsupported_language"].includes(error.code)
  );
}
