import type { Page } from "@twinleaf/core/blocks";
import type { Language } from "@twinleaf/core/languages";

export interface DocumentSummary {
  pageCount: number;
  sourceLang: Language | null;
}

/** Reads one file format. A file at a path never changes, and a bad one gets a `Refusal`. */
export interface DocumentReader {
  summarize(path: string): Promise<DocumentSummary>;
  /** A page comes out the same whichever batch it is in. The batch is cut at the last page. */
  readPages(path: string, from: number, count: number): Promise<Page[]>;
  /** A JPEG of the page. */
  renderPage(path: string, index: number, width: number): Promise<Buffer>;
  /** A JPEG of what a block's `picture.ref` names. */
  renderPicture(path: string, ref: string): Promise<Buffer>;
  close(): Promise<void>;
}
