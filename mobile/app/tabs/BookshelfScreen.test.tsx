import { screen } from "@testing-library/react-native";
import { holdText, killAndReopen, meanwhile, openApp, pass, tap, tapText, type } from "@/test/app";
import { createPhone } from "@/test/phone";
import { importPdf, pickedFile, REPORT, serverFinds } from "@/test/samples";

let phone;
beforeEach(() => {
  phone = createPhone();
  serverFinds(phone, REPORT);
  phone.pickers.pickDocuments.mockResolvedValue([pickedFile("Report.pdf")]);
});

const READY = "4 pages · 0% · Not opened";

async function importFromFiles() {
  await openApp(phone);
  await tap("Import");
  await tapText("Files");
}

async function openShelfOf(...titles) {
  for (const title of titles) {
    await importPdf(phone, REPORT, title);
    await pass(10);
  }
  await openApp(phone);
}

const chapters = () => screen.getAllByText(/^Chapter/).map((title) => title.props.children);

test("an imported file is listed with its pages and progress", async () => {
  await importFromFiles();
  expect(screen.getByText(READY)).toBeOnTheScreen();
});

test("a refused file shows the reason", async () => {
  phone.server.failWith("too_many_pages", ["/documents"]);
  await importFromFiles();
  expect(screen.getByText(/up to 1,000 pages/)).toBeOnTheScreen();
});

test("Retry imports a file that failed", async () => {
  phone.server.failWith("server_error", ["/documents"]);
  await importFromFiles();
  phone.server.failWith(null);
  await tap("Retry");
  expect(screen.getByText(READY)).toBeOnTheScreen();
});

test("an import made offline waits, and runs when the connection returns", async () => {
  phone.link.setUp(false);
  await importFromFiles();
  expect(screen.getByText("Waiting for a connection")).toBeOnTheScreen();
  await meanwhile(() => phone.link.setUp(true));
  expect(screen.getByText(READY)).toBeOnTheScreen();
});

test("a queued import resumes after the app is killed", async () => {
  phone.link.setUp(false);
  await importFromFiles();
  await killAndReopen(phone);
  await meanwhile(() => phone.link.setUp(true));
  expect(screen.getByText(READY)).toBeOnTheScreen();
});

test("a waiting import can be cancelled", async () => {
  phone.link.setUp(false);
  await importFromFiles();
  await tap("Cancel importing Report");
  expect(screen.getByText("Your bookshelf is empty")).toBeOnTheScreen();
});

test("a file opened from another app arrives on the shelf", async () => {
  await openApp(phone);
  await tapText("Settings");
  const [openFile] = phone.pickers.onFileOpened.mock.lastCall;
  await meanwhile(() => openFile(async () => [pickedFile("From mail.pdf")]));
  expect(screen.getByText("From mail")).toBeOnTheScreen();
});

test("the newest document comes first", async () => {
  await openShelfOf("Chapter 2", "Chapter 1", "Chapter 10");
  expect(chapters()).toEqual(["Chapter 10", "Chapter 1", "Chapter 2"]);
});

test("sorting by title orders numbers by their value", async () => {
  await openShelfOf("Chapter 2", "Chapter 1", "Chapter 10");
  await tap("Title");
  expect(chapters()).toEqual(["Chapter 1", "Chapter 2", "Chapter 10"]);
});

test("searching narrows the shelf", async () => {
  await openShelfOf("Chapter one", "Chapter two");
  await type("Search documents", "TWO");
  expect(chapters()).toEqual(["Chapter two"]);
});

test("the grid shows each document's progress", async () => {
  await openShelfOf("Chapter one");
  await tap("Show as grid");
  expect(screen.getByText("0% · Not opened")).toBeOnTheScreen();
});

test("a document stays when its deletion is not confirmed", async () => {
  await openShelfOf("Chapter one");
  await holdText("Chapter one");
  await tap("Delete");
  expect(chapters()).toEqual(["Chapter one"]);
});
