import { child, type XmlElement } from "./xml";

/** Tracked deletions, the place that text was moved from, and readings printed above a word. */
const LEFT_OUT = new Set(["del", "moveFrom", "rt"]);

/** The newer forms of content that we can read: shapes, their groups and their canvases. */
const KNOWN_EXTENSIONS = new Set<string | undefined>(["wps", "wpg", "wpc"]);

/** An element's content as it reads with all tracked changes accepted. */
export function shownChildren(element: XmlElement): XmlElement[] {
  if (LEFT_OUT.has(element.name) || element.name.endsWith("Pr")) return [];
  if (element.name !== "AlternateContent") return element.children;

  // The same content is there twice, the second time for older programs.
  const choice = child(element, "Choice");
  const isKnown = KNOWN_EXTENSIONS.has(choice?.attributes.Requires);
  return (isKnown ? choice : (child(element, "Fallback") ?? choice))?.children ?? [];
}

/** The outermost shown elements with one of the names, through content controls and the like. */
export function shownDescendants(element: XmlElement, ...names: string[]): XmlElement[] {
  return shownChildren(element).flatMap((each) =>
    names.includes(each.name) ? each : shownDescendants(each, ...names),
  );
}
