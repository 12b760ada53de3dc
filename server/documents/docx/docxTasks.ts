import type { Page } from "@twinleaf/core/blocks";
import { withBlockLanguages } from "../../language/blockLanguages";

export { drawPage } from "./drawPage";
export { drawPicture } from "./drawPicture";
export { parseDocx } from "./parseDocx";

export function tagLanguages(pages: Page[]): Page[] {
  return pages.map((page) => ({ ...page, blocks: withBlockLanguages(page.blocks) }));
}
