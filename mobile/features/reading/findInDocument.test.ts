import { createPhone } from "@/test/phone";
import { firstBlockOf, importPdf, readPage } from "@/test/samples";
import { storeEdit } from "@/database/edits";
import { findInDocument } from "./findInDocument";

let phone;
let id;
beforeEach(async () => {
  phone = createPhone();
  phone.server.state.translateText = () => "机器译文";
  id = await importPdf(phone, [["A river."], ["Another river."]]);
  await readPage(phone, id);
});

const pagesWith = async (query) =>
  (await findInDocument(phone.database, id, query)).passages.map(({ pageIndex }) => pageIndex);

test("the source is searched, translated or not", async () => {
  expect(await pagesWith("RIVER")).toEqual([0, 1]);
});

test("the translation is searched", async () => {
  expect(await pagesWith("机器")).toEqual([0]);
});

test("an edit is searched in place of the machine's text", async () => {
  await storeEdit(phone.database, firstBlockOf(id), "我的译文");
  expect([await pagesWith("我的"), await pagesWith("机器")]).toEqual([[0], []]);
});

test("another document is not searched", async () => {
  await importPdf(phone, [["A lake."]], "Other");
  expect(await pagesWith("lake")).toEqual([]);
});

test("a phrase is found across a footnote's anchor", async () => {
  id = await importPdf(phone, [["Damages[^1] were due."]], "Ruling");
  expect(await pagesWith("damages were")).toEqual([0]);
});

test("an anchor itself is not found", async () => {
  id = await importPdf(phone, [["Damages[^1] were due."]], "Ruling");
  expect(await pagesWith("1")).toEqual([]);
});
