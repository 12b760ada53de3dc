// What a PDF worker can be asked to do. Each task opens its file and closes it again.
import type { Page } from "@twinleaf/core/blocks";
import { Refusal } from "@twinleaf/core/errors";
import { MAX_PAGES } from "@twinleaf/core/limits";
import { range } from "../../collections";
import { withBlockLanguages } from "../../language/blockLanguages";
import type { HouseStyle } from "../layout/houseStyle";
import { layOutPages, studyPages } from "../layout/layOutPage";
import { toBlocks } from "../layout/toBlocks";
import { parseCrop, pictureOf } from "./crops";
import { withPdfFile } from "./pdfFile";
import { EMPTY_PAGE, readPrintedPage } from "./readPrintedPage";
import { type Bitmap, drawCrop, drawPage } from "./rendering";
import { supplySystemFonts } from "./systemFonts";

supplySystemFonts();

/** Four pages in a row show both the left and the right running header twice. */
const SAMPLE_RUN_LENGTH = 4;
const SAMPLE_RUN_STARTS = [0, 1 / 3, 2 / 3];

export interface Survey {
  pageCount: number;
  style: HouseStyle;
  /** The sample's running text, to tell the language by. */
  prose: string;
}

export interface PageRequest {
  path: string;
  from: number;
  /** The first page that is not wanted. */
  to: number;
  style: HouseStyle;
}

/** Studies a fixed sample of pages, so that what it finds does not depend on the batch. */
export function survey(path: string): Survey {
  return withPdfFile(path, ({ pageCount, withPage }) => {
    if (pageCount > MAX_PAGES) {
      throw new Refusal(
        "too_many_pages",
        `The PDF has ${pageCount} pages; the limit is ${MAX_PAGES}.`,
      );
    }
    const indexes = SAMPLE_RUN_STARTS.map((share) => Math.floor(share * pageCount)).flatMap(
      (start) => range(start, Math.min(start + SAMPLE_RUN_LENGTH, pageCount)),
    );
    const sample = [...new Set(indexes)].flatMap((index) => withPage(index, readPrintedPage) ?? []);
    if (sample.length === 0) throw new Refusal("cannot_open", "The PDF has no readable pages.");
    return { pageCount, ...studyPages(sample) };
  });
}

export function readPages({ path, from, to, style }: PageRequest): Page[] {
  return withPdfFile(path, ({ pageCount, withPage }) => {
    // One page more on each side, for the sentences that cross into and out of the batch.
    const first = Math.max(0, from - 1);
    const printed = range(first, Math.min(to + 1, pageCount)).map(
      (index) => withPage(index, readPrintedPage) ?? EMPTY_PAGE,
    );
    const passages = layOutPages(printed, style);
    return range(from, to).map((index) => {
      const page = printed[index - first];
      const blocks = toBlocks(passages[index - first], (box) => pictureOf(page, index, box));
      return { index, isScanned: page.isScanned, blocks: withBlockLanguages(blocks) };
    });
  });
}

export function renderPage(request: { path: string; index: number; width: number }): Bitmap {
  return render(request.path, request.index, (page) => drawPage(page, request.width));
}

export function renderPicture({ path, ref }: { path: string; ref: string }): Bitmap {
  const crop = parseCrop(ref);
  return render(path, crop.pageIndex, (page) => drawCrop(page, crop));
}

function render(path: string, index: number, draw: (page: number) => Bitmap): Bitmap {
  return withPdfFile(path, ({ pageCount, withPage }) => {
    if (index < 0 || index >= pageCount) throw new Refusal("not_found", "There is no such page.");
    const bitmap = withPage(index, draw);
    if (!bitmap) throw new Refusal("cannot_open", `Page ${index + 1} of the PDF is damaged.`);
    return bitmap;
  });
}
