import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { Refusal } from "@twinleaf/core/errors";
import { allocateStruct, free, pdfium, runtime } from "./pdfium";

/** PDFium keeps all that it has read until the document is closed, so we reopen it past this. */
const MAX_BYTES_HELD = 16 * 1024 * 1024;

const NO_PASSWORD = 0;

/** Mail servers and scanners pad some files after their end mark. */
const END_MARK_REACH = 1024 * 1024;

export interface PdfFile {
  pageCount: number;
  /** Gives nothing for a page that is too damaged to load. */
  withPage<Result>(index: number, use: (page: number) => Result): Result | undefined;
}

interface LoadedDocument {
  path: string;
  handle: number;
  fileAccess: number;
}

// A worker serves one task at a time. It keeps its last document, whose page tree and fonts the
// next batch would otherwise parse again, but the file itself is open only during a task.
let loaded: LoadedDocument | undefined;
let descriptor = -1;
let bytesHeld = 0;

const readBlock = runtime.addFunction((_context, position, target, length) => {
  bytesHeld += length;
  return Number(readSync(descriptor, runtime.HEAPU8, target, length, position) === length);
}, "iiiii");

/** Opens the file for the length of one call. PDFium reads from disk only the parts it needs. */
export function withPdfFile<Result>(path: string, use: (file: PdfFile) => Result): Result {
  descriptor = openSync(path, "r");
  try {
    return use({
      pageCount: pdfium.FPDF_GetPageCount(documentAt(path)),
      withPage: (index, usePage) => withPage(documentAt(path), index, usePage),
    });
  } catch (error) {
    // After a trap PDFium's memory cannot be trusted with another file. This ends only the thread.
    if (error instanceof WebAssembly.RuntimeError) process.exit(1);
    throw error;
  } finally {
    closeSync(descriptor);
  }
}

function withPage<Result>(
  document: number,
  index: number,
  use: (page: number) => Result,
): Result | undefined {
  const page = pdfium.FPDF_LoadPage(document, index);
  if (!page) return undefined;
  try {
    return use(page);
  } finally {
    pdfium.FPDF_ClosePage(page);
  }
}

function documentAt(path: string): number {
  if (loaded?.path === path && bytesHeld <= MAX_BYTES_HELD) return loaded.handle;
  unload();
  const fileAccess = allocateStruct([fstatSync(descriptor).size, readBlock, 0]);
  const handle = pdfium.FPDF_LoadCustomDocument(fileAccess, NO_PASSWORD);
  loaded = { path, handle, fileAccess };
  bytesHeld = 0;
  if (handle && !isCutOff(handle)) return handle;
  unload();
  throw new Refusal("cannot_open", "The PDF is damaged, cut off, or needs a password.");
}

function unload(): void {
  if (!loaded) return;
  pdfium.FPDF_CloseDocument(loaded.handle);
  free(loaded.fileAccess);
  loaded = undefined;
}

/** PDFium pieces together what it can of half a file, and would give its lost pages as blank. */
function isCutOff(document: number): boolean {
  if (pdfium.FPDF_DocumentHasValidCrossReferenceTable(document)) return false;
  const tail = Buffer.alloc(END_MARK_REACH);
  readSync(descriptor, tail, { position: Math.max(0, fstatSync(descriptor).size - tail.length) });
  return tail.lastIndexOf("%%EOF") <= tail.lastIndexOf(" obj");
}
