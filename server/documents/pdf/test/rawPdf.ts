// The parts of PDF that pdf-lib has no calls for.
import { createHash } from "node:crypto";
import { PDFDocument, PDFHexString, PDFName, type PDFPage, PDFString } from "pdf-lib";

export const utf16 = (text: string) => Buffer.from(text, "utf16le").swap16().toString("hex");

/** Adds a content stream, in which the font is `/F`. */
export function drawRaw(page: PDFPage, font: object, operators: string) {
  const { context } = page.doc;
  page.node.setFontDictionary(
    PDFName.of("F"),
    context.register(context.obj({ Type: "Font", ...font })),
  );
  page.node.addContentStream(context.register(context.stream(operators)));
}

/** A Japanese font that the file names and does not embed. Its text is given in UTF-16. */
export function japaneseFont(direction: "H" | "V") {
  const BaseFont = "HeiseiMin-W3";
  const CIDSystemInfo = {
    Registry: PDFString.of("Adobe"),
    Ordering: PDFString.of("Japan1"),
    Supplement: 2,
  };
  const FontDescriptor = {
    FontName: BaseFont,
    Flags: 6,
    FontBBox: [0, -120, 1000, 880],
    Ascent: 880,
    Descent: -120,
  };
  return {
    Subtype: "Type0",
    BaseFont,
    Encoding: `UniJIS-UCS2-${direction}`,
    DescendantFonts: [
      { Type: "Font", Subtype: "CIDFontType0", BaseFont, CIDSystemInfo, FontDescriptor },
    ],
  };
}

/** A nameless Type 3 font whose letters are boxes, `unit` text units to each of its own. */
export function boxFont(page: PDFPage, unit: number) {
  const { context } = page.doc;
  const letters = [..."abcdefghijklmnopqrstuvwxyz"];
  const box = context.register(context.stream("50 0 0 0 45 60 d1 0 0 45 60 re f"));
  return {
    Subtype: "Type3",
    FontMatrix: [unit, 0, 0, unit, 0, 0],
    FontBBox: [0, 0, 45, 60],
    FirstChar: 97,
    LastChar: 122,
    Widths: letters.map(() => 50),
    Encoding: { Differences: [97, ...letters] },
    CharProcs: Object.fromEntries(letters.map((letter) => [letter, box])),
  };
}

const PADDING = Buffer.from(
  "28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a",
  "hex",
);
const NOTHING_ALLOWED = -64;

/** A blank page under PDF's 40-bit encryption. An empty user password leaves only the owner's. */
export async function lockedPdf(userPassword: string) {
  const pad = (password: string) => Buffer.concat([Buffer.from(password), PADDING], 32);
  const keyOf = (...parts: Uint8Array[]) =>
    createHash("md5").update(Buffer.concat(parts)).digest().subarray(0, 5);
  const hex = (bytes: Uint8Array) => PDFHexString.of(Buffer.from(bytes).toString("hex"));
  const id = Buffer.alloc(16, 1);
  const owner = rc4(keyOf(pad("owner")), pad(userPassword));
  const key = keyOf(
    pad(userPassword),
    owner,
    Buffer.from(Int32Array.of(NOTHING_ALLOWED).buffer),
    id,
  );

  const document = await PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  document.addPage();
  context.trailerInfo.ID = context.obj([hex(id), hex(id)]);
  context.trailerInfo.Encrypt = context.obj({
    Filter: "Standard",
    V: 1,
    R: 2,
    P: NOTHING_ALLOWED,
    O: hex(owner),
    U: hex(rc4(key, PADDING)),
  });
  return document.save({ useObjectStreams: false });
}

/** Node's OpenSSL no longer offers it. */
function rc4(key: Uint8Array, data: Uint8Array) {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swap = (a: number, b: number) => ([state[a], state[b]] = [state[b], state[a]]);
  for (let i = 0, j = 0; i < 256; i++) swap(i, (j = (j + state[i] + key[i % key.length]) % 256));
  let j = 0;
  return data.map((byte, index) => {
    const i = (index + 1) % 256;
    swap(i, (j = (j + state[i]) % 256));
    return byte ^ state[(state[i] + state[j]) % 256];
  });
}

/** The file with the objects of some of its pages lost. */
export async function withPagesLost(file: Uint8Array, indexes: number[]) {
  const document = await PDFDocument.load(file);
  for (const index of indexes) document.context.delete(document.getPage(index).ref);
  return document.save();
}
