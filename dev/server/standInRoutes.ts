import {
  entitlementSchema,
  exportRequestSchema,
  glossaryCopySchema,
  ocrRequestSchema,
  translateRequestSchema,
} from "@twinleaf/core/api";
import { isTranslatable } from "@twinleaf/core/blocks";
import { Refusal } from "@twinleaf/core/errors";
import { MAX_PAGES_A_BATCH } from "@twinleaf/core/limits";
import { OCR_UNITS, UNITS_A_PAGE } from "@twinleaf/core/units";
import type { StandInDocument, StandInState } from "./standInState";
import { type Call, charge, currentUsage, entitle, freePeriod } from "./standInUsage";

// Files are their signatures alone: the app stores and shares them, and never looks inside.
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const DOCX = Uint8Array.of(0x50, 0x4b, 0x03, 0x04);

export const PUBLIC_ROUTES: Record<string, (state: StandInState) => unknown> = {
  "GET /health": () => ({ status: "ok" }),
  "GET /capabilities": (state) => state.capabilities,
  "POST /accounts": (state) => {
    const id = nextId();
    state.accounts.push({
      id,
      ...freePeriod(),
      glossary: [],
      documents: new Map(),
      replies: new Map(),
    });
    return { accountId: id };
  },
};

export const ACCOUNT_ROUTES: Record<string, (call: Call) => unknown> = {
  "GET /usage": currentUsage,
  "PUT /entitlement": (call) => entitle(call, bodyOf(call, entitlementSchema)),

  "GET /glossary": ({ account }) => ({ entries: account.glossary }),
  "PUT /glossary": (call) => {
    call.account.glossary = bodyOf(call, glossaryCopySchema).entries;
    return { entries: call.account.glossary };
  },

  "POST /documents": ({ state, account }) => {
    const id = nextId();
    const { type, sourceLang, pages } = state.nextDocument;
    account.documents.set(id, { type, sourceLang, pages });
    return { id, type, pageCount: pages.length, sourceLang };
  },
  "GET /documents/:id/pages": (call) => {
    const from = Number(call.query.get("from"));
    const count = Number(call.query.get("count") ?? MAX_PAGES_A_BATCH);
    if (count > MAX_PAGES_A_BATCH) throw new Refusal("invalid_request", "The batch is too large.");
    return { pages: documentOf(call).pages.slice(from, from + count) };
  },
  "GET /documents/:id/pages/:index/image": (call) => {
    if (!documentOf(call).pages[Number(call.params[1])])
      throw new Refusal("not_found", "No such page.");
    return JPEG;
  },
  "GET /documents/:id/pictures/:ref": (call) => {
    const blocks = documentOf(call).pages.flatMap((page) => page.blocks);
    if (!blocks.some(({ picture }) => picture?.ref === call.params[1])) {
      throw new Refusal("not_found", "No such picture.");
    }
    return JPEG;
  },
  "DELETE /documents/:id": ({ account, params: [id] }) => {
    if (!account.documents.delete(id)) throw new Refusal("not_found", "No such document.");
  },

  "POST /ocr": (call) => {
    checkSender(call, bodyOf(call, ocrRequestSchema));
    const page = call.state.nextRecognizedPage;
    return charge(call, OCR_UNITS, page, page.blocks.length === 0);
  },
  "POST /translate": (call) => {
    const page = bodyOf(call, translateRequestSchema);
    checkSender(call, page);
    if (page.sourceLang === page.targetLang) throw new Refusal("same_language", "Nothing to do.");
    if (page.mode === "visual" && !page.image) throw new Refusal("invalid_request", "No image.");
    if (!call.state.capabilities.modes.includes(page.mode)) {
      throw new Refusal("engine_unavailable", "This mode has no engine.");
    }
    const foreign = page.blocks.filter(
      (block) => isTranslatable(block) && block.lang !== page.targetLang,
    );
    const blocks = page.blocks.map((block) => ({
      id: block.id,
      machineText: foreign.includes(block)
        ? call.state.translateText(block.sourceText, page)
        : block.sourceText,
    }));
    return charge(call, foreign.length > 0 ? UNITS_A_PAGE[page.mode] : 0, { blocks });
  },

  "POST /export": (call) => {
    const { documentId } = bodyOf(call, exportRequestSchema);
    if (documentId) documentOf(call, documentId);
    return DOCX;
  },

  "DELETE /account/data": ({ account }) => {
    account.glossary = [];
    account.documents.clear();
    account.replies.clear();
  },
};

let idCount = 0;

function nextId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

function bodyOf<Body>({ body }: Call, schema: { parse(body: unknown): Body }): Body {
  try {
    return schema.parse(body);
  } catch (error) {
    throw new Refusal("invalid_request", String(error));
  }
}

function checkSender({ account }: Call, { accountId }: { accountId: string }): void {
  if (accountId !== account.id) throw new Refusal("invalid_request", "Another account's body.");
}

function documentOf({ account, params }: Call, id = params[0]): StandInDocument {
  const document = account.documents.get(id);
  if (!document) throw new Refusal("not_found", "No such document.");
  return document;
}
