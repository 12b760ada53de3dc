import type { LineReader } from "./lineReader";
import { findBullet, findSuperscripts } from "./markers";
import { type Box, surrounds, widened } from "./pixels/boxes";
import type { LineShape } from "./pixels/lineShape";
import type { LevelPage } from "./pixels/levelPage";
import { confidenceOf, type Reading, type ReadWord, textOf } from "./readings";
import { cutStrip, erase, type Strip, stripBox } from "./strips";
import { toPhrases } from "./phrases";
import { type Type, typeOf } from "./typeSize";
import { ENGLISH, type Model } from "./tesseractModels";

export interface Superscript extends Box {
  text: string;
}

/** Everything is placed in the pixels of the page. */
export interface ReadLine extends Type {
  shape: LineShape;
  phrases: ReadWord[][];
  superscripts: Superscript[];
  bullet: Box | null;
}

const FOOTNOTE_MARKER = /^([1-9]\d{0,2}|\*{1,3})$/;
const DOUBTFUL_CONFIDENCE = 60;
const SURE_CONFIDENCE = 80;

export async function readLines(
  page: LevelPage,
  model: Model,
  read: LineReader,
): Promise<ReadLine[]> {
  const superscripts = await readSuperscripts(page, model, read);
  const lines = page.lines.map((shape, at) => {
    const bullet = findBullet(shape, model.script);
    const marks = bullet ? [bullet, ...superscripts[at]] : superscripts[at];
    const letters = shape.blots.filter((blot) =>
      marks.every((mark) => !surrounds(widened(mark, 1), blot)),
    );
    return { shape, superscripts: superscripts[at], bullet, marks, letters };
  });
  const strips = lines.map(({ shape, marks, letters }) => {
    const strip = cutStrip(
      page.image,
      stripBox(letters.length > 0 ? { ...shape, blots: letters } : shape, model.script),
    );
    for (const mark of marks) erase(strip, mark);
    return strip;
  });
  const readings = await withLatinWords(await read(strips, model.name), strips, model, read);
  return lines.map((line, at) => {
    const { left } = strips[at].box;
    const words = readings[at].map((word) => ({
      ...word,
      left: left + word.left,
      right: left + word.right,
    }));
    const type = typeOf(line.shape, model.script, textOf(words));
    return { ...line, ...type, phrases: toPhrases(words, line.letters, 0.7 * type.size) };
  });
}

async function readSuperscripts(
  page: LevelPage,
  model: Model,
  read: LineReader,
): Promise<Superscript[][]> {
  const candidates = page.lines.flatMap((line) =>
    findSuperscripts(line, model.script).map((box) => ({ line, box })),
  );
  const readings = await read(
    candidates.map(({ box }) => cutStrip(page.image, box)),
    ENGLISH.name,
  );

  const markers = candidates
    .map(({ line, box }, at) => ({ ...box, line, text: textOf(readings[at]) }))
    .filter(
      ({ text }, at) =>
        FOOTNOTE_MARKER.test(text) && confidenceOf(readings[at]) > DOUBTFUL_CONFIDENCE,
    );
  return page.lines.map((line) => markers.filter((marker) => marker.line === line));
}

/** Some models know no Latin letters, so the lines that they doubt are read again with English. */
async function withLatinWords(
  readings: Reading[],
  strips: Strip[],
  model: Model,
  read: LineReader,
): Promise<Reading[]> {
  if (["latin", "han", "japanese"].includes(model.script)) return readings;
  const doubted = [...readings.keys()].filter((at) =>
    readings[at].some((word) => word.confidence < DOUBTFUL_CONFIDENCE),
  );
  const mixed = await read(
    doubted.map((at) => strips[at]),
    `${model.name}+${ENGLISH.name}`,
  );
  return readings.map((words, at) => {
    const other = mixed[doubted.indexOf(at)] ?? [];
    // English finds some letters in any scribble, so it has to find a whole word and be sure of it.
    const hasLatinWord = other.some(
      (word) => /[a-z]{3}/i.test(word.text) && word.confidence >= SURE_CONFIDENCE,
    );
    return hasLatinWord ? other : words;
  });
}
