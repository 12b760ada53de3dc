import { type Xml, xml } from "./xml";

const LINE_END = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** Latin words and figures with the signs between them, and any brackets that they open. */
const LEFT_TO_RIGHT_PHRASE =
  /([$€£¥]?[\p{LC}\d](?:[ -'*-/:-@_’–]{0,3}(?:[\p{LC}\d%]|\([ -'*-~]*\)))*)/u;
const RIGHT_TO_LEFT_PHRASE = /(\p{sc=Arabic}(?: ?\p{scx=Arabic})*)/u;

export function writeParagraph(style: string, runs: Xml[], format?: Xml): Xml {
  return xml`<w:p><w:pPr><w:pStyle w:val="${style}"/>${format}</w:pPr>${runs}</w:p>`;
}

export function writeRun(format: Xml, content: Xml | Xml[]): Xml {
  return xml`<w:r><w:rPr>${format}</w:rPr>${content}</w:r>`;
}

/** Text that Word works out from the instruction. `result` shows until it has done so. */
export function writeField(instruction: string, result: string, format: Xml): Xml {
  const contents = [
    xml`<w:fldChar w:fldCharType="begin"/>`,
    xml`<w:instrText>${instruction}</w:instrText>`,
    xml`<w:fldChar w:fldCharType="separate"/>`,
    xml`<w:t>${result}</w:t>`,
    xml`<w:fldChar w:fldCharType="end"/>`,
  ];
  return xml`${contents.map((content) => writeRun(format, content))}`;
}

/** Word takes a direction from each run, so a phrase that runs the other way needs its own. */
export function writeText(text: string, format: Xml, isRightToLeft = false): Xml[] {
  const phrases = text.split(isRightToLeft ? LEFT_TO_RIGHT_PHRASE : RIGHT_TO_LEFT_PHRASE);
  return phrases.flatMap((phrase, index) => {
    if (phrase === "") return [];
    const runsOtherWay = index % 2 === 1;
    const directed = isRightToLeft === runsOtherWay ? format : xml`${format}<w:rtl/>`;
    return writeRun(directed, writeCharacters(phrase));
  });
}

function writeCharacters(phrase: string): Xml[] {
  const stretches = phrase.replace(LINE_END, "\n").match(/[\t\n]|[^\t\n]+/g) ?? [];
  return stretches.map((text) => {
    if (text === "\n") return xml`<w:br/>`;
    return text === "\t" ? xml`<w:tab/>` : xml`<w:t xml:space="preserve">${text}</w:t>`;
  });
}
