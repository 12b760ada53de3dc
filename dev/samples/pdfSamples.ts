import { randomBytes } from "node:crypto";
import { concatTransformationMatrix, drawObject } from "pdf-lib";
import { PAGE, typeset, type Typesetter } from "./pdfTypesetter";

const RIVER_BED = "M0 20 C80 0 110 10 140 60 S230 110 270 70 S330 0 420 15 L420 130 L0 130 Z";

/** A plain book: each page is a list of paragraphs, in Western European letters. */
export function textPdf(pages: string[][]): Promise<Buffer> {
  return typeset(
    pages.map((paragraphs) => (page) => paragraphs.forEach((text) => page.text(text))),
  );
}

/** Three English pages with headings, a list, a footnote, a table and a figure. */
export function reportPdf(): Promise<Buffer> {
  return typeset([setIntroduction, setFindings, setAdvice]);
}

/** Pages that hold one grey image each and no text, a little over `megabytes` in all. */
export function scanPdf(pageCount: number, megabytes: number): Promise<Buffer> {
  const side = Math.ceil(Math.sqrt((megabytes * 1024 * 1024) / pageCount));
  const image = {
    Subtype: "Image",
    Width: side,
    Height: side,
    ColorSpace: "DeviceGray",
    BitsPerComponent: 8,
  };
  function drawNoise({ page }: Typesetter): void {
    const { context } = page.doc;
    const stream = context.register(context.stream(randomBytes(side * side), image));
    page.pushOperators(
      concatTransformationMatrix(PAGE.width, 0, 0, PAGE.height, 0, 0),
      drawObject(page.node.newXObject("Scan", stream)),
    );
  }
  return typeset(Array.from({ length: pageCount }, () => drawNoise));
}

function setIntroduction(page: Typesetter): void {
  page
    .heading("The River and Its Town", 22)
    .heading("Introduction")
    .text(
      "The town stands on the left bank of the river. Every spring the water rises and carries " +
        "away part of the shore. This report describes what changed last year.",
    )
    .text(
      "Volunteers measured the bank at twelve places.¹ They returned each month and wrote down " +
        "the depth of the water. The work had three aims:",
    )
    .text(
      "• Find where the shore is weakest.\n• Count the young trees.\n• Estimate the cost of repairs.",
    )
    .footnote("¹ The places were chosen by the town council.")
    .pageNumber(1);
}

function setFindings(page: Typesetter): void {
  page
    .heading("Findings")
    .text(
      "The bank lost the most ground near the old mill, where no trees grow. Near the bridge, " +
        "the roots of the willows held the soil together.",
    )
    .text("Table 1. Ground lost in one year", { face: "italic" })
    .table([
      ["Place", "Metres lost", "Trees"],
      ["Old mill", "2.4", "0"],
      ["Stone bridge", "0.3", "46"],
    ])
    .text("The difference between the two places was greatest after the storms of March.")
    .pageNumber(2);
}

function setAdvice(page: Typesetter): void {
  page
    .heading("What to Do Next")
    .text("A gentle slope slows the water. The drawing shows the shape that we recommend.")
    .figure(RIVER_BED, 130)
    .text("Figure 1. The river bed after the repairs", { face: "italic" })
    .text("The council should plant willows along the bank before the next winter.")
    .pageNumber(3);
}
