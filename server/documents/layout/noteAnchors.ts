import { anchorFor } from "@twinleaf/core/anchors";
import type { Passage } from "./passage";
import { toSuperscript } from "./superscripts";

const RAISED_DIGIT = "[⁰¹²³⁴-⁹]";

/** A font may raise a number by itself, and a scan may not show it raised: "colours.49". */
const AFTER_PUNCTUATION = "(?<=[a-zа-я]{3}[.,;:!?”’»)]{1,3})";

/** What is raised after a number, a lone letter or a unit of length may be a power. */
const BASE_OF_POWER = /(\d|⁻|(^|[^\p{L}])([a-z]|[ckmd]m|ft))$/iu;

/** Where the text calls a footnote. */
export interface Callout {
  start: number;
  end: number;
  isSure: boolean;
}

export function findCallout(text: string, marker: string): Callout | undefined {
  const printed = /\d/.test(marker)
    ? `(?<!${RAISED_DIGIT})[*＊]?(⁽${toSuperscript(marker)}⁾|${toSuperscript(marker)}⁾?|${AFTER_PUNCTUATION}${marker}(?= |$))(?!${RAISED_DIGIT})`
    : `(?<![*∗＊^])${marker.replaceAll("*", "[*∗＊]")}(?![*∗＊\\w])`;
  const callouts = [...text.matchAll(new RegExp(`(?<=\\S) ?${printed}`, "g"))].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    isSure: !BASE_OF_POWER.test(text.slice(Math.max(0, match.index - 3), match.index)),
  }));
  return callouts.find((callout) => callout.isSure) ?? callouts[0];
}

/** Turns each footnote's callout into an anchor. Other superscripts, such as m², stay as they are. */
export function anchorFootnotes(passages: Passage[]): Passage[] {
  const markers = passages.flatMap(({ kind, marker }) => (kind === "footnote" && marker) || []);
  if (markers.length === 0) return passages;
  const anchored = passages.map((passage) => ({
    ...passage,
    cells: passage.cells?.map((cell) => ({ ...cell })),
  }));
  const hosts = anchored
    .filter(({ kind, role }) => kind !== "footnote" && role !== "formula" && role !== "figure")
    .flatMap((passage): { text: string }[] => passage.cells ?? [passage]);

  for (const marker of markers) {
    const found = hosts.flatMap((host) => {
      const callout = findCallout(host.text, marker);
      return callout ? [{ host, ...callout }] : [];
    });
    const best = found.find((callout) => callout.isSure) ?? found.at(0);
    if (!best) continue;
    const { host, start, end } = best;
    host.text = host.text.slice(0, start) + anchorFor(marker) + host.text.slice(end);
  }
  return anchored;
}
