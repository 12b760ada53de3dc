import sharp from "sharp";

const DOTS_AN_INCH = 200;
const PAGE = { width: 1400, height: 1900 };
const MARGIN = 150;
const PAPER = "#f4f1e8";

export interface PageExtras {
  heading?: string;
  /** Numbered from 1. A paragraph points at one with `[^1]`. */
  footnotes?: string[];
}

/** A JPEG of a printed page, set in the system's serif font. */
export async function pagePhoto(paragraphs: string[], extras: PageExtras = {}): Promise<Buffer> {
  const markup = pageMarkup(paragraphs, extras);
  const print = markup === "" ? null : await typeset(markup);
  const height = Math.max(PAGE.height, (print?.info.height ?? 0) + 2 * MARGIN);
  return sharp({ create: { width: PAGE.width, height, channels: 3, background: PAPER } })
    .composite(print ? [{ input: print.data, left: MARGIN, top: MARGIN }] : [])
    .jpeg()
    .toBuffer();
}

function pageMarkup(paragraphs: string[], { heading, footnotes = [] }: PageExtras): string {
  return [
    ...(heading ? [`<span size="x-large" weight="bold">${escaped(heading)}</span>`] : []),
    ...paragraphs.map((text) => escaped(text).replace(/\[\^(\d+)\]/g, "<sup>$1</sup>")),
    ...footnotes.map((text, at) => `<small><sup>${at + 1}</sup> ${escaped(text)}</small>`),
  ].join("\n\n");
}

function typeset(markup: string): Promise<{ data: Buffer; info: { height: number } }> {
  const width = PAGE.width - 2 * MARGIN;
  return sharp({ text: { text: markup, font: "serif 12", dpi: DOTS_AN_INCH, width, rgba: true } })
    .png()
    .toBuffer({ resolveWithObject: true });
}

function escaped(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}
