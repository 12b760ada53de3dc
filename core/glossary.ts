import { z } from "zod";
import { languageSchema } from "./languages";
import { MAX_TERM_LENGTH, MAX_TERM_NOTE_LENGTH } from "./limits";

const termText = z.string().trim().min(1).max(MAX_TERM_LENGTH);

export const termPairSchema = z.object({ sourceTerm: termText, targetTerm: termText });
export type TermPair = z.infer<typeof termPairSchema>;

export const glossaryEntrySchema = termPairSchema.extend({
  sourceLang: languageSchema,
  targetLang: languageSchema,
  note: z.string().trim().max(MAX_TERM_NOTE_LENGTH).default(""),
});
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;
