import { changeDocument, findDocument, removeDocument } from "@/database/documents";
import { storeEdit } from "@/database/edits";
import { findPage } from "@/database/pages";
import { translatedTextOf } from "@/database/translations";
import { createPhone } from "@/test/phone";
import {
  addTerm,
  blocksOf,
  firstBlockOf,
  importPdf,
  importPhoto,
  inChinese,
  readPage,
} from "@/test/samples";

let phone;
beforeEach(() => {
  phone = createPhone();
});

const lastRequest = () => phone.sentTo("/translate").at(-1);

async function shownFirst(documentId) {
  const page = await findPage(phone.database, documentId, 0);
  return translatedTextOf(page.translation, "b0");
}

describe("charging", () => {
  test("however many callers want a page, one request is made", async () => {
    const id = await importPdf(phone);
    await Promise.all([readPage(phone, id), readPage(phone, id, 0, { purpose: "prepare" })]);
    await readPage(phone, id);
    expect(phone.sentTo("/translate")).toHaveLength(1);
  });

  test("a retry after a reply that missed the 30 seconds is not charged again", async () => {
    const id = await importPdf(phone);
    const release = phone.link.holdReplies();
    const firstTry = readPage(phone, id);
    await jest.advanceTimersByTimeAsync(30_000);
    release();
    expect([await firstTry, await readPage(phone, id)]).toEqual(["timeout", null]);
    expect(phone.usedUnits()).toBe(1);
  });

  test("a page that waits for a model is not bought once its document is deleted", async () => {
    const id = await importPdf(phone);
    phone.server.failWith("engine_preparing");
    const waiting = readPage(phone, id);
    await jest.advanceTimersByTimeAsync(500);
    await removeDocument(phone.database, id);
    phone.server.failWith(null);
    await Promise.all([waiting, jest.advanceTimersByTimeAsync(1000)]);
    expect(phone.usedUnits()).toBe(0);
  });

  test("a page with no words is not sent", async () => {
    const id = await importPdf(phone, [["• • •", { role: "formula", sourceText: "sin x" }]]);
    await readPage(phone, id);
    expect(phone.sentTo("/translate")).toEqual([]);
  });
});

describe("what is sent", () => {
  const footnote = { kind: "footnote", sourceText: "A note." };
  const PAGES = [["One.", "Two.", "Three.", footnote], ["Four."]];

  async function importIn(mode) {
    const id = await importPdf(phone, PAGES);
    await changeDocument(phone.database, id, { mode });
    return id;
  }

  test("Advanced gets the last two body blocks of the page before", async () => {
    const id = await importIn("advanced");
    await readPage(phone, id, 0);
    await readPage(phone, id, 1);
    expect(lastRequest().context).toEqual([
      { sourceText: "Two.", translatedText: inChinese("Two.", "advanced") },
      { sourceText: "Three.", translatedText: inChinese("Three.", "advanced") },
    ]);
  });

  test("after a jump, the page before gives its source alone", async () => {
    await readPage(phone, await importIn("advanced"), 1);
    expect(lastRequest().context.map((block) => block.translatedText)).toEqual([null, null]);
  });

  test("Smart gets no context", async () => {
    await readPage(phone, await importIn("smart"), 1);
    expect(lastRequest().context).toEqual([]);
  });

  test("Visual gets the page image", async () => {
    await readPage(phone, await importIn("visual"));
    expect(lastRequest().image).toEqual(expect.any(String));
  });

  test("of the glossary, only the page's terms for its language pair are sent", async () => {
    await addTerm(phone, "bank", "河岸");
    await addTerm(phone, "levee", "堤坝");
    await addTerm(phone, "water", "Wasser", { sourceLang: "en", targetLang: "de" });
    await readPage(phone, await importPdf(phone));
    expect(lastRequest().glossary).toEqual([{ sourceTerm: "bank", targetTerm: "河岸" }]);
  });
});

