import { readDrawing } from "./drawings";
import { BULLET, type ListLabel, numberedText } from "./numbering";
import { type Piece, readPieces } from "./runs";
import type { Draft, Look, Story } from "./story";
import { type Cascade, headingLevel, inherited, styleName } from "./styles";
import { child, switchAt, type XmlElement } from "./xml";

const ROLE_OF_STYLE: [RegExp, Draft["role"]][] = [
  [/\bcaption$/, "caption"],
  [/\bbibliography( \d)?$/, "reference"],
  [/^(source )?code( block)?$|preformatted/, "code"],
];

const CONTENTS_STYLE = /^(toc|contents) ?\d$|^table of figures$/;
const PAGE_NUMBER_OF_ENTRY = /\t[\divxlc]+$/;

/** Optional hyphens, byte-order marks and control characters. */
const UNPRINTED = /[\u00ad\ufeff]|[^\P{Cc}\t\n]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;
const BREAK_WITHIN_SENTENCE = /\n(?<=\p{L}\n)(?=\p{Ll})/gu;

/** A paragraph's text, cut at page breaks and displayed equations, then what is drawn in it. */
export function readParagraph(paragraph: XmlElement, story: Story): Draft[] {
  story.runIn.push(paragraph);
  if (runsIntoNext(paragraph)) return [];

  const formatting = story.styles.ofParagraph(paragraph);
  const pieces = readPieces({ ...paragraph, children: story.runIn.splice(0) }, formatting, story);
  let label = story.numbering.nextLabel(formatting);
  if (switchAt(inherited(formatting, "pPr", "pageBreakBefore"))) story.isPageBreakDue = true;

  if (label && isNumberAlone(label, pieces, formatting)) {
    const number = { sourceText: label.marker, styleLevel: headingLevel(formatting) };
    return placed([{ kind: "paragraph", ...number }], story);
  }
  return cutAtInterruptions(pieces).flatMap((stretch) => {
    if (stretch[0].type === "pageBreak") story.isPageBreakDue = true;
    const text = placed(readText(stretch, formatting, label), story);
    if (text.length > 0) label = undefined;
    return [...text, ...stretch.flatMap((piece) => placed(drawnIn(piece, story), story))];
  });
}

/** True of a drop cap, and of a paragraph whose end was deleted with changes tracked. */
function runsIntoNext(paragraph: XmlElement): boolean {
  const end = child(paragraph, "pPr", "rPr");
  const dropCap = child(paragraph, "pPr", "framePr")?.attributes.dropCap ?? "none";
  return dropCap !== "none" || Boolean(child(end, "del") ?? child(end, "moveFrom"));
}

/** Such as "Article 4" on a line of its own, or a cell that numbers its row. */
function isNumberAlone({ marker }: ListLabel, pieces: Piece[], formatting: Cascade): boolean {
  const isHidden = switchAt(inherited(formatting, "pPr", "rPr", "vanish"));
  const isBlank = pieces.every((piece) => piece.type === "text" && !VISIBLE.test(piece.text));
  return marker !== BULLET && isBlank && !isHidden;
}

function cutAtInterruptions(pieces: Piece[]): Piece[][] {
  const stretches: Piece[][] = [[]];
  for (const piece of pieces) {
    if (piece.type === "pageBreak" || piece.type === "displayedEquation") {
      stretches.push([piece], []);
    } else {
      stretches[stretches.length - 1].push(piece);
    }
  }
  return stretches.filter((stretch) => stretch.length > 0);
}

/** Hands a page break that is due to the first of the drafts. */
function placed(drafts: Draft[], story: Story): Draft[] {
  if (drafts.length > 0 && story.isPageBreakDue) {
    drafts[0].startsPage = true;
    story.isPageBreakDue = false;
  }
  return drafts;
}

function drawnIn(piece: Piece, story: Story): Draft[] {
  if (piece.type === "drawing") return readDrawing(piece.element, story);
  return piece.type === "anchor" ? piece.pictures : [];
}

function readText(pieces: Piece[], formatting: Cascade, label: ListLabel | undefined): Draft[] {
  const typed = pieces
    .map((piece) => ("text" in piece ? piece.text : ""))
    .join("")
    .replace(UNPRINTED, "");
  if (!VISIBLE.test(typed)) return [];

  const style = styleName(formatting);
  const role = isFormula(pieces)
    ? "formula"
    : ROLE_OF_STYLE.find(([pattern]) => pattern.test(style))?.[1];
  const notes = pieces.flatMap((piece) => (piece.type === "anchor" ? piece.note : []));
  const draft: Draft = { kind: "paragraph", role, sourceText: tidied(typed), notes };

  if (role === "code") return [{ ...draft, sourceText: typed.trimEnd() }];
  if (role) return [{ ...draft, sourceText: numberedText(label?.marker, draft.sourceText) }];
  if (CONTENTS_STYLE.test(style)) {
    // A table of contents counts Word's pages, which are not ours.
    return [{ ...draft, sourceText: tidied(typed.trim().replace(PAGE_NUMBER_OF_ENTRY, "")) }];
  }
  const item = label && { role: "listItem" as const, marker: label.marker, level: label.depth };
  return [{ ...draft, ...item, look: commonLook(pieces), styleLevel: headingLevel(formatting) }];
}

function tidied(text: string): string {
  return text
    .replace(/[ \t\n]{2,}|\t/g, (space) => (space.includes("\n") ? "\n" : " "))
    .replace(BREAK_WITHIN_SENTENCE, " ")
    .trim();
}

/** An equation with no words beside it, though it may have a number. */
function isFormula(pieces: Piece[]): boolean {
  const hasEquation = pieces.some(
    ({ type }) => type === "equation" || type === "displayedEquation",
  );
  return hasEquation && !pieces.some(hasWords);
}

function hasWords(piece: Piece): piece is Piece & { type: "text" } {
  return piece.type === "text" && /\p{L}/u.test(piece.text);
}

function commonLook(pieces: Piece[]): Look | undefined {
  const looks = pieces.filter(hasWords).map((piece) => piece.look);
  if (looks.length === 0) return undefined;
  return looks.reduce((common, look) => ({
    isBold: common.isBold && look.isBold,
    halfPoints: Math.min(common.halfPoints, look.halfPoints),
  }));
}
