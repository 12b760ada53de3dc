import { fireEvent, screen } from "@testing-library/react-native";
import { openApp, pass, tap, tapText, type } from "@/test/app";
import { createPhone } from "@/test/phone";
import { addNote, importPdf, REPORT } from "@/test/samples";

let phone;
beforeEach(async () => {
  phone = createPhone();
  await addNote(phone, await importPdf(phone, REPORT, "Floods"), {
    sourceExcerpt: "Note on rivers",
    pageIndex: 2,
  });
  await addNote(phone, await importPdf(phone, REPORT, "Fires"), { sourceExcerpt: "Note on smoke" });
  phone.link.setUp(false);
  await openApp(phone);
  await tapText("Notes");
});

const listed = () => screen.queryAllByText(/^Note on/);

async function swipeAway(text) {
  fireEvent(screen.getByText(text), "swipeableWillOpen");
  await pass();
}

test("notes are listed across documents", () => {
  expect(listed()).toHaveLength(2);
});

test("a document's chip shows its notes alone", async () => {
  await tap("Fires");
  expect(listed()).toEqual([screen.getByText("Note on smoke")]);
});

test("searching shows the notes that hold the words", async () => {
  await type("Search notes", "RIVER");
  expect(listed()).toEqual([screen.getByText("Note on rivers")]);
});

test("a tap opens the Reader on the note's page", async () => {
  await tapText("Note on rivers");
  expect(screen.getByText("The third page.")).toBeOnTheScreen();
});

test("a look at a note's page does not move the reading place", async () => {
  await tapText("Note on rivers");
  await tap("Back");
  await tapText("Bookshelf");
  await tapText("Floods");
  expect(screen.getByText("1 / 4")).toBeOnTheScreen();
});

test("an edited note shows in the list", async () => {
  await tap("Fires");
  await tap("Edit note");
  await type("Comment", "For the exam");
  await tap("Save");
  expect(screen.getByText("For the exam")).toBeOnTheScreen();
});

test("a swipe deletes a note", async () => {
  await swipeAway("Note on smoke");
  expect(screen.queryByText("Note on smoke")).toBeNull();
});

test("Undo brings a deleted note back", async () => {
  await swipeAway("Note on smoke");
  await tap("Undo");
  expect(screen.getByText("Note on smoke")).toBeOnTheScreen();
});

test("sharing takes the notes that are listed", async () => {
  await tap("Fires");
  await tap("Share notes");
  await tapText("Markdown");
  const content = "# Fires\n\n## Page 1\n\n> Note on smoke\n";
  expect(phone.sharing.share).toHaveBeenCalledWith({ name: "Twinleaf notes", type: "md", content });
});
