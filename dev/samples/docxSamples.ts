import {
  Document,
  FootnoteReferenceRun,
  HeadingLevel,
  ImageRun,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from "docx";
import sharp from "sharp";

const COSTS = [
  ["Work", "Length in metres", "Cost in USD"],
  ["Willow planting", "240", "1,500"],
  ["Stone wall", "85", "12,750"],
];

const STEPS = [
  "Close the footpath before the autumn rains.",
  "Plant willows along the northern bank.",
  "Measure the water level every week.",
];

/** Two pages: headings, paragraphs, two footnotes and a list; then a table and a picture. */
export async function reportDocx(): Promise<Buffer> {
  const steps = {
    reference: "steps",
    levels: [{ level: 0, format: "decimal" as const, text: "%1." }],
  };
  const children = [
    new Paragraph({ heading: HeadingLevel.TITLE, text: "The River Report" }),
    new Paragraph({ heading: HeadingLevel.HEADING_1, text: "What the flood left" }),
    withFootnote(
      "The spring flood washed away part of the bank below the old mill.",
      "The water rose two metres in a single night.",
    ),
    withFootnote(
      "Nobody was hurt, but three farms lost their road to the village.",
      "The road was opened again in June.",
    ),
    new Paragraph({ heading: HeadingLevel.HEADING_2, text: "What we recommend" }),
    ...STEPS.map((text) => new Paragraph({ text, numbering: { reference: steps, level: 0 } })),
    new Paragraph({ heading: HeadingLevel.HEADING_1, text: "Costs", pageBreakBefore: true }),
    new Paragraph("Planting trees costs far less than building a wall."),
    new Table({ rows: COSTS.map(tableRow), columnWidths: [3000, 3000, 3000] }),
    new Paragraph({ children: [await barChart()] }),
    new Paragraph({ style: "Caption", text: "Figure 1. The water level from March to June." }),
  ];
  return Packer.toBuffer(new Document({ sections: [{ children }] }));
}

function withFootnote(text: string, note: string): Paragraph {
  const reference = new FootnoteReferenceRun({ children: [new Paragraph(note)] });
  return new Paragraph({ children: [new TextRun(text), reference] });
}

function tableRow(texts: string[]): TableRow {
  const cells = texts.map((text) => new TableCell({ children: [new Paragraph(text)] }));
  return new TableRow({ children: cells });
}

async function barChart(): Promise<ImageRun> {
  const bars = [120, 340, 220, 90].map(
    (height, index) =>
      `<rect x="${60 + index * 180}" y="${380 - height}" width="140" height="${height}"/>`,
  );
  const svg = `<svg width="800" height="400" fill="#0A7569">${bars.join("")}</svg>`;
  const data = await sharp(Buffer.from(svg)).png().toBuffer();
  return new ImageRun({ type: "png", data, transformation: { width: 400, height: 200 } });
}
