import { findAnchors } from "@twinleaf/core/anchors";
import { without } from "./collections";
import { continues, isFloat, isRunningText } from "./continuations";
import { firstSentenceLength } from "./firstSentence";
import type { HouseStyle } from "./houseStyle";
import { joinLines } from "./hyphens";
import { isSmaller } from "./line";
import type { Passage } from "./passage";
import { endsSentence } from "./writing";

/** The end of a sentence, on its way back to the page where the sentence starts. */
interface Carry {
  start: Passage;
  rest: Passage;
  /** How much of `rest` goes back. */
  length: number;
  /** The footnotes anchored in that part. */
  notes: Passage[];
}

/**
 * Completes each sentence on the page where it starts. Every break is judged from its two pages as
 * they were drafted, so a page depends on its two neighbours and on nothing further away.
 */
export function mendPageBreaks(pages: Passage[][], style: HouseStyle): Passage[][] {
  const breaks = pages
    .slice(1)
    .map((page, index) => [
      ...carryText(pages[index], page, style.body.size),
      ...carryFootnote(pages[index], page),
    ]);
  return pages.map((page, index) => {
    const given = breaks[index - 1] ?? [];
    const taken = breaks[index] ?? [];
    const kept = without(
      page,
      given.flatMap((carry) => carry.notes),
    ).flatMap((passage) => {
      const cut = given.find((carry) => carry.rest === passage);
      const added = taken.find((carry) => carry.start === passage);
      const own = cut ? passage.text.slice(cut.length).trimStart() : passage.text;
      const text = added
        ? joinLines(own, added.rest.text.slice(0, added.length), style.vocabulary)
        : own;
      return cut && text === "" ? [] : [{ ...passage, text }];
    });
    return [...kept, ...taken.flatMap((carry) => carry.notes)];
  });
}

function carryText(before: Passage[], after: Passage[], bodySize: number): Carry[] {
  const start = flowOf(before, bodySize).at(-1);
  const flow = flowOf(after, bodySize);
  const [rest] = flow;
  if (!start || !rest || !continues(start, rest)) return [];

  const length = rest.role === "reference" ? rest.text.length : firstSentenceLength(rest.text);
  const fillsPage = flow.length === 1 && length === rest.text.length && !endsSentence(rest.text);
  const markers = findAnchors(rest.text.slice(0, length)).map((anchor) => anchor.marker);
  // Where notes are numbered afresh on each page, moving one would give a page two of a number.
  if (fillsPage || notesOf(before, markers).length > 0) return [];
  return [{ start, rest, length, notes: notesOf(after, markers) }];
}

/** A footnote that runs over is completed whole, since its second part has no marker of its own. */
function carryFootnote(before: Passage[], after: Passage[]): Carry[] {
  const start = before.findLast(({ kind }) => kind === "footnote");
  const rest = after.find(({ kind }) => kind === "footnote");
  if (start?.marker === undefined || !rest || rest.marker !== undefined) return [];
  return [{ start, rest, length: rest.text.length, notes: [] }];
}

/** A page's passages without its floats and, where it has body text, without its small print. */
function flowOf(page: Passage[], bodySize: number): Passage[] {
  const flow = page.filter((passage) => !isFloat(passage));
  const small = flow.filter(
    (passage) =>
      isRunningText(passage) &&
      passage.role !== "reference" &&
      isSmaller(passage.lines[0], bodySize),
  );
  return small.length > flow.length / 2 ? flow : without(flow, small);
}

function notesOf(page: Passage[], markers: string[]): Passage[] {
  return page.filter(({ kind, marker }) => kind === "footnote" && markers.includes(marker ?? ""));
}
