import type { Script } from "@twinleaf/core/languages";
import type { LevelPage } from "../pixels/levelPage";
import type { LineShape } from "../pixels/lineShape";
import { weightedQuantile } from "../statistics";
import { corrected } from "./corrections";
import type { LineReader } from "./lineReader";
import { type Markers, readMarkers } from "./markers";
import { ENGLISH, type Model } from "./models";
import { toPhrases } from "./phrases";
import { lettersOf, type Reading, type ReadWord, textOf } from "./readings";
import { cutLine, type Strip } from "./strips";
import { type Type, typeOf } from "./typeSize";

/** Everything is placed in the pixels of the page. */
export interface ReadLine extends Type, Markers {
  shape: LineShape;
  /** Its words, cut at wide gaps. */
  phrases: ReadWord[][];
  letterCount: number;
}

const SCRIPTS_WITHOUT_LATIN: Script[] = ["cyrillic", "arabic", "thai", "hangul"];
const CONFIDENCE = { doubtful: 60, sure: 80 };

export async function readLines(
  page: LevelPage,
  model: Model,
  read: LineReader,
): Promise<ReadLine[]> {
  const markers = await readMarkers(page, model.script, read);
  const strips = page.lines.map((line, at) => {
    const { bullet, superscripts } = markers[at];
    return cutLine(
      page.image,
      line,
      model.script,
      bullet ? [bullet, ...superscripts] : superscripts,
    );
  });
  const readings = await withLatinWords(await read(strips, model.name), strips, model, read);

  return page.lines.map((shape, at) => {
    const type = typeOf(shape, model.script, textOf(readings[at]));
    const phrases = toPhrases(corrected(readings[at]), strips[at].phrases, type.size);
    return {
      ...type,
      ...markers[at],
      shape,
      phrases,
      letterCount: lettersOf(phrases.flat()).length,
    };
  });
}

/** The value that the page's middle letter has. */
export function usualOf(lines: ReadLine[], valueOf: (line: ReadLine) => number): number {
  return weightedQuantile(lines, valueOf, (line) => line.letterCount);
}

/** Some models know no Latin letters, so the lines that they doubt are read again with English. */
async function withLatinWords(
  readings: Reading[],
  strips: Strip[],
  model: Model,
  read: LineReader,
): Promise<Reading[]> {
  if (!SCRIPTS_WITHOUT_LATIN.includes(model.script)) return readings;
  const doubted = strips.filter((_, at) =>
    readings[at].some((word) => word.confidence < CONFIDENCE.doubtful),
  );
  const mixed = await read(doubted, `${model.name}+${ENGLISH.name}`);
  return readings.map((words, at) => {
    const again = mixed[doubted.indexOf(strips[at])] ?? [];
    return again.some(isSureLatinWord) ? again : words;
  });
}

/** English finds a few letters in any scribble. */
function isSureLatinWord({ text, confidence }: ReadWord): boolean {
  return /[a-z]{4}|[A-Z]{3}|[A-Z][a-z]{3}/.test(text) && confidence >= CONFIDENCE.sure;
}
