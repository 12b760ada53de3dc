import { createPhone } from "@/test/phone";
import { addNote, importPdf } from "@/test/samples";
import { listNotes } from "./notes";

async function isFound(query, comment) {
  const phone = createPhone();
  await addNote(phone, await importPdf(phone), { comment });
  return (await listNotes(phone.database, { documentId: null, query })).length > 0;
}

test.each([
  ["a two-character Chinese word", "河岸", "她走到河岸边"],
  ["Cyrillic in another letter case", "БЕРЕГ", "на берегу"],
  ["an accented capital", "école", "École normale"],
  ["either apostrophe", "l'eau", "l’eau"],
  ["brackets and wildcards", "[1]*?", "see [1]*? here"],
])("a search finds %s", async (_, query, comment) => {
  expect(await isFound(query, comment)).toBe(true);
});

test.each(["*", "?", "%", "_", "[a-z]"])("%s in a search is no wildcard", async (query) => {
  expect(await isFound(query, "plain words")).toBe(false);
});
