import { mainScript } from "@twinleaf/core/scripts";
import { type IRunOptions, Tab, TextRun } from "docx";
import type { Wording } from "./passages";

const LINE_END = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** XML cannot hold these, even escaped. */
const UNWRITABLE = /[^\P{Cc}\t\n]|[\p{Cs}\ufffe\uffff]/gu;

/** Latin words and figures with the signs between them, and any brackets that they open. */
const LEFT_TO_RIGHT_PHRASE =
  /([$€£¥]?[\p{LC}\d](?:[ -'*-/:-@_’–]{0,3}(?:[\p{LC}\d%]|\([ -'*-~]*\)))*)/u;
const RIGHT_TO_LEFT_PHRASE = /(\p{sc=Arabic}(?: ?\p{scx=Arabic})*)/u;

export function writable(text: string): string {
  return text.replace(LINE_END, "\n").replace(UNWRITABLE, "");
}

/** A source's short blocks carry the document's language, so there the letters decide. */
export function isRightToLeft({ side, lang, parts }: Wording): boolean {
  if (side === "translation" || (lang !== "ar" && lang !== null)) return lang === "ar";
  const script = mainScript(parts.filter((part) => typeof part === "string").join(""));
  return script ? script === "arabic" : lang === "ar";
}

/** Word takes a direction from each run, so a phrase that runs the other way needs its own. */
export function textRuns(text: string, rightToLeft: boolean, format: IRunOptions): TextRun[] {
  const phrases = writable(text).split(rightToLeft ? LEFT_TO_RIGHT_PHRASE : RIGHT_TO_LEFT_PHRASE);
  return phrases.flatMap((phrase, index) => {
    const runsOtherWay = index % 2 === 1;
    return runsOf(phrase, rightToLeft === runsOtherWay ? format : { ...format, rightToLeft: true });
  });
}

function runsOf(phrase: string, format: IRunOptions): TextRun[] {
  return (phrase.match(/[\t\n]|[^\t\n]+/g) ?? []).map((text) => {
    if (text === "\n") return new TextRun({ ...format, break: 1 });
    if (text === "\t") return new TextRun({ ...format, children: [new Tab()] });
    return new TextRun({ ...format, text });
  });
}
