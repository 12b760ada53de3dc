import { anchorFor, findAnchors } from "@twinleaf/core/anchors";
import { without } from "../../collections";
import { continues, floatsBefore, isFloat, isRunningText } from "./continuations";
import { firstSentenceLength } from "./firstSentence";
import type { HouseStyle } from "./houseStyle";
import { joinLines } from "./hyphens";
import { isSmaller } from "./line";
import type { Passage } from "./passage";
import { endsSentence } from "./writing";

const SPARE_MARKERS = ["*", "†", "‡", "§", "¶", "**", "††", "‡‡"];

/** The end of a sentence, on its way back to the page where the sentence starts. */
interface Carry {
  start: Passage;
  rest: Passage;
  /** How much of `rest` goes back. */
  length: number;
  /** That part, as it reads on the page before. */
  text: string;
  /** The footnotes anchored in it. */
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
      const text = added ? joinLines(own, added.text, style.vocabulary) : own;
      return cut && text === "" ? [] : [{ ...passage, text }];
    });
    return [...kept, ...taken.flatMap((carry) => carry.notes)];
  });
}

function carryText(before: Passage[], after: Passage[], bodySize: number): Carry[] {
  const flow = flowOf(after, bodySize);
  const [rest] = flow;
  if (!rest || !isRunningText(rest)) return [];
  const start = flowOf(before, bodySize).findLast((other) => !floatsBefore(other, rest));
  if (!start || !continues(start, rest)) return [];

  const length = rest.role === "reference" ? rest.text.length : firstSentenceLength(rest.text);
  const fillsPage = flow.length === 1 && length === rest.text.length && !endsSentence(rest.text);
  if (fillsPage) return [];
  const text = rest.text.slice(0, length);
  const notes = notesOf(
    after,
    findAnchors(text).map((anchor) => anchor.marker),
  );
  const carry = { start, rest, length, text, notes };
  return [notes.reduce((renamed, note) => avoidClash(renamed, note, before), carry)];
}

/** Where notes are numbered afresh on each page, one that moves takes a symbol for its marker. */
function avoidClash(carry: Carry, note: Passage, page: Passage[]): Carry {
  const { marker: printed = "" } = note;
  if (notesOf(page, [printed]).length === 0) return carry;
  const marker =
    SPARE_MARKERS.find((spare) => notesOf([...page, ...carry.notes], [spare]).length === 0) ??
    printed;
  return {
    ...carry,
    text: carry.text.replace(anchorFor(printed), anchorFor(marker)),
    notes: carry.notes.map((other) => (other === note ? { ...note, marker } : other)),
  };
}

/** A footnote that runs over is completed whole, since its second part has no marker of its own. */
function carryFootnote(before: Passage[], after: Passage[]): Carry[] {
  const start = before.findLast(({ kind }) => kind === "footnote");
  const rest = after.find(({ kind }) => kind === "footnote");
  if (start?.marker === undefined || !rest || rest.marker !== undefined) return [];
  return [{ start, rest, length: rest.text.length, text: rest.text, notes: [] }];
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
