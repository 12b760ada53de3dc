import { breakTextIntoLines, PDFDocument, StandardFonts } from "pdf-lib";

const PAGE = { width: 595, height: 842, margin: 72 };
const SIZE = 11;
const LEADING = 15;

/** A plain book: each page is a list of paragraphs, in Western European letters. */
export async function textPdf(pages: string[][]): Promise<Buffer> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.TimesRoman);
  const widthOf = (text: string): number => font.widthOfTextAtSize(text, SIZE);
  for (const paragraphs of pages) {
    const page = document.addPage([PAGE.width, PAGE.height]);
    page.setFont(font);
    let y = PAGE.height - 100;
    for (const paragraph of paragraphs) {
      const lines = breakTextIntoLines(paragraph, [" "], PAGE.width - 2 * PAGE.margin, widthOf);
      page.drawText(lines.join("\n"), { x: PAGE.margin, y, size: SIZE, lineHeight: LEADING });
      y -= (lines.length + 1) * LEADING;
    }
  }
  return Buffer.from(await document.save());
}
