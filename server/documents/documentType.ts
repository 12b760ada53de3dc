import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { Refusal } from "@twinleaf/core/errors";
import { fileTypeFromFile } from "file-type";
import type { DocumentType } from "./storage";

/** PDF readers accept a header this far in, and some download scripts put stray bytes before it. */
const PDF_HEADER_REACH = 1024;

/** A damaged Word file shows as a plain archive, which the Word reader then turns down. */
const WORD_EXTENSIONS = ["docx", "docm", "dotx", "zip"];

export async function documentTypeOf(path: string): Promise<DocumentType> {
  const { ext = "" } = (await fileTypeFromFile(path)) ?? {};
  if (WORD_EXTENSIONS.includes(ext)) return "docx";
  if (ext === "cfb") {
    throw new Refusal("unsupported_type", "Save this file as a .docx with no password first.");
  }
  const head = await buffer(createReadStream(path, { end: PDF_HEADER_REACH }));
  if (head.includes("%PDF-")) return "pdf";
  if (head.length === 0) throw new Refusal("cannot_open", "The file is empty.");
  throw new Refusal("unsupported_type", "The file is neither a PDF nor a .docx.");
}