describe("after a change of mode or language", () => {
  let id;
  beforeEach(async () => {
    id = await importPdf(phone, [["Hello."]]);
    await readPage(phone, id);
  });

  async function translateAgainWith(changes) {
    await changeDocument(phone.database, id, changes);
    await readPage(phone, id, 0, { purpose: "translateAgain" });
  }

  test("a page keeps the translation it has", async () => {
    await changeDocument(phone.database, id, { targetLang: "fr" });
    await readPage(phone, id);
    expect(await shownFirst(id)).toBe(inChinese("Hello."));
  });

  test("switching back shows the earlier translation", async () => {
    await translateAgainWith({ mode: "advanced" });
    await changeDocument(phone.database, id, { mode: "smart" });
    expect(await shownFirst(id)).toBe(inChinese("Hello."));
  });

  test("an edit stands in the new mode too", async () => {
    await storeEdit(phone.database, firstBlockOf(id), "你好。");
    await translateAgainWith({ mode: "advanced" });
    expect(await shownFirst(id)).toBe("你好。");
  });

  test("an edit does not show in another language", async () => {
    await storeEdit(phone.database, firstBlockOf(id), "你好。");
    await translateAgainWith({ targetLang: "fr" });
    expect(await shownFirst(id)).toBe("[smart fr] Hello.");
  });
});

describe("scans and photos", () => {
  test("a photo is recognized and translated for two units", async () => {
    const id = await importPhoto(phone);
    await readPage(phone, id);
    expect(await shownFirst(id)).toBe(inChinese("A sample page."));
    expect(phone.usedUnits()).toBe(2);
  });

  test("recognition gives a photo its source language", async () => {
    const id = await importPhoto(phone);
    await readPage(phone, id);
    expect(await findDocument(phone.database, id)).toMatchObject({ sourceLang: "en" });
  });

  test("nothing is spent unless both steps can be paid for", async () => {
    phone.server.state.capabilities.allowances.free = 1;
    expect(await readPage(phone, await importPhoto(phone))).toBe("quota_exceeded");
    expect(phone.usedUnits()).toBe(0);
  });

  test("nothing is spent where the mode has no engine", async () => {
    phone.server.state.capabilities.modes = [];
    expect(await readPage(phone, await importPhoto(phone))).toBe("engine_unavailable");
    expect(phone.usedUnits()).toBe(0);
  });

  test("after a failed translation, a retry does not recognize again", async () => {
    const id = await importPhoto(phone);
    phone.server.failWith("timeout", ["/translate"]);
    await readPage(phone, id);
    phone.server.failWith(null);
    await readPage(phone, id);
    expect(phone.sentTo("/ocr")).toHaveLength(1);
  });

  test("with the last two units, a recognition whose reply was lost can be finished", async () => {
    phone.server.state.capabilities.allowances.free = 2;
    const id = await importPhoto(phone);
    const release = phone.link.holdReplies();
    await Promise.all([readPage(phone, id), jest.advanceTimersByTimeAsync(30_000)]);
    release();
    expect(await readPage(phone, id)).toBeNull();
  });

  test("a late recognition does not replace the language that the reader chose", async () => {
    const id = await importPhoto(phone);
    const release = phone.link.holdReplies();
    const reading = readPage(phone, id);
    await jest.advanceTimersByTimeAsync(1);
    await changeDocument(phone.database, id, { sourceLang: "de" });
    release();
    await reading;
    expect(lastRequest().sourceLang).toBe("de");
  });

  test("a blank scan is sent only once", async () => {
    phone.server.state.nextRecognizedPage = { blocks: [], sourceLang: null };
    const id = await importPhoto(phone);
    await readPage(phone, id);
    await readPage(phone, id);
    expect(phone.sentTo("/ocr")).toHaveLength(1);
  });

  test("a page whose text layer is garbage can be recognized", async () => {
    phone.server.state.nextRecognizedPage.blocks = blocksOf("The real text.");
    const id = await importPdf(phone, [["Downloaded by the university on 3 March."]]);
    await readPage(phone, id);
    await readPage(phone, id, 0, { purpose: "recognize" });
    expect(await shownFirst(id)).toBe(inChinese("The real text."));
  });

  test("a recognition that finds nothing leaves the page's text alone", async () => {
    phone.server.state.nextRecognizedPage.blocks = [];
    const id = await importPdf(phone, [["Hello."]]);
    await readPage(phone, id);
    await readPage(phone, id, 0, { purpose: "recognize" });
    expect(await shownFirst(id)).toBe(inChinese("Hello."));
  });
});
