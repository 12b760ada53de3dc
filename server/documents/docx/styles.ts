import { child, children, numberAt, textAt, type XmlElement } from "./xml";

/** An element's own formatting, then that of its style and of each style that it is based on. */
export type Cascade = XmlElement[];

export interface Styles {
  ofParagraph(paragraph: XmlElement): Cascade;
  ofRun(run: XmlElement, paragraph: Cascade): Cascade;
  withId(styleId: string | undefined): Cascade;
}

const MAX_STYLE_DEPTH = 20;
const BODY_TEXT_OUTLINE_LEVEL = 9;

export function readStyles(root: XmlElement | undefined): Styles {
  const all = children(root, "style");
  const byId = new Map(all.map((style) => [style.attributes.styleId, style]));
  const defaultStyleId = all.find(isDefaultParagraphStyle)?.attributes.styleId;
  const runDefaults = children(child(root, "docDefaults"), "rPrDefault");

  function withId(styleId: string | undefined, depth = 0): Cascade {
    const style = styleId && depth < MAX_STYLE_DEPTH && byId.get(styleId);
    return style ? [style, ...withId(textAt(style, "basedOn"), depth + 1)] : [];
  }

  return {
    withId,
    ofParagraph: (paragraph) => [
      paragraph,
      ...withId(textAt(paragraph, "pPr", "pStyle") ?? defaultStyleId),
      ...runDefaults,
    ],
    ofRun: (run, paragraph) => [run, ...withId(textAt(run, "rPr", "rStyle")), ...paragraph],
  };
}

function isDefaultParagraphStyle({ attributes }: XmlElement): boolean {
  return attributes.type === "paragraph" && ["1", "true"].includes(attributes.default ?? "");
}

/** The property that holds: the first that the cascade sets. */
export function inherited(cascade: Cascade, ...path: string[]): XmlElement | undefined {
  for (const formatting of cascade) {
    const property = child(formatting, ...path);
    if (property) return property;
  }
  return undefined;
}

/**
 * The name of a paragraph's style, in lower case. Word translates the ids of its built-in styles
 * but not their names. Some writers use such an id without defining the style.
 */
export function styleName(paragraph: Cascade): string {
  const name = textAt(inherited(paragraph, "name")) ?? textAt(paragraph[0], "pPr", "pStyle");
  return name?.toLowerCase() ?? "";
}

export function headingLevel(paragraph: Cascade): number | undefined {
  const name = styleName(paragraph);
  if (name === "title" || name === "toc heading") return 1;

  const outlineLevel = numberAt(inherited(paragraph, "pPr", "outlineLvl"));
  if (outlineLevel !== undefined) {
    return outlineLevel < BODY_TEXT_OUTLINE_LEVEL ? outlineLevel + 1 : undefined;
  }
  const builtIn = /^heading ?([1-9])$/.exec(name);
  return builtIn ? Number(builtIn[1]) : undefined;
}
