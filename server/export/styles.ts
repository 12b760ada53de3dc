import type { ExportRequest } from "@twinleaf/core/api";
import { type Language, LANGUAGES } from "@twinleaf/core/languages";
import type { IParagraphStyleOptions, IRunStylePropertiesOptions, IStylesOptions } from "docx";
import type { Side } from "./passages";

// Word measures type in half points, and space in twentieths of a point.
export const TWIPS_A_POINT = 20;

/** What the margins leave of an A4 page, in points. */
export const TEXT_AREA = { width: 451, height: 660 };

export const PARAGRAPH_STYLE: Record<Side, string> = {
  source: "SourceText",
  translation: "Translation",
};

/** These carry each side's language, font and colour, also into headings, cells and footnotes. */
export const CHARACTER_STYLE: Record<Side, string> = {
  source: "SourceLanguage",
  translation: "TranslationLanguage",
};

const LATIN_FONT = "Calibri";
const INK = "1C1F21";
const GREY = "5F666D";
const TEAL = "0A5C53";
const RULE = { style: "single", size: 4, color: "C4C8CC" } as const;
const SINGLE_SPACING = { line: 240, lineRule: "auto" } as const;
const HEADING_SIZES = [34, 28, 24, 22, 22, 22, 22, 22, 22];

/** Word keeps a font and a language apart for East Asian and for complex scripts. */
const SCRIPT_FONTS: Partial<Record<Language, { eastAsia: string } | { cs: string }>> = {
  "zh-Hans": { eastAsia: "DengXian" },
  "zh-Hant": { eastAsia: "Microsoft JhengHei" },
  ja: { eastAsia: "Yu Gothic" },
  ko: { eastAsia: "Malgun Gothic" },
  ar: { cs: "Arial" },
  th: { cs: "Tahoma" },
};

export function languageFormat(language: Language | null): IRunStylePropertiesOptions {
  if (!language) return {};
  const { locale } = LANGUAGES[language];
  const font = SCRIPT_FONTS[language];
  if (!font) return { language: { value: locale } };
  if ("cs" in font) return { font, language: { bidirectional: locale } };
  return { font, language: { eastAsia: locale } };
}

export function languageOfSide(side: Side, request: ExportRequest): Language | null {
  return side === "source" ? request.sourceLang : request.targetLang;
}

export function stylesFor(request: ExportRequest): IStylesOptions {
  const isBilingual = request.kind === "bilingual";
  const source = languageFormat(request.sourceLang);
  const translation = {
    ...languageFormat(request.targetLang),
    ...(isBilingual && { color: TEAL }),
  };

  const paragraphStyles: IParagraphStyleOptions[] = [
    { id: PARAGRAPH_STYLE.source, name: "Source Text", run: source },
    { id: PARAGRAPH_STYLE.translation, name: "Translation", run: translation },
    ...HEADING_SIZES.map(headingStyle),
    ...ROLE_STYLES,
  ];
  return {
    default: {
      document: {
        run: { font: LATIN_FONT, size: 22 },
        paragraph: { spacing: { after: 140, line: 276, lineRule: "auto" }, widowControl: true },
      },
    },
    paragraphStyles: paragraphStyles.map((style) => ({
      basedOn: "Normal",
      quickFormat: true,
      ...style,
    })),
    characterStyles: [
      { id: CHARACTER_STYLE.source, name: "Source Language", run: source },
      { id: CHARACTER_STYLE.translation, name: "Translation Language", run: translation },
    ],
    tableStyles: [TABLE_STYLE],
  };
}

function headingStyle(size: number, outlineLevel: number): IParagraphStyleOptions {
  return {
    id: `Heading${outlineLevel + 1}`,
    name: `heading ${outlineLevel + 1}`,
    run: { size, bold: true, color: INK },
    paragraph: {
      outlineLevel,
      keepNext: true,
      spacing: { before: 320, after: 120 },
      contextualSpacing: true,
    },
  };
}

const ROLE_STYLES: IParagraphStyleOptions[] = [
  {
    id: "TableText",
    name: "Table Text",
    run: { size: 20 },
    paragraph: { spacing: { before: 30, after: 30, ...SINGLE_SPACING } },
  },
  { id: "Caption", name: "caption", run: { size: 20 }, paragraph: { alignment: "center" } },
  { id: "Figure", name: "Figure", paragraph: { alignment: "center", spacing: SINGLE_SPACING } },
  {
    id: "Formula",
    name: "Formula",
    run: { font: "Cambria", noProof: true },
    paragraph: { alignment: "center" },
  },
  {
    id: "Code",
    name: "Code",
    run: { font: "Consolas", size: 19, noProof: true },
    paragraph: { spacing: SINGLE_SPACING, contextualSpacing: true },
  },
  {
    id: "Bibliography",
    name: "Bibliography",
    run: { size: 20 },
    paragraph: { indent: { left: 420, hanging: 420 } },
  },
  {
    id: "Remark",
    name: "Remark",
    run: { size: 18, color: GREY },
    paragraph: { shading: { type: "clear", fill: "F3F4F6" }, spacing: { before: 200 } },
  },
  {
    id: "Footer",
    name: "footer",
    run: { size: 18, color: GREY },
    paragraph: { alignment: "center" },
  },
];

export const TABLE_STYLE = {
  id: "RuledTable",
  name: "Ruled Table",
  table: {
    borders: {
      top: RULE,
      bottom: RULE,
      left: RULE,
      right: RULE,
      insideHorizontal: RULE,
      insideVertical: RULE,
    },
    margins: { left: 100, right: 100 },
  },
};
