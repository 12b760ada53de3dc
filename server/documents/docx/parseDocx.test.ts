import { MAX_PAGES, MEGABYTE } from "@twinleaf/core/limits";
import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import { expect, test } from "vitest";
import { MAX_UNPACKED_MEGABYTES, MAX_XML_MEGABYTES } from "./archive";
import { blocksIn, docx, entriesOf, pagesIn } from "./test/wordFiles";
import { p, PROSE } from "./test/wordXml";

const BODY_PART = "word/document.xml";
const PAGE = p("Text", "<w:pageBreakBefore/>");

function withBodyPart(xml: string): Uint8Array {
  return zipSync({ ...entriesOf(""), [BODY_PART]: strToU8(xml) });
}

/** In a zip's directory, an entry's unpacked size stands 22 bytes before its name. */
function withStatedBodySize(bytes: number): Uint8Array {
  const file = Buffer.from(docx(p(PROSE)));
  file.writeUInt32LE(bytes, file.lastIndexOf(BODY_PART) - 22);
  return file;
}

test.each([
  ["a stray byte at its end", Buffer.concat([docx(p("Text")), Buffer.from("\n")])],
  ["a byte-order mark", withBodyPart(`\ufeff<w:document><w:body>${PAGE}</w:body></w:document>`)],
  ["no prefixes", withBodyPart("<document><body><p><r><t>Text</t></r></p></body></document>")],
])("a file with %s reads like a clean one", async (_, file) => {
  expect(await blocksIn(file)).toEqual(await blocksIn(docx(p("Text"))));
});

test("a file of 1,000 pages opens", async () => {
  expect(await pagesIn(docx(PAGE.repeat(MAX_PAGES)))).toHaveLength(MAX_PAGES);
});

test.each([
  ["1,001 pages", "too_many_pages", docx(PAGE.repeat(MAX_PAGES + 1))],
  ["a cut-off download", "cannot_open", docx(p(PROSE)).subarray(0, 300)],
  ["cut-off XML", "cannot_open", withBodyPart(`<w:document><w:body>${PAGE}`)],
  ["a part that unpacks past its stated size", "cannot_open", withStatedBodySize(10)],
  ["a plain zip", "unsupported_type", zipSync({ "notes.txt": strToU8("Text") })],
  ["a spreadsheet", "unsupported_type", withBodyPart("<workbook/>")],
  ["a wrapped web page", "unsupported_type", docx(`<w:altChunk r:id="html"/>`)],
  ["too much XML", "too_large", withStatedBodySize((MAX_XML_MEGABYTES + 1) * MEGABYTE)],
  ["too much in all", "too_large", withStatedBodySize((MAX_UNPACKED_MEGABYTES + 1) * MEGABYTE)],
])("%s is refused as %s", async (_, code, file) => {
  await expect(pagesIn(file)).rejects.toMatchObject({ code });
});

test("a file with any byte changed is read right or refused", async () => {
  const file = zipSync(entriesOf(p(PROSE)), { level: 0 });
  const isNeverMisread = fc.asyncProperty(fc.nat(file.length - 1), async (index) => {
    const outcome = await blocksIn(file.with(index, file[index] ^ 1)).then(
      ([block]) => block.sourceText,
      (refusal) => refusal.code,
    );
    expect([PROSE, "cannot_open", "unsupported_type"]).toContain(outcome);
  });
  await fc.assert(isNeverMisread, { seed: 1, numRuns: 60 });
});
