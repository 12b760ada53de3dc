// The marks that open a list item, a caption, a heading or a footnote.
import { fromSuperscript } from "./superscripts";

/** Symbol fonts put their bullets in Unicode's private use area. */
const BULLET = /^([•◦▪▫■□●○◆◇❖▶►▸➢➤✓✔‣⁃※\ue000-\uf8ff]|[-–·∙*](?=\s))\s*/;
const ITEM_NUMBER =
  /^(\(?(\d{1,3}|\p{Ll}|[ivx]{2,5})[.)](?=\s)|\(?\p{Lu}\)(?=\s)|\[\d{1,3}\]|[①-⑳]|（\d{1,2}）|\d{1,2}[、．](?!\d))\s*/u;
const SECTION_NUMBER = /^(\d{1,2}(\.\d{1,2})*\.?|[A-Z](\.\d{1,2})+\.?|[IVX]+\.)\s/;
const NOTE_MARKER =
  /^(?:[*＊]?⁽?([⁰¹²³⁴-⁹]{1,3})[⁾)]?|[*＊]?(\d{1,3})(?:[.)](?!\d)|(?=\s|\p{Lu}|\p{Lo}))|([*∗＊†‡§¶]{1,3}))\s*/u;

const CAPTION_WORDS = [
  "fig(?:ure|ura)?|tab(?:le|leau|la|ela|elle|el)?|chart|diagram|graph|exhibit|plate|photo|listing",
  "abb(?:ildung)?|gráfico|cuadro|quadro|gambar|рис(?:унок)?|табл(?:ица)?",
  "图表?|圖表?|図表?|表|그림|표|(?:ال)?شكل|(?:ال)?جدول|รูปที่|ภาพที่|ตารางที่",
].join("|");
const CAPTION_LABEL = new RegExp(
  String.raw`^[[<【]?(?:${CAPTION_WORDS})\s?\.?\s*(?:[A-ZⅠ-Ⅻ]?[.-]?\d+(?:[.-]\d+)*[a-z]?|[IVX]+\b)[\]>】]?`,
  "iu",
);

export interface Labelled {
  marker: string;
  rest: string;
}

export function readBullet(text: string): Labelled | undefined {
  const match = BULLET.exec(text);
  if (!match) return undefined;
  return { marker: match[1].replace(/[\ue000-\uf8ff]/, "•"), rest: text.slice(match[0].length) };
}

export function readListMarker(text: string): Labelled | undefined {
  const match = ITEM_NUMBER.exec(text);
  return match ? { marker: match[1], rest: text.slice(match[0].length) } : readBullet(text);
}

export function readNoteMarker(text: string): Labelled | undefined {
  const match = NOTE_MARKER.exec(text);
  if (!match) return undefined;
  const marker = fromSuperscript(match[1] ?? match[2] ?? match[3]).replace(/[∗＊]/g, "*");
  return { marker, rest: text.slice(match[0].length) };
}

/** 2 for "3.1 Methods", and 0 for text without a section number. */
export function sectionDepth(text: string): number {
  return SECTION_NUMBER.exec(text)?.[1].split(".").filter(Boolean).length ?? 0;
}

/** "Figure 2. Sales" opens a caption; "Figure 2 shows" opens a sentence. */
export function opensCaption(text: string): boolean {
  const match = CAPTION_LABEL.exec(text);
  return (
    match !== null &&
    !/^(\s\p{Ll}{2}|[,)]|\.?\)|\s?[はにをのでが所中显给은는에])/u.test(text.slice(match[0].length))
  );
}

/** Whether the text is a label and nothing else, so that it belongs with what follows it. */
export function isBareLabel(text: string): boolean {
  if (text.length > 20) return false;
  const spaced = `${text} `;
  return (
    readListMarker(spaced)?.rest === "" ||
    readNoteMarker(spaced)?.rest === "" ||
    SECTION_NUMBER.exec(spaced)?.[0] === spaced ||
    /^([A-Z]\.?|o)$/.test(text) ||
    /^[.:]?$/.test(text.replace(CAPTION_LABEL, ""))
  );
}
