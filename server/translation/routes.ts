import {
  type TranslatedBlock,
  type TranslateReply,
  type TranslateRequest,
  translateRequestSchema,
} from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import { MAX_BODY_BYTES, MAX_PAGE_BLOCKS, MAX_PAGE_CHARACTERS } from "@twinleaf/core/limits";
import { UNITS_A_PAGE } from "@twinleaf/core/units";
import { accountOf } from "../accounts/signIn";
import type { App, Services } from "../services";
import { attemptOf, deadlineOf } from "../usage/attempts";
import { chargeFor } from "../usage/charging";
import { type Attempt, freeReply } from "../usage/ledger";
import { unitsLeft } from "../usage/periods";
import { findParts, keepParts } from "../usage/unfinishedPages";
import { hasTextToTranslate, translatePage } from "./translatePage";

/** Room for a whole page and its translation, which from Chinese is four times as long. */
const MAX_CONTEXT_CHARACTERS = 5 * MAX_PAGE_CHARACTERS;

export function addTranslationRoutes(app: App, services: Services): void {
  const options = { schema: { body: translateRequestSchema }, bodyLimit: MAX_BODY_BYTES };
  app.post("/translate", options, async (request, reply): Promise<TranslateReply> => {
    const page = request.body;
    const attempt = attemptOf(request, page.mode, UNITS_A_PAGE[page.mode]);
    checkPage(page);
    if (!hasTextToTranslate(page)) {
      const blocks = page.blocks.map(({ id, sourceText }) => ({ id, machineText: sourceText }));
      return freeReply({ blocks }, unitsLeft(accountOf(request), services.allowances));
    }
    return chargeFor(services, attempt, deadlineOf(reply, services.settings), async (signal) => {
      const blocks = await resumePage(services, page, attempt, signal);
      return { result: { blocks }, isFree: false };
    });
  });
}

function checkPage({
  mode,
  sourceLang,
  targetLang,
  blocks,
  context,
  image,
}: TranslateRequest): void {
  if (sourceLang === targetLang) {
    throw new Refusal("same_language", "The source and target language are the same.");
  }
  if (mode === "visual" && !image) {
    throw new Refusal("invalid_request", "Visual needs the page's image.");
  }
  if (new Set(blocks.map(({ id }) => id)).size < blocks.length) {
    throw new Refusal("invalid_request", "Two blocks have the same id.");
  }
  if (blocks.length > MAX_PAGE_BLOCKS) {
    throw new Refusal("too_large", `A page may have ${MAX_PAGE_BLOCKS} blocks.`);
  }
  if (blocks.map(({ sourceText }) => sourceText).join("").length > MAX_PAGE_CHARACTERS) {
    throw new Refusal("too_large", `A page may have ${MAX_PAGE_CHARACTERS} characters.`);
  }
  if (context.flatMap(Object.values).join("").length > MAX_CONTEXT_CHARACTERS) {
    throw new Refusal("too_large", `The context may have ${MAX_CONTEXT_CHARACTERS} characters.`);
  }
}

/** Translates what earlier tries left, and keeps what this one finishes if it fails too. */
async function resumePage(
  { database, translationEngines }: Services,
  page: TranslateRequest,
  attempt: Attempt,
  signal: AbortSignal,
): Promise<TranslatedBlock[]> {
  const finished = await findParts(database, attempt);
  const onFinished = (part: TranslatedBlock): void => void finished.push(part);
  try {
    return await translatePage(translationEngines[page.mode], page, {
      signal,
      finished,
      onFinished,
    });
  } catch (error) {
    if (finished.length > 0) await keepParts(database, attempt, finished);
    throw error;
  }
}
