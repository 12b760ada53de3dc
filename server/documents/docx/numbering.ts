import { formatNumber } from "./numberFormats";
import { type Cascade, inherited, type Styles } from "./styles";
import { child, children, numberAt, switchAt, textAt, type XmlElement } from "./xml";

export interface ListLabel {
  /** The bullet or number as Word prints it, such as "2.1" or "(a)". */
  marker: string;
  /** From 1. */
  depth: number;
}

export interface Numbering {
  /** Counts a paragraph in its list, so each is asked about once and in order. */
  nextLabel(paragraph: Cascade): ListLabel | undefined;
}

interface List {
  levels: (XmlElement | undefined)[];
  /** The last number at each level. Lists with one definition count on from each other. */
  counters: (number | undefined)[];
  /** Where this list starts a level again, the first time it is used. */
  restarts: (number | undefined)[];
}

const LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const MAX_MARKER_LENGTH = 100;
export const BULLET = "•";

export function readNumbering(root: XmlElement | undefined, styles: Styles): Numbering {
  const lists = readLists(root, styles);
  return {
    nextLabel(paragraph) {
      const list = lists.get(textAt(inherited(paragraph, "pPr", "numPr", "numId")));
      if (!list) return undefined;
      const level = levelOf(paragraph, list);
      if (!list.levels[level]) return undefined;
      count(list, level);
      const marker = markerOf(list, level).trim().slice(0, MAX_MARKER_LENGTH);
      return marker ? { marker, depth: level + 1 } : undefined;
    },
  };
}

function readLists(root: XmlElement | undefined, styles: Styles): Map<string | undefined, List> {
  const definitions = byAttribute(children(root, "abstractNum"), "abstractNumId");
  const instances = byAttribute(children(root, "num"), "numId");
  const definitionOf = (numId: string | undefined): XmlElement | undefined =>
    definitions.get(textAt(instances.get(numId), "abstractNumId"));

  const lists = new Map<string | undefined, List>();
  const sharedCounters = new Map<XmlElement | undefined, List["counters"]>();
  for (const [numId, instance] of instances) {
    const [listStyle] = styles.withId(textAt(definitionOf(numId), "numStyleLink"));
    const definition = definitionOf(textAt(listStyle, "pPr", "numPr", "numId") ?? numId);
    const levels = byAttribute(children(definition, "lvl"), "ilvl");
    const overrides = byAttribute(children(instance, "lvlOverride"), "ilvl");
    const counters = sharedCounters.get(definition) ?? [];
    sharedCounters.set(definition, counters);
    lists.set(numId, {
      levels: LEVELS.map(String).map((id) => child(overrides.get(id), "lvl") ?? levels.get(id)),
      restarts: LEVELS.map(String).map((id) => numberAt(overrides.get(id), "startOverride")),
      counters,
    });
  }
  return lists;
}

function byAttribute(elements: XmlElement[], name: string): Map<string | undefined, XmlElement> {
  return new Map(elements.map((element) => [element.attributes[name], element]));
}

/** A style may leave its level unsaid. The level then names the style. */
function levelOf(paragraph: Cascade, list: List): number {
  const stated = numberAt(inherited(paragraph, "pPr", "numPr", "ilvl"));
  if (stated !== undefined) return stated;
  const styleId = textAt(paragraph[0], "pPr", "pStyle");
  return LEVELS.find((level) => styleId && textAt(list.levels[level], "pStyle") === styleId) ?? 0;
}

function startOf(list: List, level: number): number {
  return numberAt(list.levels[level], "start") ?? 0;
}

function count(list: List, level: number): void {
  const { counters, restarts } = list;
  const last = counters[level];
  counters[level] = restarts[level] ?? (last === undefined ? startOf(list, level) : last + 1);
  restarts[level] = undefined;

  for (const higher of LEVELS.slice(0, level)) counters[higher] ??= startOf(list, higher);
  for (const deeper of LEVELS.slice(level + 1)) {
    const restartsAfterDepth = numberAt(list.levels[deeper], "lvlRestart") ?? deeper;
    if (level < restartsAfterDepth) counters[deeper] = undefined;
  }
}

/** A level's pattern, such as "%1.%2", names the counters that it shows. */
function markerOf({ levels, counters }: List, level: number): string {
  if (textAt(levels[level], "numFmt") === "bullet") return BULLET;
  const isAllDigits = switchAt(levels[level], "isLgl");
  return (textAt(levels[level], "lvlText") ?? "").replace(/%([1-9])/g, (_, depth: string) => {
    const shown = Number(depth) - 1;
    const format = isAllDigits ? "decimal" : textAt(levels[shown], "numFmt");
    return formatNumber(counters[shown] ?? 0, format);
  });
}

/** The text with its number in front, for a block that has no marker of its own. */
export function numberedText(marker: string | undefined, text: string): string {
  return marker && marker !== BULLET ? `${marker} ${text}` : text;
}
