import { findDocument, listDocuments } from "@/database/documents";
import { Failure } from "@/services/failures";
import { createPhone } from "@/test/phone";
import { importPdf, pickedFile } from "@/test/samples";
import { importDocuments, importPhotos } from "./chooseImports";
import { retryImport } from "./runImport";

const MEGABYTE = 1024 * 1024;
const BOOK = Array.from({ length: 120 }, (_, index) => [`Page ${index}.`]);

let phone;
beforeEach(() => {
  phone = createPhone();
});

const pick = (...files) => importDocuments(phone, async () => files);
const titles = async () => (await listDocuments(phone.database)).map(({ title }) => title);

function failSecondBatch() {
  const { getPages } = phone.backend;
  jest
    .spyOn(phone.backend, "getPages")
    .mockImplementationOnce(getPages)
    .mockRejectedValueOnce(new Failure("timeout"));
}

test("every page of a long document is stored", async () => {
  const id = await importPdf(phone, BOOK);
  expect(await findDocument(phone.database, id)).toMatchObject({
    status: "ready",
    storedPageCount: 120,
  });
});

test("the first pages are on the phone before the rest", async () => {
  failSecondBatch();
  const id = await importPdf(phone, BOOK);
  expect(await findDocument(phone.database, id)).toMatchObject({ storedPageCount: 3 });
});

test("an import that stopped carries on without uploading again", async () => {
  failSecondBatch();
  const id = await importPdf(phone, BOOK);
  await retryImport(phone, id);
  expect(await findDocument(phone.database, id)).toMatchObject({ storedPageCount: 120 });
  expect(phone.sentTo("/documents")).toHaveLength(1);
});

test("an upload that breaks while the server is up fails instead of queueing", async () => {
  phone.files.upload = () => Promise.reject(new Error("Connection reset"));
  const id = await importPdf(phone);
  expect(await findDocument(phone.database, id)).toMatchObject({ failure: "upload_interrupted" });
});

test("a file that comes with no name takes its first heading as its title", async () => {
  await importPdf(phone, [["A letterhead.", { kind: "heading", sourceText: "Floods[^1]" }]], "");
  expect(await titles()).toEqual(["Floods"]);
});

test("a 199 MB file is taken", async () => {
  await pick(pickedFile("Atlas.pdf", 199 * MEGABYTE));
  expect(await titles()).toEqual(["Atlas"]);
});

test("a 201 MB file is refused with the limit named", async () => {
  await pick(pickedFile("Atlas.pdf", 201 * MEGABYTE));
  expect(phone.lastQuestion().message).toContain("200 MB");
});

test("a .doc is refused with advice to save it as .docx", async () => {
  await pick(pickedFile("Minutes.DOC"));
  expect(phone.lastQuestion().message).toContain("as .docx");
});

test("a refused file does not stop the others picked with it", async () => {
  await pick(pickedFile("Minutes.doc"), pickedFile("Report.docx"));
  expect(await titles()).toEqual(["Report"]);
});

test("a file that is already on the shelf is not imported again unasked", async () => {
  await pick(pickedFile("Report.pdf"), pickedFile("Report.pdf"));
  expect(await titles()).toEqual(["Report"]);
});

test("a second copy of a file can be asked for", async () => {
  phone.willAnswer("Import again");
  await pick(pickedFile("Report.pdf"), pickedFile("Report.pdf"));
  expect(await titles()).toEqual(["Report", "Report"]);
});

test("photos become the pages of one document, in the order picked", async () => {
  const photos = ["file:///b.jpg", "file:///a.heic"];
  phone.pickers.pickPhotos.mockResolvedValue(photos);
  await importPhotos(phone);
  const [{ id }] = await listDocuments(phone.database);
  const pages = [0, 1].map((index) =>
    String(phone.files.stored.get(`documents/${id}/photo-${index}`)),
  );
  expect(pages).toEqual(photos);
});

test("a denied permission offers the system's settings", async () => {
  phone.pickers.pickPhotos.mockRejectedValue(new Failure("permission_denied"));
  phone.willAnswer("Open Settings");
  await importPhotos(phone);
  expect(phone.system.openAppSettings).toHaveBeenCalled();
});
