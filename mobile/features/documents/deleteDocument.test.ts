import { findDocument } from "@/database/documents";
import { storeEdit } from "@/database/edits";
import { keepInSync } from "@/features/sync/syncWithServer";
import { createPhone } from "@/test/phone";
import { addNote, addTerm, firstBlockOf, importPdf, readPage, REPORT } from "@/test/samples";
import { askToDelete, deleteDocument } from "./deleteDocument";

let phone;
let id;
let stopSyncing;
beforeEach(async () => {
  phone = createPhone();
  id = await importPdf(phone);
  await readPage(phone, id);
  await storeEdit(phone.database, firstBlockOf(id), "改过的");
  await addNote(phone, id, { comment: "One" });
  await addNote(phone, id, { comment: "Two" });
  await addTerm(phone, "bank", "河岸");
  stopSyncing = keepInSync(phone);
  await syncing();
});
afterEach(() => stopSyncing());

const syncing = () => jest.advanceTimersByTimeAsync(1);
const rowsOf = (table) => phone.database.read(`SELECT * FROM ${table}`);
const serverCopies = () => phone.server.state.accounts[0].documents.size;

test("the question says how many notes and edits go with the document", async () => {
  await askToDelete(phone, await findDocument(phone.database, id));
  expect(phone.lastQuestion().message).toContain("2 notes and 1 edit");
});

test.each(["pages", "translations", "edits", "notes"])("its %s are removed", async (table) => {
  await deleteDocument(phone, id);
  expect(await rowsOf(table)).toEqual([]);
});

test("its files are removed", async () => {
  await deleteDocument(phone, id);
  expect(phone.files.stored.size).toBe(0);
});

test("the glossary stays", async () => {
  await deleteDocument(phone, id);
  expect(await rowsOf("glossary")).toHaveLength(1);
});

test("deleted offline, the server's copy goes when the connection returns", async () => {
  phone.link.setUp(false);
  await deleteDocument(phone, id);
  phone.link.setUp(true);
  await syncing();
  expect(serverCopies()).toBe(0);
});

test("an upload that finishes after its document was deleted leaves no copy behind", async () => {
  const { upload } = phone.files;
  phone.files.upload = async (path, ...rest) => {
    await deleteDocument(phone, path.split("/")[1]);
    return upload(path, ...rest);
  };
  const copiesBefore = serverCopies();
  await importPdf(phone, REPORT, "Cancelled");
  await syncing();
  expect(serverCopies()).toBe(copiesBefore);
});
