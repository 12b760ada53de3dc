import { screen } from "@testing-library/react-native";
import { storeEdit } from "@/database/edits";
import { button, meanwhile, openTranslatedPage, tap, tapText, type } from "@/test/app";
import { firstBlockOf } from "@/test/samples";

let phone;
let documentId;
beforeEach(async () => {
  ({ phone, documentId } = await openTranslatedPage());
  await tap("More");
  await tapText("Export to Word");
});

test("it says beforehand how many pages in the range are not translated", async () => {
  await type("To page", "3");
  expect(screen.getByText(/^2 pages in this range are not translated/)).toBeOnTheScreen();
});

test("the file goes to the share sheet, named for its content and pages", async () => {
  await tapText("Translation");
  await type("To page", "2");
  await tap("Export");
  expect(phone.sharing.share.mock.lastCall[0]).toMatchObject({
    name: "Report - Translation (1-2)",
    type: "docx",
  });
});

test("only the pages in the range are sent", async () => {
  await type("From page", "4");
  await tap("Export");
  expect(phone.sentTo("/export")[0].blocks).toMatchObject([{ sourceText: "The fourth page." }]);
});

test("saved edits are exported", async () => {
  await meanwhile(() => storeEdit(phone.database, firstBlockOf(documentId), "她走到河岸。"));
  await tap("Export");
  expect(phone.sentTo("/export")[0].blocks[0].translatedText).toBe("她走到河岸。");
});

test("a page that the document does not have is refused", async () => {
  await type("To page", "5");
  expect(screen.getByText("Enter a page from 1 to 4.")).toBeOnTheScreen();
});

test("a range that runs backwards cannot be exported", async () => {
  await type("From page", "3");
  await type("To page", "2");
  expect(button("Export")).toBeDisabled();
});

test("offline, it says that it needs a connection", async () => {
  await meanwhile(() => phone.link.setUp(false));
  expect(screen.getByText("Exporting needs a connection.")).toBeOnTheScreen();
});

test("a refusal shows its reason", async () => {
  phone.server.failWith("rate_limited", ["/export"]);
  await tap("Export");
  expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();
});
