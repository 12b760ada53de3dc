import type { ExportRequest } from "@twinleaf/core/api";
import { type Language, LANGUAGES } from "@twinleaf/core/languages";
import type { Side } from "./passages";
import { type Xml, xml } from "./xml";

// Word measures type in half points, and space in twentieths of a point.

export const PARAGRAPH_STYLE: Record<Side, string> = {
  source: "SourceText",
  translation: "Translation",
};

/** These carry each side's language, font and colour, also into headings, cells and footnotes. */
export const CHARACTER_STYLE: Record<Side, string> = {
  source: "SourceLanguage",
  translation: "TranslationLanguage",
};

export const BODY_FONT = "Calibri";

/** Word keeps a font and a language apart for East Asian and for complex scripts. */
const EAST_ASIAN_FONTS: Partial<Record<Language, string>> = {
  "zh-Hans": "DengXian",
  "zh-Hant": "Microsoft JhengHei",
  ja: "Yu Gothic",
  ko: "Malgun Gothic",
};
const COMPLEX_SCRIPT_FONTS: Partial<Record<Language, string>> = { ar: "Arial", th: "Tahoma" };

const HEADING_SIZES = [34, 28, 24, 22, 22, 22, 22, 22, 22];
const GREY = xml`<w:color w:val="5F666D"/>`;
const TEAL = xml`<w:color w:val="0A5C53"/>`;
const CENTRED = xml`<w:jc w:val="center"/>`;
export const RAISED = xml`<w:vertAlign w:val="superscript"/>`;

interface Style {
  id: string;
  /** Word knows its built-in styles by name, some of them in lower case. */
  name?: string;
  paragraph?: Xml;
  run?: Xml;
}

const ROLE_STYLES: Style[] = [
  { id: "TableText", name: "Table Text", paragraph: singleSpaced(30, 30), run: size(20) },
  { id: "FootnoteText", name: "footnote text", paragraph: singleSpaced(0, 30), run: size(18) },
  { id: "Caption", name: "caption", paragraph: CENTRED, run: size(20) },
  { id: "Figure", paragraph: xml`${singleSpaced(60, 140)}${CENTRED}` },
  { id: "Formula", paragraph: CENTRED, run: xml`${font("Cambria")}<w:noProof/>` },
  { id: "Bibliography", paragraph: xml`<w:ind w:left="420" w:hanging="420"/>`, run: size(20) },
  { id: "Footer", name: "footer", paragraph: CENTRED, run: xml`${GREY}${size(18)}` },
  {
    id: "Code",
    paragraph: xml`${singleSpaced(0, 140)}<w:contextualSpacing/>`,
    run: xml`${font("Courier New")}<w:noProof/>${size(18)}`,
  },
  {
    id: "Remark",
    paragraph: xml`<w:shd w:val="clear" w:fill="F3F4F6"/>${singleSpaced(200, 140)}`,
    run: xml`${GREY}${size(18)}`,
  },
];

export function writeStyles({ kind, sourceLang, targetLang }: ExportRequest): Xml {
  const source = languageFormat(sourceLang);
  const translation = languageFormat(targetLang, kind === "bilingual" ? TEAL : undefined);
  const paragraphStyles: Style[] = [
    { id: PARAGRAPH_STYLE.source, name: "Source Text", run: source },
    { id: PARAGRAPH_STYLE.translation, run: translation },
    ...HEADING_SIZES.map(headingStyle),
    ...ROLE_STYLES,
  ];
  const characterStyles: Style[] = [
    { id: CHARACTER_STYLE.source, name: "Source Language", run: source },
    { id: CHARACTER_STYLE.translation, name: "Translation Language", run: translation },
    { id: "FootnoteReference", name: "footnote reference", run: RAISED },
  ];
  return xml`
    <w:docDefaults>
      <w:rPrDefault><w:rPr>${font(BODY_FONT)}${size(22)}</w:rPr></w:rPrDefault>
      <w:pPrDefault>
        <w:pPr><w:widowControl/><w:spacing w:after="140" w:line="264" w:lineRule="auto"/></w:pPr>
      </w:pPrDefault>
    </w:docDefaults>
    <w:style w:type="paragraph" w:styleId="Normal" w:default="1">
      <w:name w:val="Normal"/><w:qFormat/>
    </w:style>
    ${paragraphStyles.map((style) => writeStyle("paragraph", style))}
    ${characterStyles.map((style) => writeStyle("character", style))}
    ${tableStyle()}`;
}

/** The run properties that name a language and a font for its script. */
export function languageFormat(language: Language | null, color?: Xml): Xml {
  if (!language) return xml`${color}`;
  const { locale } = LANGUAGES[language];
  if (EAST_ASIAN_FONTS[language]) {
    const fonts = xml`<w:rFonts w:eastAsia="${EAST_ASIAN_FONTS[language]}" w:hint="eastAsia"/>`;
    return xml`${fonts}${color}<w:lang w:eastAsia="${locale}"/>`;
  }
  if (COMPLEX_SCRIPT_FONTS[language]) {
    const fonts = xml`<w:rFonts w:cs="${COMPLEX_SCRIPT_FONTS[language]}"/>`;
    // Arabic runs count as complex script through their direction. Thai ones have to say so.
    return xml`${fonts}${color}${language === "th" && xml`<w:cs/>`}<w:lang w:bidi="${locale}"/>`;
  }
  return xml`${color}<w:lang w:val="${locale}"/>`;
}

function writeStyle(
  type: "paragraph" | "character",
  { id, name = id, paragraph, run }: Style,
): Xml {
  return xml`
    <w:style w:type="${type}" w:styleId="${id}">
      <w:name w:val="${name}"/>
      ${type === "paragraph" && xml`<w:basedOn w:val="Normal"/><w:qFormat/>`}
      ${paragraph && xml`<w:pPr>${paragraph}</w:pPr>`}
      <w:rPr>${run}</w:rPr>
    </w:style>`;
}

function headingStyle(halfPoints: number, outlineLevel: number): Style {
  return {
    id: `Heading${outlineLevel + 1}`,
    name: `heading ${outlineLevel + 1}`,
    paragraph: xml`
      <w:keepNext/>${singleSpaced(320, 120)}<w:contextualSpacing/>
      <w:outlineLvl w:val="${outlineLevel}"/>`,
    run: xml`<w:b/><w:bCs/>${size(halfPoints)}`,
  };
}

function tableStyle(): Xml {
  const rules = ["top", "left", "bottom", "right", "insideH", "insideV"].map(
    (edge) => xml`<w:${edge} w:val="single" w:sz="4" w:color="C4C8CC"/>`,
  );
  return xml`
    <w:style w:type="table" w:styleId="TableGrid">
      <w:name w:val="Table Grid"/>
      <w:tblPr>
        <w:tblBorders>${rules}</w:tblBorders>
        <w:tblCellMar>
          <w:left w:w="100" w:type="dxa"/><w:right w:w="100" w:type="dxa"/>
        </w:tblCellMar>
      </w:tblPr>
    </w:style>`;
}

function font(name: string): Xml {
  return xml`<w:rFonts w:ascii="${name}" w:hAnsi="${name}" w:cs="${name}"/>`;
}

function size(halfPoints: number): Xml {
  return xml`<w:sz w:val="${halfPoints}"/><w:szCs w:val="${halfPoints}"/>`;
}

function singleSpaced(before: number, after: number): Xml {
  return xml`<w:spacing w:before="${before}" w:after="${after}" w:line="240" w:lineRule="auto"/>`;
}
