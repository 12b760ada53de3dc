import { anchorFor } from "@twinleaf/core/anchors";
import { toSubscript, toSuperscript } from "../layout/superscripts";
import { equationText } from "./equations";
import { shownDescendants } from "./shownChildren";
import type { Draft, Look, Story } from "./story";
import { type Cascade, inherited } from "./styles";
import { symbolCharacter, withoutSymbolCodes } from "./symbolFonts";
import { child, children, numberAt, switchAt, textAt, type XmlElement } from "./xml";

/** What a paragraph is made of. */
export type Piece =
  | { type: "text"; text: string; look: Look }
  | { type: "anchor"; text: string; note: Draft; pictures: Draft[] }
  | { type: "drawing"; element: XmlElement }
  | { type: "equation" | "displayedEquation"; text: string }
  | { type: "pageBreak" };

const DEFAULT_HALF_POINTS = 20;
const TEXT_ELEMENTS = ["t", "tab", "ptab", "br", "cr", "noBreakHyphen", "sym", "fldChar"];
const NOTE_REFERENCES = ["footnoteReference", "endnoteReference"];
const DRAWINGS = ["drawing", "pict", "object"];

export function readPieces(paragraph: XmlElement, formatting: Cascade, story: Story): Piece[] {
  return shownDescendants(paragraph, "r", "oMath", "oMathPara").flatMap((element): Piece[] => {
    if (element.name === "r") {
      return readRun(element, story.styles.ofRun(element, formatting), story);
    }
    if (element.name === "oMath") return [{ type: "equation", text: equationText(element) }];
    const lines = shownDescendants(element, "oMath").map(equationText);
    return [{ type: "displayedEquation", text: lines.join("\n") }];
  });
}

function readRun(run: XmlElement, formatting: Cascade, story: Story): Piece[] {
  const isHidden = switchAt(inherited(formatting, "rPr", "vanish"));
  const content = shownDescendants(run, ...TEXT_ELEMENTS, ...NOTE_REFERENCES, ...DRAWINGS);
  const pieces: Piece[] = [];

  for (const [index, element] of content.entries()) {
    const isShown = !isHidden && !story.openFields.includes("instruction");
    if (element.name === "fldChar") followField(element, story.openFields);
    if (!isShown) continue;

    if (["1", "true"].includes(element.attributes.customMarkFollows ?? "")) {
      const ownMark = content.slice(index + 1).map(charactersOf);
      return [...pieces, ...readAnchor(element, story, ownMark.join("").trim())];
    }
    if (NOTE_REFERENCES.includes(element.name)) pieces.push(...readAnchor(element, story));
    else if (DRAWINGS.includes(element.name)) pieces.push({ type: "drawing", element });
    else if (element.attributes.type === "page") pieces.push({ type: "pageBreak" });
    else pieces.push(formattedText(charactersOf(element), formatting));
  }
  return pieces;
}

/** A field is its instruction, such as `PAGEREF _Toc1`, and then the result that Word shows. */
function followField(boundary: XmlElement, openFields: Story["openFields"]): void {
  const { fldCharType } = boundary.attributes;
  if (fldCharType === "begin") openFields.push("instruction");
  else openFields.pop();
  if (fldCharType === "separate") openFields.push("result");
}

function readAnchor(reference: XmlElement, story: Story, ownMark?: string): Piece[] {
  const [note, ...pictures] = story.readNote(reference, ownMark);
  return note?.marker ? [{ type: "anchor", text: anchorFor(note.marker), note, pictures }] : [];
}

function charactersOf(element: XmlElement): string {
  const { font = "", char = "20" } = element.attributes;
  switch (element.name) {
    case "t":
      return element.text.replace(/[\r\n]/g, " ");
    case "sym":
      return symbolCharacter(font, parseInt(char, 16));
    case "fldChar":
      return formFieldAnswer(child(element, "ffData"));
    case "noBreakHyphen":
      return "-";
    case "br":
    case "cr":
      return "\n";
    default:
      return "\t";
  }
}

/** A form's check box or drop-down list has no result: its state is among its settings. */
function formFieldAnswer(settings: XmlElement | undefined): string {
  const box = child(settings, "checkBox");
  if (box) return (switchAt(box, "checked") ?? switchAt(box, "default")) ? "☒" : "☐";
  const list = child(settings, "ddList");
  return textAt(children(list, "listEntry")[numberAt(list, "result") ?? 0]) ?? "";
}

function formattedText(characters: string, formatting: Cascade): Piece {
  const property = (name: string): XmlElement | undefined => inherited(formatting, "rPr", name);
  const position = textAt(property("vertAlign"));

  let text = withoutSymbolCodes(characters, property("rFonts")?.attributes.ascii ?? "");
  // As plain digits, 10⁶ would read 106.
  if (position === "superscript") text = toSuperscript(text);
  if (position === "subscript") text = toSubscript(text);

  const isComplexScript = switchAt(property("rtl")) || switchAt(property("cs"));
  const look = {
    isBold: switchAt(property(isComplexScript ? "bCs" : "b")) ?? false,
    halfPoints: numberAt(property(isComplexScript ? "szCs" : "sz")) ?? DEFAULT_HALF_POINTS,
  };
  return { type: "text", text, look };
}
