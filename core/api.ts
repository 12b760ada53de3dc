import { z } from "zod";
import { type Block, blockSchema } from "./blocks";
import { glossaryEntrySchema, termPairSchema } from "./glossary";
import { type Language, languageSchema } from "./languages";
import { MAX_GLOSSARY_ENTRIES, MAX_PAGES } from "./limits";
import { type Mode, MODES, PLAN_IDS, type PlanId } from "./units";

export interface Capabilities {
  modes: Mode[];
  languages: Language[];
  ocrLanguages: Language[];
  /** Units a month. */
  allowances: Record<PlanId | "free", number>;
}

export interface Usage {
  planId: PlanId | null;
  allowanceUnits: number;
  usedUnits: number;
  /** When the units reset, in ISO 8601. */
  periodEnd: string;
}

export const entitlementSchema = z.object({
  planId: z.enum(PLAN_IDS),
  periodEnd: z.iso.datetime({ offset: true }),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const glossaryCopySchema = z.object({
  entries: z.array(glossaryEntrySchema).max(MAX_GLOSSARY_ENTRIES),
});
export type GlossaryCopy = z.infer<typeof glossaryCopySchema>;

export interface UploadedDocument {
  id: string;
  type: "pdf" | "docx";
  pageCount: number;
  sourceLang: Language | null;
}

const chargedRequestSchema = z.object({
  accountId: z.uuid(),
  pageRef: z.string().min(1).max(200),
  /** True for a page prepared in advance, which waits behind the pages that readers wait for. */
  isAhead: z.boolean().optional(),
});

export interface Charge {
  unitsCharged: number;
  unitsRemaining: number;
}

export const ocrRequestSchema = chargedRequestSchema.extend({
  image: z.string().min(1),
  sourceLang: languageSchema.nullish(),
});
export type OcrRequest = z.infer<typeof ocrRequestSchema>;

export interface RecognizedPage {
  blocks: Block[];
  sourceLang: Language | null;
}
export type OcrReply = RecognizedPage & Charge;

export const translateRequestSchema = chargedRequestSchema.extend({
  mode: z.enum(MODES),
  sourceLang: languageSchema,
  targetLang: languageSchema,
  blocks: z.array(blockSchema),
  context: z
    .array(z.object({ sourceText: z.string(), translatedText: z.string().nullable() }))
    .max(2),
  glossary: z.array(termPairSchema).max(MAX_GLOSSARY_ENTRIES),
  image: z.string().min(1).optional(),
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export interface TranslatedBlock {
  id: string;
  machineText: string;
}
export type TranslateReply = { blocks: TranslatedBlock[] } & Charge;

const pageIndex = z.int().min(0).lt(MAX_PAGES);

const exportBlockSchema = blockSchema.extend({
  pageIndex,
  translatedText: z.string().nullable(),
  /** Set where the page was translated into another language than the request's. */
  translatedLang: languageSchema.optional(),
});
export type ExportBlock = z.infer<typeof exportBlockSchema>;

export const EXPORT_KINDS = ["source", "translation", "bilingual"] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const exportRequestSchema = z.object({
  blocks: z.array(exportBlockSchema),
  range: z
    .object({ from: pageIndex, to: pageIndex })
    .refine((range) => range.from <= range.to, "The range ends before it starts"),
  kind: z.enum(EXPORT_KINDS),
  title: z.string().max(500),
  sourceLang: languageSchema.nullable(),
  targetLang: languageSchema,
  /** The uploaded document that the blocks' pictures are taken from. */
  documentId: z.uuid().optional(),
  /** The language of the file's own remarks, such as "not translated". English by default. */
  uiLang: z.enum(["en", "zh-Hans"]).optional(),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;
