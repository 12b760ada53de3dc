import {
  breakTextIntoLines,
  grayscale,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  rgb,
  StandardFonts,
} from "pdf-lib";

/** An A4 page, in points. Heights are measured from its top. */
export const PAGE = { width: 595, height: 842, margin: 72, firstLine: 100 };
const MEASURE = PAGE.width - 2 * PAGE.margin;
const BODY_SIZE = 11;
const LEADING_IN_EMS = 15 / 11;
const CELL = { width: 130, height: 24, padding: 8 };

const FACES = {
  roman: StandardFonts.TimesRoman,
  bold: StandardFonts.TimesRomanBold,
  italic: StandardFonts.TimesRomanItalic,
  code: StandardFonts.Courier,
};

type Face = keyof typeof FACES;

export interface TextOptions {
  face?: Face;
  size?: number;
  left?: number;
  width?: number;
  /** Without it, the text follows what was set before. */
  baseline?: number;
}

/** Sets one page from the top down, in Western European letters. */
export class Typesetter {
  private baseline = PAGE.firstLine;

  constructor(
    readonly page: PDFPage,
    private readonly fontOf: (face: Face) => PDFFont,
  ) {}

  /** A paragraph, wrapped to the measure and at each "\n", with a blank line after it. */
  text(text: string, options: TextOptions = {}): this {
    const { face = "roman", size = BODY_SIZE, left = PAGE.margin, width = MEASURE } = options;
    const { baseline = this.baseline } = options;
    const font = this.fontOf(face);
    const lines = breakTextIntoLines(text, [" "], width, (part) =>
      font.widthOfTextAtSize(part, size),
    );
    const lineHeight = LEADING_IN_EMS * size;
    this.page.drawText(lines.join("\n"), {
      x: left,
      y: PAGE.height - baseline,
      font,
      size,
      lineHeight,
    });
    this.baseline = baseline + (lines.length + 1) * lineHeight;
    return this;
  }

  heading(text: string, size = 14): this {
    return this.text(text, { face: "bold", size });
  }

  table(rows: string[][]): this {
    const top = this.baseline - BODY_SIZE;
    rows.forEach((cells, row) =>
      cells.forEach((text, column) => {
        const x = PAGE.margin + column * CELL.width;
        const bottom = top + (row + 1) * CELL.height;
        this.page.drawRectangle({
          ...CELL,
          x,
          y: PAGE.height - bottom,
          borderColor: grayscale(0),
          borderWidth: 0.5,
        });
        this.text(text, { left: x + CELL.padding, baseline: bottom - CELL.padding });
      }),
    );
    return this;
  }

  /** Draws an SVG path, whose coordinates are points from the figure's top left corner. */
  figure(svgPath: string, height: number): this {
    const y = PAGE.height - this.baseline;
    this.page.drawSvgPath(svgPath, { x: PAGE.margin, y, color: rgb(0.04, 0.46, 0.41) });
    this.baseline += height + 2 * BODY_SIZE;
    return this;
  }

  footnote(text: string): this {
    const y = 112;
    this.page.drawLine({ start: { x: PAGE.margin, y }, end: { x: 220, y }, thickness: 0.5 });
    return this.text(text, { size: 9, baseline: PAGE.height - y + 14 });
  }

  pageNumber(number: number): this {
    return this.text(String(number), { left: PAGE.width / 2, baseline: 800 });
  }
}

/** A PDF with one page for each function. */
export async function typeset(pages: ((page: Typesetter) => unknown)[]): Promise<Buffer> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const fonts: Partial<Record<Face, PDFFont>> = {};
  const fontOf = (face: Face): PDFFont => (fonts[face] ??= document.embedStandardFont(FACES[face]));
  for (const setPage of pages) {
    await setPage(new Typesetter(document.addPage([PAGE.width, PAGE.height]), fontOf));
  }
  return Buffer.from(await document.save());
}
