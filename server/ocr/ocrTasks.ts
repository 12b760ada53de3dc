// What recognition runs in a worker thread.
import type { Block } from "@twinleaf/core/blocks";
import { layOutPage } from "../documents/layout/layOutPage";
import { withBlockLanguages } from "../language/blockLanguages";
import { type ScannedPage, toPrintedPage } from "./printed/toPrintedPage";

export { levelPage, turnOver } from "./pixels/levelPage";

export function layOutScan(page: ScannedPage): Block[] {
  return page.lines.length === 0 ? [] : withBlockLanguages(layOutPage(toPrintedPage(page)));
}
