import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { Refusal } from "@twinleaf/core/errors";
import { allocateStruct, free, pdfium, runtime } from "./pdfium";

/** PDFium keeps all that it has read until the document is closed, so we reopen it past this. */
const MAX_BYTES_HELD = 16 * 1024 * 1024;

const NO_PASSWORD = 0;
const END_MARK_REACH = 1024;

export interface PdfFile {
  pageCount: number;
  withPage<Result>(index: number, use: (page: number) => Result): Result;
}

/** Opens the file for the length of one call. PDFium reads from disk only the parts it needs. */
export function withPdfFile<Result>(path: string, use: (file: PdfFile) => Result): Result {
  const descriptor = openSync(path, "r");
  let bytesHeld = 0;
  const readBlock = runtime.addFunction((_context, position, target, length) => {
    bytesHeld += length;
    return Number(readSync(descriptor, runtime.HEAPU8, target, length, position) === length);
  }, "iiiii");
  const fileAccess = allocateStruct([fstatSync(descriptor).size, readBlock, 0]);
  let document = 0;

  function reopen(): void {
    pdfium.FPDF_CloseDocument(document);
    document = pdfium.FPDF_LoadCustomDocument(fileAccess, NO_PASSWORD);
    bytesHeld = 0;
    if (!document) throw new Refusal("cannot_open", "The PDF is damaged or needs a password.");
  }

  function withPage<PageResult>(index: number, usePage: (page: number) => PageResult): PageResult {
    if (bytesHeld > MAX_BYTES_HELD) reopen();
    const page = pdfium.FPDF_LoadPage(document, index);
    if (!page) throw new Refusal("cannot_open", `Page ${index + 1} of the PDF is damaged.`);
    try {
      return usePage(page);
    } finally {
      pdfium.FPDF_ClosePage(page);
    }
  }

  try {
    reopen();
    if (isCutOff(document, descriptor)) throw new Refusal("cannot_open", "The PDF is cut off.");
    return use({ pageCount: pdfium.FPDF_GetPageCount(document), withPage });
  } catch (error) {
    // After a trap PDFium's memory cannot be trusted with another file. This ends only the thread.
    if (error instanceof WebAssembly.RuntimeError) process.exit(1);
    throw error;
  } finally {
    closeSync(descriptor);
    pdfium.FPDF_CloseDocument(document);
    free(fileAccess);
    runtime.removeFunction(readBlock);
  }
}

/** PDFium pieces together what it can of half a file, and would give its lost pages as blank. */
function isCutOff(document: number, descriptor: number): boolean {
  if (pdfium.FPDF_DocumentHasValidCrossReferenceTable(document)) return false;
  const tail = Buffer.alloc(END_MARK_REACH);
  readSync(descriptor, tail, { position: Math.max(0, fstatSync(descriptor).size - tail.length) });
  return !tail.includes("%%EOF");
}
