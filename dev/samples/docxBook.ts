import { Document, FootnoteReferenceRun, HeadingLevel, Packer, Paragraph, TextRun } from "docx";

const WORDS = (
  "the river and its banks were measured in every season of that year by people from three " +
  "villages who wrote down what they saw with great care for those living further downstream"
).split(" ");

const PARAGRAPHS_A_PAGE = 6;
const SENTENCES_A_PARAGRAPH = 5;
const WORDS_A_SENTENCE = 13;

const CLAUSES = {
  reference: "clauses",
  levels: [{ level: 0, format: "decimal" as const, text: "%1." }],
};

/** Full pages of made-up English, each with a heading, a footnote and two numbered clauses. */
export function bookDocx(pageCount: number): Promise<Buffer> {
  const sentence = createSentences();
  const children = Array.from({ length: pageCount }, (_, index) => page(index + 1, sentence));
  return Packer.toBuffer(new Document({ sections: [{ children: children.flat() }] }));
}

function page(number: number, sentence: () => string): Paragraph[] {
  // Word saves an edited paragraph as many runs, each with its formatting.
  const run = (): TextRun => new TextRun({ text: `${sentence()} `, font: "Calibri", size: 22 });
  const paragraph = (): Paragraph =>
    new Paragraph({ children: Array.from({ length: SENTENCES_A_PARAGRAPH }, run) });
  const footnote = new FootnoteReferenceRun({ children: [new Paragraph(sentence())] });
  const numbering = { reference: CLAUSES, level: 0 };

  return [
    new Paragraph({
      text: `Survey ${number}`,
      heading: HeadingLevel.HEADING_1,
      pageBreakBefore: true,
    }),
    ...Array.from({ length: PARAGRAPHS_A_PAGE }, paragraph),
    new Paragraph({ children: [run()], numbering }),
    new Paragraph({ children: [run(), footnote], numbering }),
  ];
}

/** The same sentences on every run, from Lehmer's random numbers. */
function createSentences(): () => string {
  let seed = 1;
  const word = (): string => WORDS[(seed = (seed * 48_271) % 2_147_483_647) % WORDS.length];
  return () => `The ${Array.from({ length: WORDS_A_SENTENCE }, word).join(" ")}.`;
}
