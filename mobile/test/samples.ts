import { listDocuments } from "@/database/documents";
import { storeTerms } from "@/database/glossary";
import { storeNote } from "@/database/notes";
import { addFile, addPhotos } from "@/features/importing/addToShelf";
import { runImport } from "@/features/importing/runImport";
import { startNote } from "@/features/notes/manageNotes";
import { translatePage } from "@/features/translating/translatePage";
import { changeSettings } from "@/stores/settingsStore";

export const ENGLISH_TO_CHINESE = { sourceLang: "en", targetLang: "zh-Hans" };

export const REPORT = [
  ["She walked to the bank. The water was high.", "Nobody came."],
  ["The second page."],
  ["The third page."],
  ["The fourth page."],
];

/** What the stand-in server makes of a text. */
export const inChinese = (text, mode = "smart") => `[${mode} zh-Hans] ${text}`;

export const pickedFile = (name, size = 1000) => ({ uri: `file:///picked/${name}`, name, size });

/** A block is given as its text, or as those of its fields that matter. */
export function blocksOf(...blocks) {
  return blocks.map((block, order) => ({
    id: `b${order}`,
    kind: "paragraph",
    order,
    ...(typeof block === "string" ? { sourceText: block } : block),
  }));
}

/** Has the server find these pages in the next uploads. A page with no blocks is a scan. */
export function serverFinds(phone, pages) {
  phone.server.state.nextDocument.pages = pages.map((blocks, index) => ({
    index,
    isScanned: blocks.length === 0,
    blocks: blocksOf(...blocks),
  }));
}

/** Imports a PDF to be read in Chinese, and gives its id. */
export async function importPdf(phone, pages = REPORT, title = "Report") {
  changeSettings({ targetLang: "zh-Hans" });
  serverFinds(phone, pages);
  await addFile(phone, pickedFile(`${title}.pdf`));
  const [{ id }] = await listDocuments(phone.database, "recent", title);
  await runImport(phone, id);
  return id;
}

export async function importPhoto(phone) {
  changeSettings({ targetLang: "zh-Hans" });
  await addPhotos(phone, ["file:///picked/page.jpg"]);
  const [{ id }] = await listDocuments(phone.database);
  return id;
}

export function readPage(phone, documentId, pageIndex = 0, order = {}) {
  return translatePage(phone, { documentId, pageIndex, purpose: "read", ...order });
}

export function addTerm(phone, sourceTerm, targetTerm, pair = ENGLISH_TO_CHINESE) {
  return storeTerms(phone.database, [
    { id: sourceTerm, sourceTerm, targetTerm, note: "", ...pair },
  ]);
}

export function addNote(phone, documentId, fields) {
  const excerpts = { blockId: "b0", sourceExcerpt: "", translationExcerpt: "" };
  return storeNote(phone.database, { ...startNote(documentId, 0, excerpts), ...fields });
}

export const firstBlockOf = (documentId) => ({
  pageId: `${documentId}:0`,
  targetLang: "zh-Hans",
  blockId: "b0",
});
