import { fireEvent, screen } from "@testing-library/react-native";
import { meanwhile, openApp, tap, tapText, type } from "@/test/app";
import { createPhone } from "@/test/phone";
import { addTerm, pickedFile } from "@/test/samples";

let phone;
beforeEach(async () => {
  phone = createPhone();
  await addTerm(phone, "bank", "河岸");
  await openApp(phone);
  await tapText("Glossary");
});

const serverTerms = () => phone.server.state.accounts[0].glossary.map((term) => term.sourceTerm);

async function enterTerm(sourceTerm, targetTerm) {
  await tap("Add term");
  await type("Source term", sourceTerm);
  await type("Target term", targetTerm);
  await tap("Save");
}

async function pickCsv(text) {
  phone.pickers.pickSpreadsheet.mockResolvedValue([pickedFile("terms.csv")]);
  phone.files.readPicked.mockResolvedValue(Buffer.from(text));
  await tap("More");
  await tapText("Import CSV");
}

test("an added term is listed", async () => {
  await enterTerm("levee", "堤坝");
  expect(screen.getByText("堤坝")).toBeOnTheScreen();
});

test.each([
  ["blank", "  "],
  ["101 characters long", "x".repeat(101)],
])("a term that is %s is refused", async (_, sourceTerm) => {
  await enterTerm(sourceTerm, "堤坝");
  expect(screen.getByText("Enter 1 to 100 characters.")).toBeOnTheScreen();
});

test("a duplicate in another letter case is caught", async () => {
  await enterTerm("BANK", "银行");
  expect(screen.getByText(/already in your glossary/)).toBeOnTheScreen();
});

test("a term needs two different languages", async () => {
  await tapText("bank");
  await tapText("Source language");
  await tapText("Simplified Chinese");
  await tap("Save");
  expect(screen.getByText("Choose two different languages.")).toBeOnTheScreen();
});

test("a term can be changed", async () => {
  await tapText("bank");
  await type("Target term", "银行");
  await tap("Save");
  expect(screen.getByText("银行")).toBeOnTheScreen();
});

test("deleting the last term shows the empty state", async () => {
  await tapText("bank");
  await tap("Delete term");
  expect(screen.getByText("No terms yet")).toBeOnTheScreen();
});

test("searching finds a term by its translation", async () => {
  await enterTerm("levee", "堤坝");
  await type("Search terms", "河");
  expect(screen.getAllByText(/^(bank|levee)$/)).toEqual([screen.getByText("bank")]);
});

test("a language pair's chip shows its terms alone", async () => {
  await meanwhile(() => addTerm(phone, "Ufer", "shore", { sourceLang: "de", targetLang: "en" }));
  const [chip] = screen.getAllByText("German → English");
  fireEvent.press(chip);
  expect(screen.getAllByText(/^(bank|Ufer)$/)).toEqual([screen.getByText("Ufer")]);
});

test("a term added offline is copied to the server when the connection returns", async () => {
  await meanwhile(() => phone.link.setUp(false));
  await enterTerm("levee", "堤坝");
  await meanwhile(() => phone.link.setUp(true));
  expect(serverTerms()).toEqual(["bank", "levee"]);
});

test("an import shows what it would add and change, and does neither yet", async () => {
  await pickCsv("bank,银行\nlevee,堤坝\n");
  expect(screen.getByText("1 new · 1 changed · 0 unchanged")).toBeOnTheScreen();
  await tap("Back");
  expect(screen.getByText("河岸")).toBeOnTheScreen();
});

test("a confirmed import adds and changes the terms", async () => {
  await pickCsv("bank,银行\nlevee,堤坝\n");
  await tap("Import 2 terms");
  expect(screen.getAllByText(/河岸|银行|堤坝/).map(({ props }) => props.children)).toEqual([
    "银行",
    "堤坝",
  ]);
});

test("a file that cannot be imported names the cause and the row", async () => {
  await pickCsv("bank,银行\nlevee,\n");
  expect(screen.getByText(/Row 2 lacks its term or its translation/)).toBeOnTheScreen();
});

test("the glossary is shared as CSV", async () => {
  await tap("More");
  await tapText("Export as CSV");
  expect(phone.sharing.share.mock.lastCall[0].content).toContain('"bank","河岸"');
});
