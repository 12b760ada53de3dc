/** Lengths are in points, measured from the top left corner of the upright page. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Font {
  name: string;
  isBold: boolean;
  isItalic: boolean;
  isMonospaced: boolean;
  isMathematical: boolean;
}

export interface Word {
  text: string;
  left: number;
  right: number;
  baseline: number;
  /** The type size, not the height of the ink. */
  size: number;
  /** False where the word touches the one before, as in Chinese or at a footnote marker. */
  hasSpaceBefore: boolean;
  /** Unknown on a scan. */
  font?: Font;
  /** For a word without a font, whose weight was told from its strokes. */
  isBold?: boolean;
}

/**
 * Anything on the page but its lines of text. A rule is a straight line, a frame an outlined
 * rectangle, and a panel a filled one.
 */
export interface Graphic extends Box {
  shape: "image" | "drawing" | "rule" | "frame" | "panel" | "sidewaysText";
  text?: string;
}

export function isStraight({ shape }: Graphic): boolean {
  return shape === "rule" || shape === "frame" || shape === "panel";
}

/** What the layout stages start from, whether it was read from a PDF or recognised on a scan. */
export interface PrintedPage {
  width: number;
  height: number;
  /** Each line's words in reading order. The lines may come in any order and span columns. */
  lines: Word[][];
  graphics: Graphic[];
}
