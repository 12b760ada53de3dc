import type { RecognizedPage } from "@twinleaf/core/api";
import type { Language } from "@twinleaf/core/languages";

export interface OcrJob {
  /** JPEG, PNG or HEIC. */
  image: Buffer;
  sourceLang: Language | null;
  isAhead: boolean;
  signal: AbortSignal;
}

export interface OcrEngine {
  /** What it can read here. Empty where the engine is not installed. */
  languages: Language[];
  /** A blank page gives no blocks. */
  recognize(job: OcrJob): Promise<RecognizedPage>;
  close(): Promise<void>;
}
