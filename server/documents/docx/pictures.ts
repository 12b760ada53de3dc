import type { Draft, Story } from "./story";
import { child, descendants, type XmlElement } from "./xml";

/** In points. */
interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  partName: string;
  /** The share that is cut off at each edge. */
  crop: { left: number; top: number; right: number; bottom: number };
}

const EMUS_A_POINT = 12_700;
const WHOLE_CROP = 100_000;
const POINTS_A_UNIT: Record<string, number> = { pt: 1, in: 72, cm: 28.35, mm: 2.835, px: 0.75 };
const UNSTATED_SIZE: Size = { width: 320, height: 240 };

/** Anything thinner is a rule or a spacer. */
const MIN_PICTURE_POINTS = 4;

/** Reads a `blipFill`, or the `imagedata` of an older drawing. */
export function readPicture(image: XmlElement, drawing: XmlElement, story: Story): Draft[] {
  const { embed, link, id } = (child(image, "blip") ?? image).attributes;
  const part = story.links.get(embed || link || id);
  const { width, height } = sizeOf(image, drawing);
  if (!part || Math.min(width, height) < MIN_PICTURE_POINTS) return [];

  const ref = `picture-${story.pictures.size}`;
  story.pictures.set(ref, { partName: part.partName, width, height, crop: cropOf(image) });
  return [{ kind: "paragraph", role: "figure", sourceText: "", picture: { ref, width, height } }];
}

/** A picture in a group has a size of its own. Otherwise it fills its drawing. */
function sizeOf(image: XmlElement, drawing: XmlElement): Size {
  const members = descendants(drawing, "pic");
  const member = members.length > 1 && members.find((each) => each.children.includes(image));
  const extent = member ? child(member, "spPr", "xfrm", "ext") : descendants(drawing, "extent")[0];
  const style = descendants(drawing, "shape", "rect", "group")[0]?.attributes.style ?? "";

  const width = Number(extent?.attributes.cx) / EMUS_A_POINT || styleLength(style, "width");
  const height = Number(extent?.attributes.cy) / EMUS_A_POINT || styleLength(style, "height");
  return Number.isFinite(width + height) ? { width, height } : UNSTATED_SIZE;
}

function styleLength(style: string, property: string): number {
  const match = new RegExp(`(?:^|;)\\s*${property}:\\s*([\\d.]+)([a-z]*)`).exec(style);
  return match ? Number(match[1]) * POINTS_A_UNIT[match[2] || "px"] : NaN;
}

function cropOf(image: XmlElement): Picture["crop"] {
  const edges = child(image, "srcRect")?.attributes ?? {};
  const share = (edge: string): number => Math.max(0, Number(edges[edge]) / WHOLE_CROP || 0);
  return { left: share("l"), top: share("t"), right: share("r"), bottom: share("b") };
}
